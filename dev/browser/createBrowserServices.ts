import type { Clock } from '../../src/platform/Clock';
import type { DeviceServices } from '../../src/platform/DeviceServices';
import { appLifecycle } from './appLifecycle';
import { authenticator } from './authenticator';
import type { BrowserStorage } from './BrowserStorage';
import { createDatabaseDriver } from './createDatabaseDriver';
import { createFilePicker } from './createFilePicker';
import { createFileStore } from './createFileStore';
import { createImageEncoder } from './createImageEncoder';
import { createKeyStore } from './createKeyStore';
import { createPdfPrinter } from './createPdfPrinter';
import { createPreferenceStore } from './createPreferenceStore';
import { createScheduler } from './createScheduler';
import { createShareSheet } from './createShareSheet';
import { linkOpener } from './linkOpener';
import { localeSource } from './localeSource';
import { photoSource } from './photoSource';
import { systemAppearance } from './systemAppearance';

export function createBrowserServices(storage: BrowserStorage, clock: Clock): DeviceServices {
  const { databaseName, blobStore, textStorage } = storage;
  return {
    appLifecycle,
    authenticator,
    clock,
    databaseDriver: createDatabaseDriver(databaseName, textStorage),
    filePicker: createFilePicker(blobStore),
    fileStore: createFileStore(blobStore),
    haptics: { playSelection() {}, playSuccess() {} },
    imageEncoder: createImageEncoder(blobStore),
    keyStore: createKeyStore(textStorage),
    linkOpener,
    localeSource,
    pdfPrinter: createPdfPrinter(blobStore),
    photoSource,
    preferenceStore: createPreferenceStore(textStorage),
    scheduler: createScheduler(textStorage, clock),
    shareSheet: createShareSheet(blobStore),
    systemAppearance,
  };
}
