import type { Result } from '../../domain/results/result';
import { getLabelKey } from '../../domain/text/labels';
import type { DateRange } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { RecordTable } from '../db/RecordTable';

export const resultTable = new RecordTable<Result>({
  name: 'results',
  columns: {
    id: 'plain',
    testName: 'plain',
    value: 'plain',
    valueText: 'plain',
    unit: 'plain',
    takenOn: 'plain',
    takenTime: 'plain',
    sampleContext: 'plain',
    referenceRange: 'plain',
    comment: 'plain',
    documentId: 'plain',
  },
  derivedColumns: {
    testKey: ({ testName }) => getLabelKey(testName),
  },
});

/** Returns the results taken in the range, oldest first. */
export function listResultsInRange(sql: SqlExecutor, { startDate, endDate }: DateRange): Promise<Result[]> {
  return resultTable.selectRecords(sql, 'WHERE takenOn BETWEEN ? AND ? ORDER BY takenOn, takenTime', [
    startDate,
    endDate,
  ]);
}
