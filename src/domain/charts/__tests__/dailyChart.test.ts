import { buildTreatment } from '../../../../test/builders';
import type { MedicineChange } from '../../summary/medicineChanges';
import type { DaySummary } from '../../summary/summary';
import { shiftDate } from '../../time/localDate';
import { calculateDailyChart, type DailyChart, type DailyChartInput } from '../dailyChart';

const START_DATE = '2026-01-05';
const FONT_SIZE = 11;
const WIDTH = 280;

function buildDays(values: (number | null)[]): DaySummary[] {
  return values.map((value, dayIndex) => ({
    date: shiftDate(START_DATE, dayIndex),
    entryCount: value === null ? 0 : 1,
    highestSeverity: value,
    lowestMood: value,
  }));
}

function buildChange(dayIndex: number): MedicineChange {
  return { type: 'started', date: shiftDate(START_DATE, dayIndex), treatment: buildTreatment() };
}

function calculateChart(values: (number | null)[], overrides: Partial<DailyChartInput> = {}): DailyChart {
  return calculateDailyChart({
    days: buildDays(values),
    metric: 'severity',
    medicineChanges: [],
    width: WIDTH,
    height: 140,
    fontSize: FONT_SIZE,
    ...overrides,
  });
}

function listGaps(positions: { x: number }[]): number[] {
  return positions.slice(1).map(({ x }, index) => x - (positions[index]?.x ?? 0));
}

describe('calculateDailyChart', () => {
  it('has no bar for an unknown day', () => {
    expect(calculateChart([3, null, 8]).bars.map(({ value }) => value)).toEqual([3, 8]);
  });

  it('gives severity 0 a visible bar', () => {
    expect(calculateChart([0]).bars[0]?.height).toBeGreaterThan(1);
  });

  it.each([
    ['severity', 10],
    ['mood', 5],
  ] as const)('fills the plot height with %s %i', (metric, value) => {
    const { bars, plot } = calculateChart([value], { metric });

    expect(bars[0]?.height).toBeCloseTo(plot.height);
  });

  it.each([
    ['severity', 4],
    ['mood', 2],
  ] as const)('shows the worst %s of each week when days are too narrow', (metric, expectedValue) => {
    const values = [...Array<null>(358).fill(null), 3, 3, 4, null, 2, 3, 3];

    const { daysPerBar, bars } = calculateChart(values, { metric });

    expect({ daysPerBar, bars }).toMatchObject({ daysPerBar: 7, bars: [{ value: expectedValue }] });
  });

  it('puts changes on adjacent days under one marker', () => {
    const medicineChanges = [buildChange(10), buildChange(11), buildChange(60)];

    const { markers } = calculateChart(Array<number>(90).fill(5), { medicineChanges });

    expect(markers.map(({ changes }) => changes.length)).toEqual([2, 1]);
  });

  describe.each([14, 30, 60, 90, 180, 365, 731])('over %i days', (dayCount) => {
    const values = Array<number>(dayCount).fill(5);

    it('keeps every bar inside the plot', () => {
      const { bars, plot } = calculateChart(values);

      expect(bars.filter(({ x, width }) => x < plot.x || x + width > WIDTH)).toEqual([]);
    });

    it('has at least two date labels', () => {
      expect(calculateChart(values).dateTicks.length).toBeGreaterThanOrEqual(2);
    });

    it('keeps date labels a label width apart', () => {
      const gaps = listGaps(calculateChart(values).dateTicks);

      expect(Math.min(...gaps)).toBeGreaterThan(FONT_SIZE * 5);
    });

    it('keeps markers apart with a change on every day', () => {
      const medicineChanges = values.map((_, dayIndex) => buildChange(dayIndex));

      const { markers } = calculateChart(values, { medicineChanges });

      expect(Math.min(...listGaps(markers))).toBeGreaterThan(2 * (markers[0]?.radius ?? Infinity));
    });
  });
});
