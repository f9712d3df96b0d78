import type { DeviceServices } from '../DeviceServices';
import { createExpoScheduler } from './createExpoScheduler';
import { expoAppLifecycle } from './expoAppLifecycle';
import { expoAuthenticator } from './expoAuthenticator';
import { expoClock } from './expoClock';
import { expoDatabaseDriver } from './expoDatabaseDriver';
import { expoFilePicker } from './expoFilePicker';
import { expoFileStore } from './expoFileStore';
import { expoHaptics } from './expoHaptics';
import { expoImageEncoder } from './expoImageEncoder';
import { expoKeyStore } from './expoKeyStore';
import { expoLinkOpener } from './expoLinkOpener';
import { expoLocaleSource } from './expoLocaleSource';
import { expoPdfPrinter } from './expoPdfPrinter';
import { expoPhotoSource } from './expoPhotoSource';
import { expoPreferenceStore } from './expoPreferenceStore';
import { expoShareSheet } from './expoShareSheet';
import { expoSystemAppearance } from './expoSystemAppearance';

export function createExpoServices(): DeviceServices {
  return {
    appLifecycle: expoAppLifecycle,
    authenticator: expoAuthenticator,
    clock: expoClock,
    databaseDriver: expoDatabaseDriver,
    filePicker: expoFilePicker,
    fileStore: expoFileStore,
    haptics: expoHaptics,
    imageEncoder: expoImageEncoder,
    keyStore: expoKeyStore,
    linkOpener: expoLinkOpener,
    localeSource: expoLocaleSource,
    pdfPrinter: expoPdfPrinter,
    photoSource: expoPhotoSource,
    preferenceStore: expoPreferenceStore,
    scheduler: createExpoScheduler(),
    shareSheet: expoShareSheet,
    systemAppearance: expoSystemAppearance,
  };
}
