import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from '../KeyStore';

const KEY_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;

/**
 * The key never moves to another device. It has no `requireAuthentication`, with which a change of
 * biometrics would destroy it.
 */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoKeyStore: KeyStore = {
  readKey: () => SecureStore.getItemAsync(KEY_NAME, STORE_OPTIONS),

  async createKey() {
    // The synchronous `getRandomBytes` can fall back to `Math.random` in development.
    const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
    const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await SecureStore.setItemAsync(KEY_NAME, key, STORE_OPTIONS);
    return key;
  },
};
