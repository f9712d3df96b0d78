import type { Appointment } from '../appointments/appointment';
import type { LocalDate, LocalTime } from '../time/localDate';
import type { Treatment } from '../treatments/treatment';

export interface DateTrigger {
  type: 'date';
  date: Date;
}

/** Fires at a local wall-clock time. `weekday` is 0 for Sunday, as in `Date.getDay`. */
export type RepeatingTrigger =
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface DoseSubject {
  type: 'dose';
  /** More than one when medicines share a notification. */
  treatments: Treatment[];
  /** Null for a repeating reminder. */
  date: LocalDate | null;
  time: LocalTime;
}

export type ReminderSubject =
  | DoseSubject
  | { type: 'expiry'; treatment: Treatment; remainingDays: number }
  | { type: 'appointment'; appointment: Appointment }
  /** Asks the patient to open the app, which then schedules the reminders that did not fit. */
  | { type: 'refresh' };

export interface Reminder<Trigger = DateTrigger | RepeatingTrigger> {
  identifier: string;
  trigger: Trigger;
  subject: ReminderSubject;
}

export type DatedReminder = Reminder<DateTrigger>;
