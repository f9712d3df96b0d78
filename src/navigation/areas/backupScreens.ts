import type { ScreenMap } from '../routes';

export type BackupRoutes = {
  Export: undefined;
  Import: undefined;
};

export const backupScreens: ScreenMap<keyof BackupRoutes> = {};
