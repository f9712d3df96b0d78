import type { ScreenMap } from '../routes';

export type MedicineRoutes = {
  TreatmentDetail: { treatmentId: string };
  TreatmentEditor: { treatmentId?: string } | undefined;
};

export const medicineScreens: ScreenMap<keyof MedicineRoutes> = {};
