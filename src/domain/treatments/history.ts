import { compareSortKeys } from '../text/compareText';
import type { LocalDate } from '../time/localDate';
import { isDoseChange, listSuccessions } from './succession';
import { isTreatmentActive, type Treatment } from './treatment';

export const HISTORY_FILTERS = ['all', 'active', 'stopped'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export interface HistoryEntry {
  treatment: Treatment;
  isActive: boolean;
  /** The successor, when it has another dose. */
  changedTo: Treatment | null;
}

function getLatestEventDate({ treatment, isActive }: HistoryEntry): LocalDate {
  return isActive || treatment.endDate === null ? treatment.startDate : treatment.endDate;
}

/** Orders by the latest start or stop, so that a treatment just stopped is at the top. */
export function listHistoryEntries(
  treatments: readonly Treatment[],
  filter: HistoryFilter,
  today: LocalDate,
): HistoryEntry[] {
  const successors = new Map(
    listSuccessions(treatments)
      .filter(isDoseChange)
      .map(({ predecessor, successor }) => [predecessor, successor]),
  );
  return treatments
    .map((treatment) => ({
      treatment,
      isActive: isTreatmentActive(treatment, today),
      changedTo: successors.get(treatment) ?? null,
    }))
    .filter(({ isActive }) => filter === 'all' || isActive === (filter === 'active'))
    .sort(
      (first, second) =>
        compareSortKeys(getLatestEventDate(second), getLatestEventDate(first)) ||
        Number(second.isActive) - Number(first.isActive),
    );
}
