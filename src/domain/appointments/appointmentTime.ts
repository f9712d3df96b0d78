import { millisecondsInMinute } from 'date-fns/constants';
import { toLocalDate, toLocalTime, type LocalDate, type LocalTime } from '../time/localDate';
import { toEpochMs } from '../time/timestamp';
import type { Appointment, AppointmentStatus } from './appointment';

/** `started` is an appointment whose time has passed and that is not yet marked done or cancelled. */
export type AppointmentPhase = AppointmentStatus | 'started';

/** Returns the day and time of `startsAt` in the device's current zone. */
export function getLocalStart({ startsAt }: Pick<Appointment, 'startsAt'>): {
  date: LocalDate;
  time: LocalTime;
} {
  const instant = new Date(toEpochMs(startsAt));
  return { date: toLocalDate(instant), time: toLocalTime(instant) };
}

export function getAppointmentPhase({ status, startsAt }: Appointment, currentTime: Date): AppointmentPhase {
  return status === 'upcoming' && toEpochMs(startsAt) <= currentTime.getTime() ? 'started' : status;
}

/** True when a notification is due for `appointment` after `currentTime`. */
export function hasPendingReminder(appointment: Appointment, currentTime: Date): boolean {
  const { status, reminderMinutes } = appointment;
  return status === 'upcoming' && reminderMinutes !== null && !isReminderTimePast(appointment, currentTime);
}

type ReminderFields = Pick<Appointment, 'startsAt' | 'reminderMinutes'>;

export function getReminderTime({ startsAt, reminderMinutes }: ReminderFields): Date | null {
  return reminderMinutes === null
    ? null
    : new Date(toEpochMs(startsAt) - reminderMinutes * millisecondsInMinute);
}

/** False for an appointment without a reminder. */
export function isReminderTimePast(appointment: ReminderFields, currentTime: Date): boolean {
  const reminderTime = getReminderTime(appointment);
  return reminderTime !== null && reminderTime <= currentTime;
}
