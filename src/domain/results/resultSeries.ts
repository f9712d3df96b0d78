import { getLabelKey, isSameLabel } from '../text/labels';
import { formatUnit } from './formatUnit';
import type { Result } from './result';
import { isTryptaseTest } from './tryptase';

const MIN_CHART_VALUE_COUNT = 2;

export type ResultOrder = 'date' | 'name';

export type NumericResult = Result & { value: number };

/** The results of one test in one typographic unit. Units are never converted. */
export type ResultSeries = Pick<Result, 'testName' | 'unit'>;

/** One test in one unit as typed. */
export interface RecordedTest extends ResultSeries {
  numericValueCount: number;
}

export function getSeriesKey({ testName, unit }: ResultSeries): string {
  return JSON.stringify([getLabelKey(testName), formatUnit(unit)]);
}

export function isNumericResult(result: Result): result is NumericResult {
  return result.value !== null;
}

/** Returns the series that have several numeric values: tryptase first, then in the order of `tests`. */
export function listChartSeries(tests: readonly RecordedTest[]): ResultSeries[] {
  const testsByKey = new Map<string, RecordedTest>();
  for (const test of tests) {
    const key = getSeriesKey(test);
    const mergedTest = testsByKey.get(key) ?? { ...test, numericValueCount: 0 };
    mergedTest.numericValueCount += test.numericValueCount;
    testsByKey.set(key, mergedTest);
  }
  return [...testsByKey.values()]
    .filter(({ numericValueCount }) => numericValueCount >= MIN_CHART_VALUE_COUNT)
    .map(({ testName, unit }) => ({ testName, unit: formatUnit(unit) }))
    .sort(
      (first, second) => Number(isTryptaseTest(second.testName)) - Number(isTryptaseTest(first.testName)),
    );
}

/** `tests` is most recent first. Returns '' for a test that was never recorded. */
export function findLastUnit(tests: readonly RecordedTest[], testName: string): string {
  return tests.find((test) => isSameLabel(test.testName, testName))?.unit ?? '';
}
