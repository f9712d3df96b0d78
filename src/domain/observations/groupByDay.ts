import { getRecordedDate } from '../time/timestamp';
import type { Observation } from './observation';

export interface DayGroupItem {
  observation: Observation;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks each run of observations with the same recorded day. After travel, a day can have two runs. */
export function groupByDay(observations: readonly Observation[]): DayGroupItem[] {
  const dates = observations.map(({ occurredAt }) => getRecordedDate(occurredAt));
  return observations.map((observation, index) => ({
    observation,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}
