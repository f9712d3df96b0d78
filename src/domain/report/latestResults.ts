import type { Result } from '../results/result';
import { compareLabels, compareSortKeys } from '../text/compareText';
import { getLabelKey } from '../text/labels';

export interface LatestResult {
  result: Result;
  previousResult: Result | null;
}

/** A value taken during a reaction is never compared with a baseline value. */
function getComparisonKey({ testName, sampleContext }: Result): string {
  return `${sampleContext} ${getLabelKey(testName)}`;
}

/**
 * Returns the last result of each test and sample context, with the one before it. `results` is oldest
 * first. Samples that the patient marked as baseline or reaction come first, then the newest.
 */
export function listLatestResults(results: readonly Result[]): LatestResult[] {
  const latestByKey = new Map<string, LatestResult>();
  for (const result of results) {
    const key = getComparisonKey(result);
    latestByKey.set(key, { result, previousResult: latestByKey.get(key)?.result ?? null });
  }
  return [...latestByKey.values()].sort(
    ({ result: first }, { result: second }) =>
      Number(first.sampleContext === null) - Number(second.sampleContext === null) ||
      compareSortKeys(second.takenOn, first.takenOn) ||
      compareLabels(first.testName, second.testName),
  );
}
