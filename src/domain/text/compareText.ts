// On Hermes, each `localeCompare` call can create a native collator, which is too slow for a sort.

const collator = new Intl.Collator();

/** Orders text that people read, such as names, alphabetically. */
export function compareLabels(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Orders by code unit, which for ISO dates and times is chronological. */
export function compareSortKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
