import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { backupScreens } from './areas/backupScreens';
import { careScreens } from './areas/careScreens';
import { documentScreens } from './areas/documentScreens';
import { journalScreens } from './areas/journalScreens';
import { medicineScreens } from './areas/medicineScreens';
import { moreScreens } from './areas/moreScreens';
import { profileScreens } from './areas/profileScreens';
import { reportScreens } from './areas/reportScreens';
import { resultScreens } from './areas/resultScreens';
import { trendScreens } from './areas/trendScreens';
import type { ScreenMap, StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: ScreenMap<keyof StackRoutes> = {
  Tabs,
  ...backupScreens,
  ...careScreens,
  ...documentScreens,
  ...journalScreens,
  ...medicineScreens,
  ...moreScreens,
  ...profileScreens,
  ...reportScreens,
  ...resultScreens,
  ...trendScreens,
};

/** Each screen is a pushed card: a native modal would sit above the sheets, the toasts and the app lock. */
export function RootStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName="Tabs"
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back by default, which takes the drag from charts and zoomed photos.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name as keyof StackRoutes} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
