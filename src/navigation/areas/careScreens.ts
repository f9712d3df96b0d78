import type { LocalDate } from '../../domain/time/localDate';
import { AppointmentDetailScreen } from '../../screens/care/AppointmentDetailScreen';
import { AppointmentEditorScreen } from '../../screens/care/AppointmentEditorScreen';
import { DoctorDetailScreen } from '../../screens/care/DoctorDetailScreen';
import { DoctorEditorScreen } from '../../screens/care/DoctorEditorScreen';
import type { ScreenMap } from '../routes';

interface AppointmentEditorParams {
  appointmentId?: string;
  date?: LocalDate;
  doctorId?: string;
  /** Starts a new appointment with the doctor, place and unticked items of this one. */
  sourceAppointmentId?: string;
  /** Set by `DoctorEditor` when it returns to the open form. */
  addedDoctorId?: string;
}

export type CareRoutes = {
  AppointmentDetail: { appointmentId: string };
  AppointmentEditor: AppointmentEditorParams | undefined;
  DoctorDetail: { doctorId: string };
  DoctorEditor: { doctorId?: string; isForAppointment?: boolean } | undefined;
};

export const careScreens: ScreenMap<keyof CareRoutes> = {
  AppointmentDetail: AppointmentDetailScreen,
  AppointmentEditor: AppointmentEditorScreen,
  DoctorDetail: DoctorDetailScreen,
  DoctorEditor: DoctorEditorScreen,
};
