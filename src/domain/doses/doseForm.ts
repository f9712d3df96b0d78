import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { parseDose } from '../numbers/parseDose';
import type { NumberError } from '../numbers/parseNumber';
import { splitLocalDateTime, toInstant, type LocalDateTime } from '../time/localDate';
import { toTimestamp, type Timestamp } from '../time/timestamp';
import { doseUnitSchema, type DoseUnit, type Treatment } from '../treatments/treatment';
import type { DoseRecord } from './doseRecord';

/** What the medicine forms need from the patient's language and locale. */
export interface MedicineFormContext {
  decimalSeparator: string;
  formatNumberError: (error: NumberError) => string;
  messages: {
    nameRequired: string;
    weekdaysRequired: string;
    wholeNumber: (maximum: number) => string;
    endDateRequired: string;
    endBeforeStart: string;
    doseRequired: string;
    doseUnchanged: string;
    medicineRequired: string;
    futureTime: string;
  };
}

export interface DoseValues {
  doseText: string;
  doseUnit: DoseUnit;
}

export interface DoseRecordValues extends DoseValues {
  treatmentId: string;
  /** Null for a scheduled dose whose time of intake is unknown. */
  takenAt: LocalDateTime | null;
}

type NumberFormatter = (value: number) => string;

export function toDoseValues(
  amount: number | null,
  doseUnit: DoseUnit,
  formatNumber: NumberFormatter,
): DoseValues {
  return { doseText: amount === null ? '' : formatNumber(amount), doseUnit };
}

/** Returns null for blank text, and for text that `createDoseTextSchema` refuses. */
export function toDoseAmount(doseText: string, decimalSeparator: string): number | null {
  const parsedDose = parseDose(doseText, decimalSeparator);
  return parsedDose.type === 'valid' ? parsedDose.value : null;
}

export function createDoseTextSchema(context: MedicineFormContext): StringSchema<string> {
  return string()
    .defined()
    .test('dose', (doseText, { createError }) => {
      const parsedDose = parseDose(doseText, context.decimalSeparator);
      return parsedDose.type === 'valid' || createError({ message: context.formatNumberError(parsedDose) });
    });
}

export function createDoseChangeSchema(
  context: MedicineFormContext,
  treatment: Treatment,
): ObjectSchema<DoseValues> {
  const { messages, decimalSeparator } = context;
  return object({
    doseText: createDoseTextSchema(context)
      .matches(/\S/, messages.doseRequired)
      .test('isChanged', messages.doseUnchanged, (doseText, { parent }) => {
        const amount = toDoseAmount(doseText, decimalSeparator);
        return (
          amount === null ||
          amount !== treatment.dose ||
          (parent as DoseValues).doseUnit !== treatment.doseUnit
        );
      }),
    doseUnit: doseUnitSchema,
  });
}

/** An unchanged time keeps the offset at which it was recorded. */
function toTakenAt(takenAt: LocalDateTime | null, record: DoseRecord): Timestamp | null {
  if (takenAt === null || record.takenAt?.startsWith(takenAt)) return record.takenAt;
  const { date, time } = splitLocalDateTime(takenAt);
  return toTimestamp(toInstant(date, time));
}

export function createDoseRecordFormSchema(
  context: MedicineFormContext,
  record: DoseRecord,
  getCurrentTime: () => Date,
): ObjectSchema<DoseRecordValues> {
  return object({
    treatmentId: string().required(context.messages.medicineRequired),
    doseText: createDoseTextSchema(context),
    doseUnit: doseUnitSchema,
    takenAt: string()
      .defined()
      .nullable()
      .test('notInFuture', context.messages.futureTime, (takenAt) => {
        const timestamp = toTakenAt(takenAt, record);
        return timestamp === null || new Date(timestamp) <= getCurrentTime();
      }),
  });
}

export function toDoseRecordValues(record: DoseRecord, formatNumber: NumberFormatter): DoseRecordValues {
  const { treatmentId, amount, doseUnit, takenAt } = record;
  return {
    treatmentId,
    takenAt: takenAt?.slice(0, 16) ?? null,
    ...toDoseValues(amount, doseUnit, formatNumber),
  };
}

/** A skipped dose becomes a taken one when it is given a time. */
export function toDoseRecord(
  values: DoseRecordValues,
  record: DoseRecord,
  decimalSeparator: string,
): DoseRecord {
  const takenAt = toTakenAt(values.takenAt, record);
  return {
    ...record,
    treatmentId: values.treatmentId,
    status: takenAt === record.takenAt ? record.status : 'taken',
    takenAt,
    amount: toDoseAmount(values.doseText, decimalSeparator),
    doseUnit: values.doseUnit,
  };
}
