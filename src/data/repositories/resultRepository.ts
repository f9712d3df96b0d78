import type { Result } from '../../domain/results/result';
import { getLabelKey } from '../../domain/text/labels';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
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

/** Returns the last result before `date` that has the test name and the sample context of `result`. */
export async function findComparableResultBefore(
  sql: SqlExecutor,
  { testName, sampleContext }: Result,
  date: LocalDate,
): Promise<Result | null> {
  const [result] = await resultTable.selectRecords(
    sql,
    'WHERE testKey = ? AND takenOn < ? AND sampleContext IS ? ORDER BY takenOn DESC, takenTime DESC LIMIT 1',
    [getLabelKey(testName), date, sampleContext],
  );
  return result ?? null;
}
