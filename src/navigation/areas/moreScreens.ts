import type { ScreenMap } from '../routes';

export type MoreRoutes = {
  Privacy: undefined;
  About: undefined;
};

export const moreScreens: ScreenMap<keyof MoreRoutes> = {};
