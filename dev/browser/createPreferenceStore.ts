import type { PreferenceStore } from '../../src/platform/PreferenceStore';
import type { TextStorage } from './TextStorage';

export function createPreferenceStore(storage: TextStorage): PreferenceStore {
  return {
    readPreference: (name) => Promise.resolve(storage.getItem(name)),
    writePreference: (name, value) => Promise.resolve(storage.setItem(name, value)),
  };
}
