import { doseRecordTable, listObservationDoseRecords } from '../../data/repositories/doseRecordRepository';
import { listTreatmentsByIds, listTreatmentsFromDate } from '../../data/repositories/treatmentRepository';
import { listRecordedDoses, type RecordedDose } from '../../domain/doses/dayDoses';
import { createUnscheduledDose } from '../../domain/doses/doseRecord';
import { listMedicineChoices } from '../../domain/doses/medicineChoices';
import type { LocalDate } from '../../domain/time/localDate';
import type { Timestamp } from '../../domain/time/timestamp';
import type { Treatment } from '../../domain/treatments/treatment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { createId } from '../createId';
import type { Services } from '../Services';

export interface ObservationDosesInput {
  observationId: string;
  occurredAt: Timestamp;
  /** The observation's time before this save. Doses that still have it move to `occurredAt`. */
  previousOccurredAt: Timestamp | null;
  treatmentIds: readonly string[];
}

/** Makes an observation's doses match `treatmentIds`. Call it after the observation is saved. */
export async function saveObservationDoses(sql: SqlExecutor, input: ObservationDosesInput): Promise<void> {
  const { observationId, occurredAt, previousOccurredAt, treatmentIds } = input;
  const records = await listObservationDoseRecords(sql, observationId);
  for (const record of records) {
    if (!treatmentIds.includes(record.treatmentId)) {
      await doseRecordTable.deleteRecord(sql, record.id);
    } else if (record.takenAt !== null && record.takenAt === previousOccurredAt) {
      await doseRecordTable.saveRecord(sql, { ...record, takenAt: occurredAt });
    }
  }

  // The lookup drops the id of a treatment that was deleted while the observation was a draft.
  const addedIds = treatmentIds.filter((id) => !records.some(({ treatmentId }) => treatmentId === id));
  for (const treatment of await listTreatmentsByIds(sql, addedIds)) {
    const record = createUnscheduledDose(createId(), treatment, occurredAt);
    await doseRecordTable.saveRecord(sql, { ...record, observationId });
  }
}

export async function readObservationTreatmentIds(
  sql: SqlExecutor,
  observationId: string,
): Promise<string[]> {
  const records = await listObservationDoseRecords(sql, observationId);
  return [...new Set(records.map(({ treatmentId }) => treatmentId))];
}

export function loadObservationDoses({ database }: Services, observationId: string): Promise<RecordedDose[]> {
  return database.runRead(async (sql) => {
    const doseRecords = await listObservationDoseRecords(sql, observationId);
    const treatmentIds = doseRecords.map(({ treatmentId }) => treatmentId);
    return listRecordedDoses({ doseRecords, treatments: await listTreatmentsByIds(sql, treatmentIds) });
  });
}

/** Returns the as-needed medicines of `date`, then those of `selectedIds` that are not among them. */
export function loadMedicineChoices(
  { database }: Services,
  { date, today, selectedIds }: { date: LocalDate; today: LocalDate; selectedIds: readonly string[] },
): Promise<Treatment[]> {
  return database.runRead(async (sql) => {
    const choices = listMedicineChoices(await listTreatmentsFromDate(sql, date), date, today);
    const otherIds = selectedIds.filter((selectedId) => !choices.some(({ id }) => id === selectedId));
    return [...choices, ...(await listTreatmentsByIds(sql, otherIds))];
  });
}
