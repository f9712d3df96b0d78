import { Platform } from 'react-native';

import { excludeFromBackup, setAppSwitcherHidden } from '../../../../modules/device-privacy';

const mockNativeModule = { excludeFromBackup: jest.fn(), setAppSwitcherHidden: jest.fn() };
jest.mock('expo', () => ({
  requireNativeModule: (name: string) => (name === 'DevicePrivacy' ? mockNativeModule : undefined),
}));

it('calls the native backup exclusion on iOS only', () => {
  excludeFromBackup('file:///documents/private');

  expect(mockNativeModule.excludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [['file:///documents/private']], android: [] }),
  );
});

it('calls the native app switcher setting on Android only', () => {
  setAppSwitcherHidden(true);

  expect(mockNativeModule.setAppSwitcherHidden.mock.calls).toEqual(
    Platform.select({ ios: [], android: [[true]] }),
  );
});
