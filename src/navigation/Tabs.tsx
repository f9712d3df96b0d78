import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useCaptureRecovery } from '../hooks/documents/useCaptureRecovery';
import { useIsTablet } from '../hooks/useIsTablet';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CareScreen } from '../screens/care/CareScreen';
import { HealthScreen } from '../screens/health/HealthScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const isTablet = useIsTablet();
  const isMotionReduced = useReducedMotion();
  useCaptureRecovery();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isTablet ? 'left' : 'bottom',
        animation: isMotionReduced ? 'none' : 'shift',
      }}
    >
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Health" component={HealthScreen} />
      <Tab.Screen name="Care" component={CareScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
