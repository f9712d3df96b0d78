import { getDoseDate, type DoseRecord } from '../../domain/doses/doseRecord';
import type { DateRange } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const doseRecordTable = new RecordTable<DoseRecord>({
  name: 'doseRecords',
  columns: {
    id: 'plain',
    treatmentId: 'plain',
    status: 'plain',
    takenAt: 'plain',
    amount: 'plain',
    doseUnit: 'plain',
    scheduledFor: 'plain',
    observationId: 'plain',
  },
  derivedColumns: {
    doseDate: getDoseDate,
  },
});

/** Returns the records whose `getDoseDate` is in the range, by day. */
export function listDoseRecordsInRange(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DoseRecord[]> {
  return doseRecordTable.selectRecords(sql, 'WHERE doseDate BETWEEN ? AND ? ORDER BY doseDate', [
    startDate,
    endDate,
  ]);
}

export function listObservationDoseRecords(sql: SqlExecutor, observationId: string): Promise<DoseRecord[]> {
  return doseRecordTable.selectRecords(sql, 'WHERE observationId = ?', [observationId]);
}

/** Returns the latest `maxCount` records of a treatment, newest first. */
export function listLatestDoseRecords(
  sql: SqlExecutor,
  treatmentId: string,
  maxCount: number,
): Promise<DoseRecord[]> {
  return doseRecordTable.selectRecords(
    sql,
    'WHERE treatmentId = ? ORDER BY doseDate DESC, coalesce(scheduledFor, takenAt) DESC LIMIT ?',
    [treatmentId, maxCount],
  );
}

export function countTreatmentDoseRecords(sql: SqlExecutor, treatmentId: string): Promise<number> {
  return doseRecordTable.countRecords(sql, 'WHERE treatmentId = ?', [treatmentId]);
}

export async function hasDoseRecords(sql: SqlExecutor): Promise<boolean> {
  return (await doseRecordTable.selectRecords(sql, 'LIMIT 1')).length > 0;
}
