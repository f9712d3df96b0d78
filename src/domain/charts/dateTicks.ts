import type { LocalDate } from '../time/localDate';

export interface DateTick {
  date: LocalDate;
  dayIndex: number;
  /** The `formatDate` style of its label. */
  dateStyle: 'dayMonth' | 'shortMonthYear';
}

const DAY_STEPS = [1, 2, 3, 4, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 8];
const MIN_DAYS_PER_MONTH = 28;
/** Longer ranges use the first day of a month, and ranges over `MAX_DAYS_WITHOUT_YEAR` name the year. */
const MAX_DAYS_WITH_DAY_STEP = 75;
const MAX_DAYS_WITHOUT_YEAR = 200;

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns evenly spaced ticks among the consecutive `dates`, at least `minDaysBetweenTicks` apart. */
export function listDateTicks(dates: readonly LocalDate[], minDaysBetweenTicks: number): DateTick[] {
  const dateStyle = dates.length > MAX_DAYS_WITHOUT_YEAR ? 'shortMonthYear' : 'dayMonth';
  const ticks = dates.map((date, dayIndex): DateTick => ({ date, dayIndex, dateStyle }));

  const dayStep = DAY_STEPS.find((step) => step >= minDaysBetweenTicks);
  if (dayStep !== undefined && dates.length <= MAX_DAYS_WITH_DAY_STEP) {
    return ticks.filter(({ dayIndex }) => dayIndex % dayStep === 0);
  }
  const monthStep = MONTH_STEPS.find((step) => step * MIN_DAYS_PER_MONTH >= minDaysBetweenTicks) ?? 12;
  return ticks.filter(({ date }) => date.endsWith('-01') && getMonthIndex(date) % monthStep === 0);
}
