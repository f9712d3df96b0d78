import { ExportScreen } from '../../screens/more/ExportScreen';
import { ImportScreen } from '../../screens/more/ImportScreen';
import type { ScreenMap } from '../routes';

export type BackupRoutes = {
  Export: undefined;
  Import: undefined;
};

export const backupScreens: ScreenMap<keyof BackupRoutes> = { Export: ExportScreen, Import: ImportScreen };
