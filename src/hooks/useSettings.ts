import type { UseMutationResult } from '@tanstack/react-query';
import { createContext, useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings/settings';
import { loadSettings, updateSettings } from '../services/settings/settingsService';
import type { SettingsStore } from '../store/settingsStore';
import { useRequiredContext } from './useRequiredContext';
import { useServiceMutation } from './useServiceMutation';
import { useServices } from './useServices';

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsStoreContext, 'SettingsStoreContext');
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSettingsStore(), (settings) => settings[name]);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const store = useSettingsStore();
  return useServiceMutation(async (services, changes: Partial<Settings>) => {
    store.setState(await updateSettings(services, changes));
  });
}

/** Returns a function that re-reads the settings, for workflows that write them directly, such as an import. */
export function useReloadSettings(): () => Promise<void> {
  const store = useSettingsStore();
  const services = useServices();
  return useCallback(async () => store.setState(await loadSettings(services)), [store, services]);
}
