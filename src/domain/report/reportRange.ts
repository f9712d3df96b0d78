import { subYears } from 'date-fns/subYears';
import {
  getRangeEndingOn,
  shiftDate,
  toInstant,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

export const RANGE_PRESETS = ['last30Days', 'last90Days', 'lastYear', 'last2Years'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const DEFAULT_RANGE_PRESET: RangePreset = 'last90Days';
const MAX_RANGE_YEARS = 2;

export type ReportRangeError = 'reversed' | 'tooLong';

function getYearsEndingOn(endDate: LocalDate, yearCount: number): DateRange {
  return { startDate: shiftDate(toLocalDate(subYears(toInstant(endDate), yearCount)), 1), endDate };
}

export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'last30Days':
      return getRangeEndingOn(today, 30);
    case 'last90Days':
      return getRangeEndingOn(today, 90);
    case 'lastYear':
      return getYearsEndingOn(today, 1);
    case 'last2Years':
      return getYearsEndingOn(today, MAX_RANGE_YEARS);
  }
}

/** Returns the last two years of a longer range, and any other range unchanged. */
export function clampReportRange(range: DateRange): DateRange {
  const longestRange = getYearsEndingOn(range.endDate, MAX_RANGE_YEARS);
  return range.startDate < longestRange.startDate ? longestRange : range;
}

export function findRangeError(range: DateRange): ReportRangeError | null {
  if (range.startDate > range.endDate) return 'reversed';
  return clampReportRange(range).startDate === range.startDate ? null : 'tooLong';
}
