import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import type { LocalDate } from '../../domain/time/localDate';
import type { Dictionary } from '../../i18n/locales/en';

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

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
