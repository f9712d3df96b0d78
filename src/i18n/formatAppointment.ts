import type { Appointment, AppointmentWithDoctor } from '../domain/appointments/appointment';
import { getLocalStart } from '../domain/appointments/appointmentTime';
import { isSameYear, type LocalDate } from '../domain/time/localDate';
import type { DateStyle } from './createFormatter';
import type { Localization } from './createLocalization';
import { formatRelativeDate } from './formatRelativeDate';
import type { Dictionary } from './locales/en';

/** Returns null for an appointment that never had a doctor. */
export function getDoctorName(
  { care }: Dictionary,
  { doctorId, doctor }: AppointmentWithDoctor,
): string | null {
  return doctorId === null ? null : (doctor?.name ?? care.doctors.unknown);
}

export function getAppointmentTitle(text: Dictionary, appointment: AppointmentWithDoctor): string {
  return appointment.title || (getDoctorName(text, appointment) ?? text.care.appointments.title);
}

/** Returns a text such as "Tomorrow, 10:30". A day in another year always shows that year. */
export function formatAppointmentStart(
  localization: Localization,
  appointment: Appointment,
  today: LocalDate,
  thisYearStyle: DateStyle,
): string {
  const { date, time } = getLocalStart(appointment);
  const dayText = formatRelativeDate(
    localization,
    date,
    today,
    isSameYear(date, today) ? thisYearStyle : 'medium',
  );
  return `${dayText}, ${localization.formatTime(time)}`;
}
