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
