import { deduplicateLabels } from '../text/labels';
import { toSearchText } from '../text/searchText';

/** Returns the labels that contain `query`, whatever its case and accents. Those that start with it come first. */
export function findMatchingLabels(labels: readonly string[], query: string): string[] {
  const queryText = toSearchText(query.trim());
  if (queryText === '') return [];
  return deduplicateLabels([
    ...labels.filter((label) => toSearchText(label).startsWith(queryText)),
    ...labels.filter((label) => toSearchText(label).includes(queryText)),
  ]);
}
