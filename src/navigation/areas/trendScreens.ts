import type { ScreenMap } from '../routes';

export type TrendRoutes = {
  Trends: undefined;
};

export const trendScreens: ScreenMap<keyof TrendRoutes> = {};
