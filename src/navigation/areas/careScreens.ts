import type { LocalDate } from '../../domain/time/localDate';
import type { ScreenMap } from '../routes';

export type CareRoutes = {
  AppointmentDetail: { appointmentId: string };
  AppointmentEditor: { appointmentId?: string; date?: LocalDate; doctorId?: string } | undefined;
  DoctorDetail: { doctorId: string };
  DoctorEditor: { doctorId?: string } | undefined;
};

export const careScreens: ScreenMap<keyof CareRoutes> = {};
