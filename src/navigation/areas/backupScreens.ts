import type { PickedFile } from '../../platform/FilePicker';
import { ExportScreen } from '../../screens/more/ExportScreen';
import { ImportScreen } from '../../screens/more/ImportScreen';
import type { ScreenMap } from '../routes';

export type BackupRoutes = {
  Export: undefined;
  /** `files` were picked on the start-up failure screen. */
  Import: { files: PickedFile[] } | undefined;
};

export const backupScreens: ScreenMap<keyof BackupRoutes> = { Export: ExportScreen, Import: ImportScreen };
