import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import { setAppSwitcherHidden } from '../../../modules/device-privacy';
import type { AppLifecycle } from '../AppLifecycle';
import { expoClock } from './expoClock';

/** Hermes caches the time zone for the life of the runtime, and React Native never resets that cache. */
const launchTimeZone = expoClock.getTimeZone();

export const expoAppLifecycle: AppLifecycle = {
  appVersion: Constants.expoConfig?.version ?? '',
  hideSplashScreen: () => SplashScreen.hide(),
  setAppSwitcherHidden,
  isRestartRequired: () => expoClock.getTimeZone() !== launchTimeZone,
  restartApp: () => void reloadAppAsync('time zone changed').catch(console.warn),

  subscribeToStatus(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') {
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
