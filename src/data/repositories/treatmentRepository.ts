import type { Treatment } from '../../domain/treatments/treatment';
import type { DateRange } from '../../domain/time/localDate';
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
