import { array, lazy, object, string } from 'yup';
import { createIntegerSchema, localDateSchema } from '../records/fieldSchemas';
import type { LocalDate } from '../time/localDate';

/** Indexed like `Date.getDay`. */
export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_INTERVAL_DAYS = 3650;

export type Schedule =
  | { type: 'daily' }
  | { type: 'weekly'; weekdays: Weekday[] }
  | { type: 'interval'; intervalDays: number; anchorDate: LocalDate }
  | { type: 'asNeeded' };

const weeklySchema = object({
  type: string<'weekly'>().defined(),
  weekdays: array(string().defined().oneOf(WEEKDAYS)).defined().min(1),
});

const intervalSchema = object({
  type: string<'interval'>().defined(),
  intervalDays: createIntegerSchema(1, MAX_INTERVAL_DAYS),
  anchorDate: localDateSchema,
});

const parameterlessSchema = object({
  type: string()
    .defined()
    .oneOf(['daily', 'asNeeded'] as const, '${path} must be daily, weekly, interval or asNeeded'),
}).default({ type: 'daily' });

export const scheduleSchema = lazy((schedule?: Partial<Schedule> | null) => {
  if (schedule?.type === 'weekly') return weeklySchema;
  if (schedule?.type === 'interval') return intervalSchema;
  return parameterlessSchema;
});

/** Returns the seven weekdays starting at `firstWeekday`, where 0 is Sunday. */
export function listWeekdays(firstWeekday: number): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];
}
