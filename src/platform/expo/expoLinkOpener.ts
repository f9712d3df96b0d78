import { openSettings, openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkOpener } from '../LinkOpener';

/** Both systems reject when no app handles a URL. */
function isFulfilled(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

export const expoLinkOpener: LinkOpener = {
  // `canOpenURL` is false for any scheme that the app config does not declare, so it is not consulted.
  openExternalUrl: (url) => isFulfilled(openURL(url)),
  openWebPage: (url) => isFulfilled(openBrowserAsync(url)),
  openAppSettings: () => openSettings(),

  async isOnline() {
    const { isConnected, isInternetReachable } = await getNetworkStateAsync();
    // An unknown state counts as online, so that it never blocks a link.
    return isConnected !== false && isInternetReachable !== false;
  },
};
