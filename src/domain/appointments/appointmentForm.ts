import { array, boolean, object, string, type ObjectSchema } from 'yup';
import { idSchema, localTimeSchema, textSchema } from '../records/fieldSchemas';
import { toInstant, type LocalDate, type LocalTime } from '../time/localDate';
import { toTimestamp, type Timestamp } from '../time/timestamp';
import {
  reminderMinutesSchema,
  type Appointment,
  type AppointmentWithDoctor,
  type PreparationItem,
  type ReminderMinutes,
} from './appointment';
import { getLocalStart } from './appointmentTime';
import { cleanItems, listOpenItems } from './preparation';

export type AppointmentFields = Omit<Appointment, 'id' | 'status' | 'visitNotes'>;

export interface AppointmentFormValues {
  doctorId: string | null;
  title: string;
  /** Blank until the patient chooses, so that no guessed date is saved by accident. */
  date: LocalDate;
  time: LocalTime;
  place: string;
  reminderMinutes: ReminderMinutes | null;
  /** An item with blank text is dropped on save. */
  prepItems: PreparationItem[];
}

interface AppointmentFormOptions {
  /** The latest valid date, which is today for a done appointment. */
  maximumDate: LocalDate | undefined;
  messages: { dateRequired: string; doneInFuture: string };
}

interface NewAppointmentOptions {
  date?: LocalDate;
  doctorId?: string;
  /** The appointment whose doctor, place and unticked items the new one takes. */
  source: AppointmentWithDoctor | null;
}

const DEFAULT_TIME = '09:00';
const DEFAULT_REMINDER_MINUTES = 1440;

export function createNewFormValues({
  date = '',
  doctorId,
  source,
}: NewAppointmentOptions): AppointmentFormValues {
  return {
    doctorId: doctorId ?? source?.doctor?.id ?? null,
    title: '',
    date,
    time: DEFAULT_TIME,
    place: source?.place ?? '',
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    prepItems: listOpenItems(source?.prepItems ?? []),
  };
}

export function createAppointmentFormSchema({
  maximumDate,
  messages,
}: AppointmentFormOptions): ObjectSchema<AppointmentFormValues> {
  return object({
    doctorId: idSchema.nullable(),
    title: textSchema,
    date: string()
      .required(messages.dateRequired)
      .test('maximumDate', messages.doneInFuture, (date) => maximumDate === undefined || date <= maximumDate),
    time: localTimeSchema,
    place: textSchema,
    reminderMinutes: reminderMinutesSchema,
    prepItems: array(object({ id: idSchema, text: textSchema, done: boolean().defined() })).defined(),
  });
}

export function toAppointmentFormValues(appointment: Appointment): AppointmentFormValues {
  const { doctorId, title, place, reminderMinutes, prepItems } = appointment;
  return { doctorId, title, place, reminderMinutes, prepItems, ...getLocalStart(appointment) };
}

/** Keeps an unchanged `startsAt`, since a wall-clock time is ambiguous in the hour that a clock change repeats. */
export function getStartsAt(
  date: LocalDate,
  time: LocalTime,
  storedAppointment: Appointment | null,
): Timestamp {
  if (storedAppointment) {
    const storedStart = getLocalStart(storedAppointment);
    if (storedStart.date === date && storedStart.time === time) return storedAppointment.startsAt;
  }
  return toTimestamp(toInstant(date, time));
}

export function toAppointmentFields(
  values: AppointmentFormValues,
  storedAppointment: Appointment | null,
): AppointmentFields {
  return {
    doctorId: values.doctorId,
    title: values.title.trim(),
    startsAt: getStartsAt(values.date, values.time, storedAppointment),
    place: values.place.trim(),
    reminderMinutes: values.reminderMinutes,
    prepItems: cleanItems(values.prepItems),
  };
}
