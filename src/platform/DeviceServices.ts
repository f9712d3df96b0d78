import type { AppLifecycle } from './AppLifecycle';
import type { Authenticator } from './Authenticator';
import type { Clock } from './Clock';
import type { DatabaseDriver } from './DatabaseDriver';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageEncoder } from './ImageEncoder';
import type { KeyStore } from './KeyStore';
import type { LinkOpener } from './LinkOpener';
import type { LocaleSource } from './LocaleSource';
import type { PdfPrinter } from './PdfPrinter';
import type { PhotoSource } from './PhotoSource';
import type { PreferenceStore } from './PreferenceStore';
import type { Scheduler } from './Scheduler';
import type { ShareSheet } from './ShareSheet';
import type { SystemAppearance } from './SystemAppearance';

/** Every device capability. The phone entry, the preview entry and the tests each supply one set. */
export interface DeviceServices {
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  keyStore: KeyStore;
  linkOpener: LinkOpener;
  localeSource: LocaleSource;
  pdfPrinter: PdfPrinter;
  photoSource: PhotoSource;
  preferenceStore: PreferenceStore;
  scheduler: Scheduler;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
}
