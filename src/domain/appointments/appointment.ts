import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import type { Doctor } from '../doctors/doctor';
import { idSchema, labelSchema, textSchema, timestampSchema } from '../records/fieldSchemas';
import type { Timestamp } from '../time/timestamp';

export const REMINDER_OFFSETS_MINUTES = [0, 60, 1440, 2880] as const;
export type ReminderMinutes = (typeof REMINDER_OFFSETS_MINUTES)[number];

export const APPOINTMENT_STATUSES = ['upcoming', 'done', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export interface PreparationItem {
  id: string;
  text: string;
  done: boolean;
}

export interface Appointment {
  id: string;
  /** Stays set after the doctor is deleted. */
  doctorId: string | null;
  title: string;
  /** An instant, shown in the device's current zone. */
  startsAt: Timestamp;
  place: string;
  reminderMinutes: ReminderMinutes | null;
  prepItems: PreparationItem[];
  status: AppointmentStatus;
  visitNotes: string;
}

export const reminderMinutesSchema = number<ReminderMinutes>()
  .oneOf(REMINDER_OFFSETS_MINUTES)
  .nullable()
  .default(null);

export const appointmentSchema: ObjectSchema<Appointment> = object({
  id: idSchema,
  doctorId: idSchema.nullable().default(null),
  title: textSchema,
  startsAt: timestampSchema,
  place: textSchema,
  reminderMinutes: reminderMinutesSchema,
  prepItems: array(object({ id: idSchema, text: labelSchema, done: boolean().defined() }).defined())
    .defined()
    .default([]),
  status: string().defined().oneOf(APPOINTMENT_STATUSES),
  visitNotes: textSchema,
}).strict();

export interface AppointmentWithDoctor extends Appointment {
  /** Null when `doctorId` is null or the doctor was deleted. */
  doctor: Doctor | null;
}
