import type { Observation } from '../observations/observation';
import { compareLabels } from '../text/compareText';
import { cleanLabel, getLabelKey } from '../text/labels';
import type { LocalDate } from '../time/localDate';
import { getRecordedDate } from '../time/timestamp';

export interface LabelCount {
  /** The most recent spelling. */
  label: string;
  dayCount: number;
}

/** Counts the days on which each label occurs: most days first, then by label. `observations` is oldest first. */
export function countLabelDays(
  observations: readonly Observation[],
  field: 'symptoms' | 'triggers',
): LabelCount[] {
  const usageByKey = new Map<string, { label: string; dates: Set<LocalDate> }>();
  for (const observation of observations) {
    for (const label of observation[field]) {
      const key = getLabelKey(label);
      const dates = usageByKey.get(key)?.dates ?? new Set<LocalDate>();
      usageByKey.set(key, { label, dates: dates.add(getRecordedDate(observation.occurredAt)) });
    }
  }
  return [...usageByKey.values()]
    .map(({ label, dates }) => ({ label: cleanLabel(label), dayCount: dates.size }))
    .sort((first, second) => second.dayCount - first.dayCount || compareLabels(first.label, second.label));
}
