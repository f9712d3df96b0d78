import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import '../../index';
import { disk, resetDisk } from '../../src/platform/expo/__tests__/fileSystemMock';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../src/platform/expo/__tests__/fileSystemMock'),
);
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: (count: number) => Promise.resolve(new Uint8Array(count)),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: () => Promise.resolve(null),
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../assets/generated/pdf-viewer.html', () => 1, { virtual: true });
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// A build without SQLCipher returns no row for `PRAGMA cipher_version`.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () =>
    Promise.resolve({ getFirstAsync: () => Promise.resolve(null), closeAsync: jest.fn() }),
}));

async function renderRoot(): Promise<void> {
  const Root = jest.mocked(registerRootComponent).mock.lastCall![0] as ComponentType;
  await render(<Root />);
}

beforeEach(resetDisk);

describe('index.ts', () => {
  it('keeps the splash screen up at launch', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it('hides the splash screen once the app has a screen to show', async () => {
    await renderRoot();

    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  it('explains a build without SQLCipher and writes no file', async () => {
    await renderRoot();

    expect(await screen.findByText('This copy of Mastlight can’t encrypt')).toBeOnTheScreen();
    expect(disk.files.size).toBe(0);
  });
});
