import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings/settings';

/** Mirrors the settings table, so that the theme and the language are known synchronously. */
export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore(): SettingsStore {
  return createStore<Settings>(() => DEFAULT_SETTINGS);
}
