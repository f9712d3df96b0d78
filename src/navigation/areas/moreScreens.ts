import { AboutScreen } from '../../screens/more/AboutScreen';
import { PrivacyScreen } from '../../screens/more/PrivacyScreen';
import type { ScreenMap } from '../routes';

export type MoreRoutes = {
  Privacy: undefined;
  About: undefined;
};

export const moreScreens: ScreenMap<keyof MoreRoutes> = { Privacy: PrivacyScreen, About: AboutScreen };
