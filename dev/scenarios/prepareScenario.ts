import type { Settings } from '../../src/domain/settings/settings';
import type { DeviceServices } from '../../src/platform/DeviceServices';
import { updateSettings } from '../../src/services/settings/settingsService';
import { openStorage } from '../../src/services/storage/openStorage';
import { createTransientStorage, openPersistentStorage } from '../browser/BrowserStorage';
import { createBrowserServices } from '../browser/createBrowserServices';
import { createClock } from '../browser/createClock';
import type { PreviewOptions } from './parsePreviewOptions';
import { FAILURE_EVENT_NAME, type FailureName } from './scenarioNames';
import { seedDataSet } from './seedDataSet';
import { simulateFailures } from './simulateFailures';

function getSettingChanges({ theme, language, isLocked }: PreviewOptions): Partial<Settings> {
  return {
    ...(theme && { theme }),
    ...(language && { language }),
    ...(isLocked && { isAppLockEnabled: true, shouldShowEmergencyCardWhenLocked: true }),
  };
}

/** Stores the scenario's records and settings, then resolves to the services that the app starts with. */
export async function prepareScenario(options: PreviewOptions): Promise<DeviceServices> {
  const storage = options.isPersistent ? await openPersistentStorage() : createTransientStorage();
  const device = createBrowserServices(storage, createClock(options.time, options.date));

  const services = await openStorage(device);
  if (options.dataSetName !== 'empty') await seedDataSet(services, storage.blobStore, options);
  await updateSettings(services, getSettingChanges(options));
  await services.database.close();

  const failures = new Set(options.failureNames);
  addEventListener(FAILURE_EVENT_NAME, (event) => failures.add((event as CustomEvent<FailureName>).detail));
  return simulateFailures(device, failures);
}
