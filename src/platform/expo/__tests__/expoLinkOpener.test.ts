import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

import { expoLinkOpener } from '../expoLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('expoLinkOpener', () => {
  it('opens the dialer', async () => {
    jest.mocked(openURL).mockResolvedValue(true);

    expect(await expoLinkOpener.openExternalUrl('tel:+33100000000')).toBe(true);
  });

  it('resolves to false on a device without a dialer', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

    expect(await expoLinkOpener.openExternalUrl('tel:+33100000000')).toBe(false);
  });

  it('resolves to false on a device without a browser', async () => {
    jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching browser activity found'));

    expect(await expoLinkOpener.openWebPage('https://example.org')).toBe(false);
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false }, false],
    [{}, true],
  ])('maps the network state %j to isOnline %s', async (state, expectedResult) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

    expect(await expoLinkOpener.isOnline()).toBe(expectedResult);
  });
});
