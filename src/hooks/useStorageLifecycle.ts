import { Mutex } from 'async-mutex';
import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import type { Services } from '../services/Services';
import { eraseStorage } from '../services/storage/eraseStorage';
import { launchStorage, type LaunchResult } from '../services/storage/launchStorage';
import { useDevice } from './useDevice';
import { useRequiredContext } from './useRequiredContext';
import { useSettingsStore } from './useSettings';

export interface StorageLifecycle {
  /** Null while the database opens or is being erased. */
  launchResult: LaunchResult | null;
  reopenStorage: () => Promise<void>;
  /** Erases everything and opens an empty database. */
  resetStorage: () => Promise<void>;
}

/** Opens the database on mount and closes it on unmount. */
export function useStorageLifecycle(): StorageLifecycle {
  const device = useDevice();
  const settingsStore = useSettingsStore();
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const [mutex] = useState(() => new Mutex());
  const openServices = useRef<Services | null>(null);

  const closeDatabase = useCallback(async () => {
    const services = openServices.current;
    openServices.current = null;
    await services?.database.close();
  }, []);

  const openDatabase = useCallback(async () => {
    if (openServices.current) return;
    const result = await launchStorage(device);
    if (result.status === 'ready') {
      openServices.current = result.services;
      settingsStore.setState(result.settings);
    }
    setLaunchResult(result);
  }, [device, settingsStore]);

  const reopenStorage = useCallback(() => mutex.runExclusive(openDatabase), [mutex, openDatabase]);

  const resetStorage = useCallback(
    () =>
      mutex.runExclusive(async () => {
        setLaunchResult(null);
        try {
          await closeDatabase();
          await eraseStorage(device);
          await openDatabase();
        } catch {
          setLaunchResult({ status: 'failed', failure: 'eraseFailed' });
        }
      }),
    [mutex, device, closeDatabase, openDatabase],
  );

  useEffect(() => {
    void reopenStorage();
    return () => void mutex.runExclusive(closeDatabase);
  }, [mutex, reopenStorage, closeDatabase]);

  return { launchResult, reopenStorage, resetStorage };
}

export const EraseAllDataContext = createContext<(() => void) | null>(null);

/** Returns a function that erases everything and restarts the app on an empty Journal. */
export function useEraseAllData(): () => void {
  return useRequiredContext(EraseAllDataContext, 'EraseAllDataContext');
}
