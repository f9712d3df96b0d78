import { shiftDate, type DateRange, type LocalDate } from '../time/localDate';
import type { Appointment } from './appointment';
import { getLocalStart } from './appointmentTime';

const FALLBACK_PERIOD_DAYS = 90;

/** The days that "since last visit" covers, and the rule that chose the first of them. */
export interface VisitPeriod {
  range: DateRange;
  basis: 'sameDoctor' | 'anyDoctor' | 'noEarlierVisit';
}

/** The period ends today, or on the appointment's day once that has passed. */
export function getVisitPeriod(
  appointment: Appointment,
  lastVisit: Appointment | null,
  today: LocalDate,
): VisitPeriod {
  const { date } = getLocalStart(appointment);
  const endDate = date < today ? date : today;
  if (!lastVisit) {
    return {
      range: { startDate: shiftDate(endDate, -FALLBACK_PERIOD_DAYS), endDate },
      basis: 'noEarlierVisit',
    };
  }
  const isSameDoctor = appointment.doctorId !== null && lastVisit.doctorId === appointment.doctorId;
  return {
    range: { startDate: getLocalStart(lastVisit).date, endDate },
    basis: isSameDoctor ? 'sameDoctor' : 'anyDoctor',
  };
}
