import { array, boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';
import {
  createDoseTextSchema,
  toDoseAmount,
  toDoseValues,
  type DoseValues,
  type MedicineFormContext,
} from '../doses/doseForm';
import { localDateSchema, localTimeSchema, textSchema } from '../records/fieldSchemas';
import { cleanLabel } from '../text/labels';
import { shiftDate, type LocalDate, type LocalTime } from '../time/localDate';
import { MAX_INTERVAL_DAYS, WEEKDAYS, type Schedule, type Weekday } from './schedule';
import { doseUnitSchema, listDoseTimes, type Treatment } from './treatment';

export const SCHEDULE_TYPES = ['daily', 'weekly', 'interval', 'asNeeded'] as const;
export const INTERVAL_UNITS = ['days', 'weeks'] as const;
export const END_MODES = ['none', 'duration', 'date'] as const;

const DAYS_PER_UNIT = { days: 1, weeks: 7 };
const MAX_DURATION_DAYS = 3650;

export interface TreatmentFormValues extends DoseValues {
  name: string;
  scheduleType: Schedule['type'];
  weekdays: Weekday[];
  intervalText: string;
  intervalUnit: (typeof INTERVAL_UNITS)[number];
  /** Null while the cycle follows `startDate`. */
  anchorDate: LocalDate | null;
  reminderTimes: LocalTime[];
  frequency: string;
  startDate: LocalDate;
  endMode: (typeof END_MODES)[number];
  durationText: string;
  endDate: LocalDate | null;
  stopReason: string;
  isRescue: boolean;
  expiresOn: LocalDate | null;
  notes: string;
}

/** The fields that decide on which days a dose is due. */
export type CalendarValues = Pick<
  TreatmentFormValues,
  | 'scheduleType'
  | 'weekdays'
  | 'intervalText'
  | 'intervalUnit'
  | 'anchorDate'
  | 'startDate'
  | 'endMode'
  | 'durationText'
  | 'endDate'
>;

function parseCount(text: string, maximum: number): number | null {
  const count = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return count >= 1 && count <= maximum ? count : null;
}

function getMaxInterval(unit: TreatmentFormValues['intervalUnit']): number {
  return Math.floor(MAX_INTERVAL_DAYS / DAYS_PER_UNIT[unit]);
}

/** Returns null while the interval is not valid. */
export function toSchedule(values: CalendarValues): Schedule | null {
  const { scheduleType: type, weekdays, intervalText, intervalUnit, anchorDate, startDate } = values;
  if (type === 'weekly') return { type, weekdays };
  if (type !== 'interval') return { type };
  const count = parseCount(intervalText, getMaxInterval(intervalUnit));
  if (count === null) return null;
  return { type, intervalDays: count * DAYS_PER_UNIT[intervalUnit], anchorDate: anchorDate ?? startDate };
}

/** A course of N days stops on the day after its last. Returns null without a valid end. */
export function toEndDate({ endMode, startDate, durationText, endDate }: CalendarValues): LocalDate | null {
  if (endMode !== 'duration') return endMode === 'date' ? endDate : null;
  const dayCount = parseCount(durationText, MAX_DURATION_DAYS);
  return dayCount === null ? null : shiftDate(startDate, dayCount);
}

/** A field that the current choices hide is not validated. */
export function createTreatmentFormSchema(context: MedicineFormContext): ObjectSchema<TreatmentFormValues> {
  const { messages } = context;
  const requireCount = (schema: StringSchema<string>, maximum: number): StringSchema<string> =>
    schema.test('count', messages.wholeNumber(maximum), (text) => parseCount(text, maximum) !== null);

  return object({
    name: string().defined().matches(/\S/, messages.nameRequired),
    doseText: createDoseTextSchema(context),
    doseUnit: doseUnitSchema,
    scheduleType: string().defined().oneOf(SCHEDULE_TYPES),
    weekdays: array(string().defined().oneOf(WEEKDAYS))
      .defined()
      .when('scheduleType', { is: 'weekly', then: (schema) => schema.min(1, messages.weekdaysRequired) }),
    intervalText: string()
      .defined()
      .when(['scheduleType', 'intervalUnit'], ([type, unit], schema) =>
        type === 'interval'
          ? requireCount(schema, getMaxInterval(unit === 'weeks' ? 'weeks' : 'days'))
          : schema,
      ),
    intervalUnit: string().defined().oneOf(INTERVAL_UNITS),
    anchorDate: localDateSchema.nullable(),
    reminderTimes: array(localTimeSchema).defined(),
    frequency: textSchema,
    startDate: localDateSchema,
    endMode: string().defined().oneOf(END_MODES),
    durationText: string()
      .defined()
      .when('endMode', { is: 'duration', then: (schema) => requireCount(schema, MAX_DURATION_DAYS) }),
    endDate: localDateSchema.nullable().test('endDate', (endDate, { parent, createError }) => {
      const { endMode, startDate } = parent as TreatmentFormValues;
      if (endMode !== 'date') return true;
      if (endDate === null) return createError({ message: messages.endDateRequired });
      return endDate >= startDate || createError({ message: messages.endBeforeStart });
    }),
    stopReason: textSchema,
    isRescue: boolean().defined(),
    expiresOn: localDateSchema.nullable(),
    notes: textSchema,
  });
}

export function createBlankTreatment(id: string, today: LocalDate): Treatment {
  return {
    id,
    name: '',
    dose: null,
    doseUnit: 'mg',
    frequency: '',
    schedule: { type: 'daily' },
    startDate: today,
    endDate: null,
    stopReason: null,
    reminderTimes: [],
    isRescue: false,
    expiresOn: null,
    notes: '',
  };
}

/** Copies a stopped treatment to a new, open-ended one whose cycle begins today. */
export function createRestartedTreatment(
  id: string,
  stoppedTreatment: Treatment,
  today: LocalDate,
): Treatment {
  const { schedule } = stoppedTreatment;
  return {
    ...stoppedTreatment,
    id,
    schedule: schedule.type === 'interval' ? { ...schedule, anchorDate: today } : schedule,
    startDate: today,
    endDate: null,
    stopReason: null,
  };
}

export function toTreatmentFormValues(
  treatment: Treatment,
  formatNumber: (value: number) => string,
): TreatmentFormValues {
  const { name, schedule, frequency, startDate, endDate, isRescue, expiresOn, notes } = treatment;
  const interval = schedule.type === 'interval' ? schedule : null;
  const intervalUnit = interval && interval.intervalDays % 7 === 0 ? 'weeks' : 'days';
  return {
    name,
    ...toDoseValues(treatment.dose, treatment.doseUnit, formatNumber),
    scheduleType: schedule.type,
    weekdays: schedule.type === 'weekly' ? schedule.weekdays : [],
    intervalText: interval ? String(interval.intervalDays / DAYS_PER_UNIT[intervalUnit]) : '',
    intervalUnit,
    anchorDate: interval && interval.anchorDate !== startDate ? interval.anchorDate : null,
    reminderTimes: listDoseTimes(treatment),
    frequency,
    startDate,
    endMode: endDate === null ? 'none' : 'date',
    durationText: '',
    endDate,
    stopReason: treatment.stopReason ?? '',
    isRescue,
    expiresOn,
    notes,
  };
}

/** `values` must have passed `createTreatmentFormSchema`. */
export function toTreatment(id: string, values: TreatmentFormValues, decimalSeparator: string): Treatment {
  const schedule = toSchedule(values);
  if (schedule === null)
    throw new Error(`intervalText must be a valid count, received ${values.intervalText}`);
  const endDate = toEndDate(values);
  return {
    id,
    name: cleanLabel(values.name),
    dose: toDoseAmount(values.doseText, decimalSeparator),
    doseUnit: values.doseUnit,
    frequency: values.frequency.trim(),
    schedule,
    startDate: values.startDate,
    endDate,
    stopReason: endDate === null ? null : values.stopReason.trim() || null,
    reminderTimes: schedule.type === 'asNeeded' ? [] : values.reminderTimes,
    isRescue: values.isRescue,
    expiresOn: values.expiresOn,
    notes: values.notes.trim(),
  };
}
