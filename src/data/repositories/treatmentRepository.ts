import type { Treatment } from '../../domain/treatments/treatment';
import { MAX_LOCAL_DATE, type DateRange, type LocalDate } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const treatmentTable = new RecordTable<Treatment>({
  name: 'treatments',
  columns: {
    id: 'plain',
    name: 'plain',
    dose: 'plain',
    doseUnit: 'plain',
    frequency: 'plain',
    schedule: 'json',
    startDate: 'plain',
    endDate: 'plain',
    stopReason: 'plain',
    reminderTimes: 'json',
    isRescue: 'boolean',
    expiresOn: 'plain',
    notes: 'plain',
  },
});

/** Returns the treatments that start, run or stop in the range, by start date. */
export function listTreatmentsInRange(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<Treatment[]> {
  return treatmentTable.selectRecords(
    sql,
    'WHERE (endDate IS NULL OR endDate >= ?) AND startDate <= ? ORDER BY startDate, name, rowid',
    [startDate, endDate],
  );
}

/** Returns the treatments that stop on or after `date`, or never, by start date. */
export function listTreatmentsFromDate(sql: SqlExecutor, date: LocalDate): Promise<Treatment[]> {
  return listTreatmentsInRange(sql, { startDate: date, endDate: MAX_LOCAL_DATE });
}

export function listAllTreatments(sql: SqlExecutor): Promise<Treatment[]> {
  return treatmentTable.selectRecords(sql, 'ORDER BY startDate, name, rowid');
}

export function listTreatmentsByIds(sql: SqlExecutor, ids: readonly string[]): Promise<Treatment[]> {
  return treatmentTable.selectRecords(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
