import type { Appointment } from '../appointments/appointment';
import { getLocalStart } from '../appointments/appointmentTime';
import type { LocalDate } from '../time/localDate';

export interface ObservationMarks {
  observationCount: number;
  highestSeverity: number | null;
  hasAttachments: boolean;
}

export interface DayMarks extends ObservationMarks {
  appointmentCount: number;
}

export type MarksByDate = Partial<Record<LocalDate, DayMarks>>;

export const NO_MARKS: DayMarks = {
  observationCount: 0,
  highestSeverity: null,
  hasAttachments: false,
  appointmentCount: 0,
};

export function isOnCalendar({ status }: Appointment): boolean {
  return status !== 'cancelled';
}

export function mergeDayMarks(
  observationDays: readonly (ObservationMarks & { date: LocalDate })[],
  appointments: readonly Appointment[],
): MarksByDate {
  const marksByDate: MarksByDate = {};
  for (const { date, ...observationMarks } of observationDays) {
    marksByDate[date] = { ...NO_MARKS, ...observationMarks };
  }
  for (const appointment of appointments.filter(isOnCalendar)) {
    const { date } = getLocalStart(appointment);
    const marks = marksByDate[date] ?? NO_MARKS;
    marksByDate[date] = { ...marks, appointmentCount: marks.appointmentCount + 1 };
  }
  return marksByDate;
}
