import { getRandomBytesAsync } from 'expo-crypto';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoKeyStore } from '../expoKeyStore';

jest.mock('expo-crypto', () => ({ getRandomBytesAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest
    .mocked(getRandomBytesAsync)
    .mockImplementation((count) => Promise.resolve(new Uint8Array(count).fill(10)));
});

describe('expoKeyStore', () => {
  it('creates 32 bytes as zero-padded hexadecimal', async () => {
    expect(await expoKeyStore.createKey()).toBe('0a'.repeat(32));
  });

  it('stores the key for this device only, without authentication', async () => {
    const key = await expoKeyStore.createKey();

    expect(setItemAsync).toHaveBeenLastCalledWith('databaseKey', key, {
      keychainAccessible: 'thisDeviceOnly',
    });
  });

  it('returns no key that the store refused', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('keystore failure'));

    await expect(expoKeyStore.createKey()).rejects.toThrow('keystore failure');
  });

  it('does not report a locked keychain as a missing key', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await expect(expoKeyStore.readKey()).rejects.toThrow('User interaction is not allowed');
  });
});
