import { array, boolean, object, string, type ObjectSchema } from 'yup';
import {
  finiteNumberSchema,
  idSchema,
  labelSchema,
  localDateSchema,
  localTimeSchema,
  textSchema,
} from '../records/fieldSchemas';
import { compareLabels, compareSortKeys } from '../text/compareText';
import type { LocalDate, LocalTime } from '../time/localDate';
import { scheduleSchema, type Schedule } from './schedule';

export const DOSE_UNITS = [
  'mg',
  'µg',
  'mL',
  'IU',
  'tablet',
  'capsule',
  'drops',
  'puffs',
  'ampoule',
  'injection',
  'unit',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export interface Treatment {
  id: string;
  name: string;
  dose: number | null;
  doseUnit: DoseUnit;
  /** Free text shown beside the schedule, such as "before meals". */
  frequency: string;
  schedule: Schedule;
  startDate: LocalDate;
  /** The day on which the treatment stops: the last dose is on the day before. */
  endDate: LocalDate | null;
  stopReason: string | null;
  reminderTimes: LocalTime[];
  isRescue: boolean;
  expiresOn: LocalDate | null;
  notes: string;
}

export const doseAmountSchema = finiteNumberSchema.positive().nullable().default(null);
export const doseUnitSchema = string().defined().oneOf(DOSE_UNITS);

export const treatmentSchema: ObjectSchema<Treatment> = object({
  id: idSchema,
  name: labelSchema,
  dose: doseAmountSchema,
  doseUnit: doseUnitSchema,
  frequency: textSchema,
  schedule: scheduleSchema,
  startDate: localDateSchema,
  endDate: localDateSchema
    .nullable()
    .default(null)
    .test(
      'notBeforeStart',
      '${path} must be on or after startDate, received ${originalValue}',
      (endDate, { parent }) => endDate === null || endDate >= (parent as Treatment).startDate,
    ),
  stopReason: string().nullable().default(null),
  reminderTimes: array(localTimeSchema).defined().default([]),
  isRescue: boolean().defined().default(false),
  expiresOn: localDateSchema.nullable().default(null),
  notes: textSchema,
}).strict();

/** A treatment is active until its `endDate`, also before its `startDate`. */
export function isTreatmentActive({ endDate }: Treatment, today: LocalDate): boolean {
  return endDate === null || endDate > today;
}

/** A treatment is current when it is active and has started. */
export function isTreatmentCurrent(treatment: Treatment, today: LocalDate): boolean {
  return treatment.startDate <= today && isTreatmentActive(treatment, today);
}

/** Returns the distinct times in order. An as-needed treatment has none, whatever a backup stored. */
export function listDoseTimes({ schedule, reminderTimes }: Treatment): LocalTime[] {
  return schedule.type === 'asNeeded' ? [] : [...new Set(reminderTimes)].sort();
}

/** Orders rescue medicines first, then by name, then by the earlier expiry. */
export function sortTreatments(treatments: readonly Treatment[]): Treatment[] {
  return [...treatments].sort(
    (first, second) =>
      Number(second.isRescue) - Number(first.isRescue) ||
      compareLabels(first.name, second.name) ||
      compareSortKeys(first.expiresOn ?? '', second.expiresOn ?? ''),
  );
}

export function listAsNeededTreatments(treatments: readonly Treatment[], date: LocalDate): Treatment[] {
  return sortTreatments(
    treatments.filter(
      (treatment) => treatment.schedule.type === 'asNeeded' && isTreatmentCurrent(treatment, date),
    ),
  );
}

export function hasReminders(treatment: Treatment): boolean {
  return listDoseTimes(treatment).length > 0 || treatment.expiresOn !== null;
}
