import { ReportScreen } from '../../screens/more/ReportScreen';
import type { ScreenMap } from '../routes';

export type ReportRoutes = {
  Report: { appointmentId?: string } | undefined;
};

export const reportScreens: ScreenMap<keyof ReportRoutes> = { Report: ReportScreen };
