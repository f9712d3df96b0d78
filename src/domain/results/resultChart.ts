import { countDaysBetween, shiftDate, toInstant, type LocalDate } from '../time/localDate';
import type { NumericResult } from './resultSeries';

const STEP_FACTORS = [1, 2, 2.5, 5, 10];
const TARGET_INTERVAL_COUNT = 3;
/** Over a longer range, the date labels name the month and year. */
const MAX_DAYS_WITH_DAY_LABELS = 120;

interface DateTick {
  date: LocalDate;
  x: number;
  anchor: 'start' | 'middle' | 'end';
}

/** Positions are fractions of the plot area: `x` from its left edge, `y` from its top edge. */
export interface ResultChart {
  /** Oldest first. */
  points: { id: string; x: number; y: number; isReaction: boolean }[];
  valueTicks: { value: number; y: number }[];
  dateTicks: DateTick[];
  dateStyle: 'dayMonth' | 'shortMonthYear';
}

/** Returns round values that span zero and all `values`, so that a small change never looks large. */
export function listValueTicks(values: readonly number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  if (minimum === maximum) return [0, 1];

  const minimumStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minimumStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const tickCount = Math.ceil(maximum / step) - firstIndex + 1;
  // `toPrecision` removes the binary error of products such as 3 * 0.1.
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

function toFraction(value: number, start: number, end: number): number {
  return start === end ? 0.5 : (value - start) / (end - start);
}

function getSampleTimeMs({ takenOn, takenTime }: NumericResult): number {
  return toInstant(takenOn, takenTime ?? undefined).getTime();
}

function listEdgeAndMiddleTicks(firstDate: LocalDate, dayCount: number): DateTick[] {
  const middleTick: DateTick = {
    date: shiftDate(firstDate, Math.floor(dayCount / 2)),
    x: 0.5,
    anchor: 'middle',
  };
  if (dayCount === 0) return [middleTick];
  return [
    { date: firstDate, x: 0, anchor: 'start' },
    ...(dayCount > 1 ? [middleTick] : []),
    { date: shiftDate(firstDate, dayCount), x: 1, anchor: 'end' },
  ];
}

/** Returns null without results. */
export function calculateResultChart(results: readonly NumericResult[]): ResultChart | null {
  const sortedResults = [...results].sort(
    (first, second) => getSampleTimeMs(first) - getSampleTimeMs(second),
  );
  const firstResult = sortedResults[0];
  const lastResult = sortedResults.at(-1);
  if (!firstResult || !lastResult) return null;

  const tickValues = listValueTicks(results.map(({ value }) => value));
  const toY = (value: number): number => toFraction(value, Math.max(...tickValues), Math.min(...tickValues));
  const dayCount = countDaysBetween(firstResult.takenOn, lastResult.takenOn);

  return {
    points: sortedResults.map((result) => ({
      id: result.id,
      x: toFraction(getSampleTimeMs(result), getSampleTimeMs(firstResult), getSampleTimeMs(lastResult)),
      y: toY(result.value),
      isReaction: result.sampleContext === 'reaction',
    })),
    valueTicks: tickValues.map((value) => ({ value, y: toY(value) })),
    dateTicks: listEdgeAndMiddleTicks(firstResult.takenOn, dayCount),
    dateStyle: dayCount > MAX_DAYS_WITH_DAY_LABELS ? 'shortMonthYear' : 'dayMonth',
  };
}
