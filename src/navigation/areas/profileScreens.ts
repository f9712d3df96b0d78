import type { ProfileGroup } from '../../domain/profile/profileForm';
import { EmergencyCardScreen } from '../../screens/health/EmergencyCardScreen';
import { ProfileEditorScreen } from '../../screens/health/ProfileEditorScreen';
import type { ScreenMap } from '../routes';

export type ProfileRoutes = {
  /** `group` is the only part that starts unfolded. */
  ProfileEditor: { group: ProfileGroup } | undefined;
  EmergencyCard: undefined;
};

export const profileScreens: ScreenMap<keyof ProfileRoutes> = {
  ProfileEditor: ProfileEditorScreen,
  EmergencyCard: EmergencyCardScreen,
};
