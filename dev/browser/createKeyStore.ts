import type { KeyStore } from '../../src/platform/KeyStore';
import type { TextStorage } from './TextStorage';

const KEY_ITEM_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;

export function createKeyStore(storage: TextStorage): KeyStore {
  return {
    readKey: () => Promise.resolve(storage.getItem(KEY_ITEM_NAME)),
    createKey() {
      const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
      const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
      storage.setItem(KEY_ITEM_NAME, key);
      return Promise.resolve(key);
    },
  };
}
