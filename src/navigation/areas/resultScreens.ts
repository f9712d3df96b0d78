import type { ScreenMap } from '../routes';

export type ResultRoutes = {
  ResultEditor: { resultId?: string; documentId?: string } | undefined;
};

export const resultScreens: ScreenMap<keyof ResultRoutes> = {};
