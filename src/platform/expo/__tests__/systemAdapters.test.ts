import AsyncStorage from '@react-native-async-storage/async-storage';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform } from 'react-native';

import { expoAppLifecycle } from '../expoAppLifecycle';
import { expoClock } from '../expoClock';
import { expoHaptics } from '../expoHaptics';
import { expoPreferenceStore } from '../expoPreferenceStore';
import { expoSystemAppearance } from '../expoSystemAppearance';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(() => Promise.resolve()) }));

describe('expoAppLifecycle', () => {
  it('reports only the known statuses', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const listener = jest.fn();
    expoAppLifecycle.subscribeToStatus(listener);
    const emitStatus = addEventListener.mock.lastCall![1];

    (['inactive', 'unknown', 'background'] as const).forEach((status) => emitStatus(status));

    expect(listener.mock.calls).toEqual([['inactive'], ['background']]);
  });

  it('requires no restart in the time zone of the launch', () => {
    expect(expoAppLifecycle.isRestartRequired()).toBe(false);
  });

  it('requires a restart in another time zone', () => {
    jest.spyOn(expoClock, 'getTimeZone').mockReturnValueOnce('Asia/Tokyo');

    expect(expoAppLifecycle.isRestartRequired()).toBe(true);
  });
});

describe('expoHaptics', () => {
  it('uses the feedback call that respects the system setting', () => {
    const expectedCall = Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync;
    jest.mocked(expectedCall).mockResolvedValue();

    expoHaptics.playSelection();

    expect(expectedCall).toHaveBeenCalledTimes(1);
  });
});

describe('expoPreferenceStore', () => {
  it('stores a preference under its name', async () => {
    await expoPreferenceStore.writePreference('theme', 'dark');

    expect(await AsyncStorage.getAllKeys()).toEqual(['theme']);
    expect(await expoPreferenceStore.readPreference('theme')).toBe('dark');
  });
});

describe('expoSystemAppearance', () => {
  it.each([
    ['system', 'auto'],
    ['dark', 'dark'],
  ] as const)('applies the scheme %s as %s', (colorScheme, expectedOverride) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    expoSystemAppearance.applyTheme({ colorScheme, backgroundColor: '#000000' });

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedOverride);
  });

  it('colours the root view', () => {
    expoSystemAppearance.applyTheme({ colorScheme: 'light', backgroundColor: '#F5F5FA' });

    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F5F5FA');
  });
});
