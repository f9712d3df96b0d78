import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from '../SystemAppearance';

export const expoSystemAppearance: SystemAppearance = {
  applyTheme({ colorScheme, backgroundColor }) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
    // The root view shows during rotation and behind the keyboard.
    setBackgroundColorAsync(backgroundColor).catch(console.warn);
  },
};
