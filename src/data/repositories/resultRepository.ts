import type { Result } from '../../domain/results/result';
import type { RecordedTest, ResultOrder } from '../../domain/results/resultSeries';
import { getLabelKey } from '../../domain/text/labels';
import { toSearchText } from '../../domain/text/searchText';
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
    sortName: ({ testName }) => toSearchText(testName.trim()),
  },
});

const NEWEST_FIRST = 'takenOn DESC, takenTime DESC, rowid DESC';
const ORDER_CLAUSES: Record<ResultOrder, string> = { date: NEWEST_FIRST, name: `sortName, ${NEWEST_FIRST}` };

export function listFirstResults(sql: SqlExecutor, order: ResultOrder, limit: number): Promise<Result[]> {
  return resultTable.selectRecords(sql, `ORDER BY ${ORDER_CLAUSES[order]} LIMIT ?`, [limit]);
}

/** Returns the results of a test in every unit, newest first. */
export function listResultsOfTest(sql: SqlExecutor, testName: string): Promise<Result[]> {
  return resultTable.selectRecords(sql, `WHERE testKey = ? ORDER BY ${NEWEST_FIRST}`, [
    getLabelKey(testName),
  ]);
}

/** Returns each pair of test and unit, most recently taken first, with its latest spelling. */
export function listRecordedTests(sql: SqlExecutor): Promise<RecordedTest[]> {
  // SQLite takes a bare column from the row that holds the group's `max`.
  return sql.queryRows<RecordedTest>(
    `SELECT testName, unit, count(value) AS numericValueCount FROM results
     GROUP BY testKey, unit ORDER BY max(takenOn) DESC, sortName`,
  );
}

export async function findLatestBaselineResult(
  sql: SqlExecutor,
  testNames: readonly string[],
): Promise<Result | null> {
  const [result] = await resultTable.selectRecords(
    sql,
    `WHERE testKey IN (SELECT value FROM json_each(?)) AND sampleContext = 'baseline' ORDER BY ${NEWEST_FIRST} LIMIT 1`,
    [JSON.stringify(testNames.map(getLabelKey))],
  );
  return result ?? null;
}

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
