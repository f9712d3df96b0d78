import { version } from '../../package.json';
import type { AppLifecycle } from '../../src/platform/AppLifecycle';

export const appLifecycle: AppLifecycle = {
  appVersion: version,
  hideSplashScreen() {
    // The page has no splash screen. The end-to-end tests wait for this attribute.
    document.body.dataset.ready = 'true';
  },
  setAppSwitcherHidden() {},
  isRestartRequired: () => false,
  restartApp: () => location.reload(),
  subscribeToStatus(listener) {
    const reportStatus = (): void => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportStatus);
    return () => document.removeEventListener('visibilitychange', reportStatus);
  },
};
