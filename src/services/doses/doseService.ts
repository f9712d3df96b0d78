import { doseRecordTable, listDoseRecordsInRange } from '../../data/repositories/doseRecordRepository';
import {
  listTreatmentsByIds,
  listTreatmentsInRange,
  treatmentTable,
} from '../../data/repositories/treatmentRepository';
import {
  findScheduledDose,
  getScheduledFor,
  type DoseSources,
  type RecordedDose,
} from '../../domain/doses/dayDoses';
import { doseRecordSchema, type DoseRecord, type DoseStatus } from '../../domain/doses/doseRecord';
import { getTakenAt } from '../../domain/doses/doseTiming';
import {
  MAX_LOCAL_DATE,
  shiftDate,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { createId } from '../createId';
import type { Services } from '../Services';

/** Reads the records of the range, and each treatment that runs in it or has a record in it. */
export async function readDoseSources(sql: SqlExecutor, range: DateRange): Promise<DoseSources> {
  const doseRecords = await listDoseRecordsInRange(sql, range);
  const treatments = await listTreatmentsInRange(sql, range);
  const missingIds = doseRecords
    .map(({ treatmentId }) => treatmentId)
    .filter((treatmentId) => !treatments.some(({ id }) => id === treatmentId));
  return { treatments: [...treatments, ...(await listTreatmentsByIds(sql, missingIds))], doseRecords };
}

/** Starts yesterday, because a late dose can still be open after midnight. */
export function getUpcomingDoseRange(today: LocalDate): DateRange {
  return { startDate: shiftDate(today, -1), endDate: MAX_LOCAL_DATE };
}

export function loadDoseSources({ database }: Services, range: DateRange): Promise<DoseSources> {
  return database.runRead((sql) => readDoseSources(sql, range));
}

export interface DoseOutcome {
  treatmentId: string;
  date: LocalDate;
  time: LocalTime | null;
  status: DoseStatus;
}

/**
 * Records a scheduled dose once: repeating the call changes nothing, also after an edit or a dose change.
 * Resolves to null when the treatment no longer exists.
 */
export function recordScheduledDose(
  { database, clock }: Services,
  outcome: DoseOutcome,
): Promise<RecordedDose | null> {
  const { treatmentId, date, status } = outcome;
  return database.runTransaction(async (sql) => {
    const sources = await readDoseSources(sql, { startDate: date, endDate: date });
    const dose = findScheduledDose(sources, treatmentId, getScheduledFor(outcome));
    // Without a dose, the treatment was stopped or rescheduled after its reminder was delivered.
    const treatment = dose?.treatment ?? (await treatmentTable.findRecord(sql, treatmentId));
    if (treatment === null) return null;

    const scheduledFor = getScheduledFor(dose ?? outcome);
    const existingRecord =
      dose?.record ??
      sources.doseRecords.find(
        (record) => record.treatmentId === treatment.id && record.scheduledFor === scheduledFor,
      );
    if (existingRecord?.status === status) return { treatment, record: existingRecord };

    const record: DoseRecord = {
      id: existingRecord?.id ?? createId(),
      treatmentId: treatment.id,
      status,
      takenAt: status === 'taken' ? getTakenAt(outcome, clock.getCurrentTime()) : null,
      amount: treatment.dose,
      doseUnit: treatment.doseUnit,
      scheduledFor,
      observationId: existingRecord?.observationId ?? null,
    };
    await doseRecordTable.saveRecord(sql, record);
    return { treatment, record };
  });
}

export function saveDoseRecord({ database }: Services, record: DoseRecord): Promise<void> {
  return database.runTransaction((sql) =>
    doseRecordTable.saveRecord(sql, doseRecordSchema.validateSync(record)),
  );
}

export function deleteDoseRecord({ database }: Services, recordId: string): Promise<void> {
  return database.runTransaction((sql) => doseRecordTable.deleteRecord(sql, recordId));
}
