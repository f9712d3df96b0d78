import type { ScreenMap } from '../routes';

export type ProfileRoutes = {
  ProfileEditor: undefined;
  EmergencyCard: undefined;
};

export const profileScreens: ScreenMap<keyof ProfileRoutes> = {};
