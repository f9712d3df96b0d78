import type { DeviceServices } from '../../src/platform/DeviceServices';
import { StorageFullError } from '../../src/platform/errors';
import { RENDER_CRASH_MESSAGE, type FailureName } from './scenarioNames';
import { simulateDatabaseFailures } from './simulateDatabaseFailures';

type ServiceOverrides = { [ServiceName in keyof DeviceServices]?: Partial<DeviceServices[ServiceName]> };

function rejectAsFull(): Promise<never> {
  return Promise.reject(new StorageFullError('Simulated by the full-disk scenario'));
}

function rejectAsRefused(): Promise<never> {
  return Promise.reject(new Error('Simulated refusal by the system'));
}

function throwRenderError(): never {
  throw new Error(RENDER_CRASH_MESSAGE);
}

/** The methods that each failure replaces. `simulateDatabaseFailures` handles those of the database. */
const OVERRIDES_BY_FAILURE: Partial<Record<FailureName, ServiceOverrides>> = {
  'failing-secure-store': { keyStore: { readKey: rejectAsRefused, createKey: rejectAsRefused } },
  'lost-key': { keyStore: { readKey: () => Promise.resolve(null) } },
  // The app calls this method when it mounts, inside the error boundary.
  'render-crash': { appLifecycle: { setAppSwitcherHidden: throwRenderError } },
  denied: {
    photoSource: { takePhoto: () => Promise.resolve({ status: 'denied' }) },
    scheduler: {
      getPermission: () => Promise.resolve('denied'),
      requestPermission: () => Promise.resolve('denied'),
    },
  },
  'failing-scheduler': { scheduler: { scheduleNotification: rejectAsRefused } },
  'inexact-alarms': { scheduler: { canScheduleExactAlarms: () => Promise.resolve(false) } },
  'full-disk': {
    fileStore: {
      getFreeByteCount: () => Promise.resolve(0),
      copyFile: rejectAsFull,
      writeBase64: rejectAsFull,
      openWriter: rejectAsFull,
    },
    imageEncoder: { encodeJpeg: rejectAsFull },
    pdfPrinter: { createPdf: rejectAsFull },
  },
  offline: { linkOpener: { isOnline: () => Promise.resolve(false) } },
  'no-handlers': {
    authenticator: {
      authenticateOwner: () => Promise.resolve('unavailable'),
    },
    linkOpener: { openExternalUrl: () => Promise.resolve(false), openWebPage: () => Promise.resolve(false) },
    photoSource: { takePhoto: () => Promise.resolve({ status: 'unavailable' }) },
    shareSheet: {
      shareFile: () => Promise.resolve('unavailable'),
      previewFile: () => Promise.resolve('unavailable'),
    },
  },
};

function overrideService(
  serviceName: keyof DeviceServices,
  service: object,
  failures: Set<FailureName>,
): object {
  return new Proxy(service, {
    get(_, propertyName): unknown {
      const overrides = [...failures].map((failure) => OVERRIDES_BY_FAILURE[failure]?.[serviceName] ?? {});
      return Reflect.get(overrides.find((override) => propertyName in override) ?? service, propertyName);
    },
  });
}

/** Returns services that consult `failures` on each call, so that a failure can start or end while the app runs. */
export function simulateFailures(services: DeviceServices, failures: Set<FailureName>): DeviceServices {
  const serviceNames = Object.keys(services) as (keyof DeviceServices)[];
  return {
    ...services,
    ...Object.fromEntries(
      serviceNames.map((name) => [name, overrideService(name, services[name], failures)]),
    ),
    databaseDriver: simulateDatabaseFailures(services.databaseDriver, failures),
  };
}
