import { DoseLogScreen } from '../../screens/health/DoseLogScreen';
import { TreatmentDetailScreen } from '../../screens/health/TreatmentDetailScreen';
import { TreatmentEditorScreen } from '../../screens/health/TreatmentEditorScreen';
import type { ScreenMap } from '../routes';

export type MedicineRoutes = {
  TreatmentDetail: { treatmentId: string };
  /** With `isRestart`, the treatment is copied to a new one. */
  TreatmentEditor: { treatmentId?: string; isRestart?: boolean } | undefined;
  DoseLog: undefined;
};

export const medicineScreens: ScreenMap<keyof MedicineRoutes> = {
  TreatmentDetail: TreatmentDetailScreen,
  TreatmentEditor: TreatmentEditorScreen,
  DoseLog: DoseLogScreen,
};
