import { object, string, type ObjectSchema } from 'yup';
import { idSchema, localDateTimeSchema, timestampSchema } from '../records/fieldSchemas';
import type { LocalDate, LocalDateTime } from '../time/localDate';
import { splitLocalDateTime } from '../time/localDate';
import type { Timestamp } from '../time/timestamp';
import { doseAmountSchema, doseUnitSchema, type DoseUnit, type Treatment } from '../treatments/treatment';

export const DOSE_STATUSES = ['taken', 'skipped'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export interface DoseRecord {
  id: string;
  treatmentId: string;
  status: DoseStatus;
  takenAt: Timestamp | null;
  amount: number | null;
  doseUnit: DoseUnit;
  /** Null for an unscheduled dose. Unique within a treatment. */
  scheduledFor: LocalDateTime | null;
  observationId: string | null;
}

export const doseRecordSchema: ObjectSchema<DoseRecord> = object({
  id: idSchema,
  treatmentId: idSchema,
  status: string().defined().oneOf(DOSE_STATUSES),
  takenAt: timestampSchema.nullable().default(null),
  amount: doseAmountSchema,
  doseUnit: doseUnitSchema,
  scheduledFor: localDateTimeSchema.nullable().default(null),
  observationId: idSchema.nullable().default(null),
})
  .strict()
  .test(
    'hasTime',
    'one of takenAt and scheduledFor is required',
    ({ takenAt, scheduledFor }) => takenAt !== null || scheduledFor !== null,
  );

/** Returns the scheduled wall-clock time, or the one at which an unscheduled dose was taken. */
export function getDoseDateTime({ id, scheduledFor, takenAt }: DoseRecord): LocalDateTime {
  const dateTime = scheduledFor ?? takenAt;
  if (dateTime === null) throw new Error(`dose record ${id} has neither scheduledFor nor takenAt`);
  return dateTime.slice(0, 16);
}

/** A scheduled dose counts for its scheduled day, even when it is taken after midnight. */
export function getDoseDate(record: DoseRecord): LocalDate {
  return splitLocalDateTime(getDoseDateTime(record)).date;
}

export function createUnscheduledDose(
  id: string,
  treatment: Pick<Treatment, 'id' | 'dose' | 'doseUnit'>,
  takenAt: Timestamp,
): DoseRecord {
  return {
    id,
    treatmentId: treatment.id,
    status: 'taken',
    takenAt,
    amount: treatment.dose,
    doseUnit: treatment.doseUnit,
    scheduledFor: null,
    observationId: null,
  };
}
