import { join } from 'node:path';
import type { DeviceServices } from '../src/platform/DeviceServices';
import type { Services } from '../src/services/Services';
import { openStorage } from '../src/services/storage/openStorage';
import { FakeAppLifecycle } from './fakes/FakeAppLifecycle';
import { FakeAuthenticator } from './fakes/FakeAuthenticator';
import { FakeClock } from './fakes/FakeClock';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeImageEncoder } from './fakes/FakeImageEncoder';
import { FakeKeyStore } from './fakes/FakeKeyStore';
import { FakeLinkOpener } from './fakes/FakeLinkOpener';
import { FakeLocaleSource } from './fakes/FakeLocaleSource';
import { FakePdfPrinter } from './fakes/FakePdfPrinter';
import { FakePhotoSource } from './fakes/FakePhotoSource';
import { FakePreferenceStore } from './fakes/FakePreferenceStore';
import { FakeScheduler } from './fakes/FakeScheduler';
import { FakeShareSheet } from './fakes/FakeShareSheet';
import { NodeDatabaseDriver } from './fakes/NodeDatabaseDriver';
import { NodeFileStore } from './fakes/NodeFileStore';
import { createTemporaryDirectory } from './temporaryDirectory';

export interface TestDevice extends DeviceServices {
  appLifecycle: FakeAppLifecycle;
  authenticator: FakeAuthenticator;
  clock: FakeClock;
  databaseDriver: NodeDatabaseDriver;
  filePicker: FakeFilePicker;
  fileStore: NodeFileStore;
  imageEncoder: FakeImageEncoder;
  keyStore: FakeKeyStore;
  linkOpener: FakeLinkOpener;
  localeSource: FakeLocaleSource;
  pdfPrinter: FakePdfPrinter;
  photoSource: FakePhotoSource;
  preferenceStore: FakePreferenceStore;
  scheduler: FakeScheduler;
  shareSheet: FakeShareSheet;
}

export type TestServices = TestDevice & Services;

/** A device with a real encrypted database and real files in `directory`. It needs neither Jest nor React Native. */
export function createTestDevice(directory = createTemporaryDirectory()): TestDevice {
  const fileStore = new NodeFileStore(join(directory, 'files'));
  return {
    appLifecycle: new FakeAppLifecycle(),
    authenticator: new FakeAuthenticator(),
    clock: new FakeClock(),
    databaseDriver: new NodeDatabaseDriver(directory),
    filePicker: new FakeFilePicker(),
    fileStore,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    imageEncoder: new FakeImageEncoder(fileStore),
    keyStore: new FakeKeyStore(),
    linkOpener: new FakeLinkOpener(),
    localeSource: new FakeLocaleSource(),
    pdfPrinter: new FakePdfPrinter(fileStore),
    photoSource: new FakePhotoSource(join(directory, 'picker-cache')),
    preferenceStore: new FakePreferenceStore(),
    scheduler: new FakeScheduler(),
    shareSheet: new FakeShareSheet(),
    systemAppearance: { applyTheme: () => undefined },
  };
}

export async function openTestServices(device = createTestDevice()): Promise<TestServices> {
  const { database } = await openStorage(device);
  return { ...device, database };
}
