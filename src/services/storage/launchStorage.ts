import type { Settings } from '../../domain/settings/settings';
import type { DeviceServices } from '../../platform/DeviceServices';
import { removeOrphanFiles } from '../files/pendingFiles';
import type { Services } from '../Services';
import { loadSettings } from '../settings/settingsService';
import { getStorageFailure, openStorage, type StorageFailure } from './openStorage';

export type LaunchResult =
  { status: 'ready'; services: Services; settings: Settings } | { status: 'failed'; failure: StorageFailure };

/** Does what the first screen needs, and starts the file clean-up without waiting for it. Never rejects. */
export async function launchStorage(device: DeviceServices): Promise<LaunchResult> {
  let services: Services | undefined;
  try {
    services = await openStorage(device);
    const settings = await loadSettings(services);
    // The next launch repeats a clean-up that fails.
    removeOrphanFiles(services).catch(() => undefined);
    return { status: 'ready', services, settings };
  } catch (error) {
    await services?.database.close().catch(() => undefined);
    return { status: 'failed', failure: getStorageFailure(error) };
  }
}
