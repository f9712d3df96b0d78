import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { setAppSwitcherHidden } from '../../../modules/device-privacy';
import type { AppLifecycle } from '../AppLifecycle';

export const expoAppLifecycle: AppLifecycle = {
  appVersion: Constants.expoConfig?.version ?? '',
  hideSplashScreen: () => SplashScreen.hide(),
  setAppSwitcherHidden,

  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') {
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
