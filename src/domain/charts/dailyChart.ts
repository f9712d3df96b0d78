import { MAX_SEVERITY } from '../observations/severity';
import type { MedicineChange } from '../summary/medicineChanges';
import { selectKnownValue, type DaySummary } from '../summary/summary';
import type { DateRange } from '../time/localDate';
import { listDateTicks, type DateTick } from './dateTicks';

const METRICS = {
  severity: { field: 'highestSeverity', select: Math.max, maxValue: MAX_SEVERITY, tickValues: [0, 5, 10] },
  mood: { field: 'lowestMood', select: Math.min, maxValue: 5, tickValues: [1, 3, 5] },
} as const;

export type ChartMetric = keyof typeof METRICS;

const MIN_DAY_WIDTH = 1.25;
const MAX_BAR_WIDTH = 16;
const BAR_WIDTH_RATIO = 0.72;
/** A severity of 0 is an entered value, so it has a bar that a gap lacks. */
const MIN_BAR_HEIGHT = 2;

export interface DailyChartInput {
  days: readonly DaySummary[];
  metric: ChartMetric;
  /** Oldest first. */
  medicineChanges: readonly MedicineChange[];
  width: number;
  height: number;
  /** The size of the axis labels, from which the margins and the label spacing derive. */
  fontSize: number;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartBar extends Rectangle {
  range: DateRange;
  value: number;
}

/** A numbered badge above the plot. Changes too close for badges of their own share one. */
export interface ChartMarker {
  /** Starts at 1. A legend lists the `changes` under this number. */
  number: number;
  x: number;
  y: number;
  radius: number;
  /** The position of the vertical line for each day with a change. */
  lineXs: number[];
  changes: MedicineChange[];
}

/** The origin is the top left corner, as in SVG. */
export interface DailyChart {
  plot: Rectangle;
  /** 7 when a day would be too narrow to see: a bar then has its week's highest severity or lowest mood. */
  daysPerBar: 1 | 7;
  /** A period without a value has no bar. */
  bars: ChartBar[];
  /** `y` is the grid line; the label's end and baseline are at `labelX` and `labelY`. */
  valueTicks: { value: number; y: number; labelX: number; labelY: number }[];
  /** The label is centred on `x`, with its baseline at `labelY`. */
  dateTicks: (DateTick & { x: number; labelY: number })[];
  markers: ChartMarker[];
}

function getMarkerRadius(fontSize: number): number {
  return fontSize * 0.8;
}

function getPlot({ width, height, fontSize, medicineChanges }: DailyChartInput): Rectangle {
  const x = fontSize * 2;
  const y = medicineChanges.length > 0 ? getMarkerRadius(fontSize) * 2 + fontSize / 2 : fontSize * 0.6;
  return { x, y, width: Math.max(0, width - x), height: Math.max(0, height - y - fontSize * 1.8) };
}

function getDayX(plot: Rectangle, dayIndex: number, dayCount: number): number {
  return plot.x + (plot.width * dayIndex) / dayCount;
}

function listBars({ days, metric }: DailyChartInput, plot: Rectangle, daysPerBar: number): ChartBar[] {
  const { field, select, maxValue } = METRICS[metric];
  const bars: ChartBar[] = [];
  // Periods are counted back from the last day, so only the oldest can be incomplete.
  for (let endIndex = days.length; endIndex > 0; endIndex -= daysPerBar) {
    const startIndex = Math.max(0, endIndex - daysPerBar);
    const period = days.slice(startIndex, endIndex);
    const [firstDay, lastDay] = [period[0], period.at(-1)];
    const values = period.map((day) => day[field]);
    const value = selectKnownValue(select, values);
    if (value === null || !firstDay || !lastDay) continue;

    const width = Math.min(MAX_BAR_WIDTH, (plot.width / days.length) * period.length * BAR_WIDTH_RATIO);
    const height = Math.max(MIN_BAR_HEIGHT, (plot.height * value) / maxValue);
    const x = getDayX(plot, (startIndex + endIndex) / 2, days.length) - width / 2;
    const range = { startDate: firstDay.date, endDate: lastDay.date };
    bars.unshift({ range, value, x, y: plot.y + plot.height - height, width, height });
  }
  return bars;
}

function listMarkers(input: DailyChartInput, plot: Rectangle): ChartMarker[] {
  const { days, medicineChanges, width, fontSize } = input;
  const radius = getMarkerRadius(fontSize);
  const markers: ChartMarker[] = [];
  for (const change of medicineChanges) {
    const dayIndex = days.findIndex(({ date }) => date === change.date);
    if (dayIndex === -1) continue;
    const lineX = getDayX(plot, dayIndex, days.length);
    const x = Math.min(lineX, width - radius - 1);

    let marker = markers.at(-1);
    if (!marker || x - marker.x > radius * 2) {
      marker = { number: markers.length + 1, x, y: radius + 1, radius, lineXs: [], changes: [] };
      markers.push(marker);
    }
    marker.changes.push(change);
    if (!marker.lineXs.includes(lineX)) marker.lineXs.push(lineX);
  }
  return markers;
}

function positionDateTicks(input: DailyChartInput, plot: Rectangle): DailyChart['dateTicks'] {
  const { days, width, height, fontSize } = input;
  const labelWidth = fontSize * 5;
  const dates = days.map(({ date }) => date);
  return listDateTicks(dates, (labelWidth * 1.1 * days.length) / plot.width)
    .map((tick) => ({
      ...tick,
      x: getDayX(plot, tick.dayIndex + 0.5, days.length),
      labelY: height - fontSize * 0.4,
    }))
    .filter(({ x }) => x >= labelWidth * 0.4 && x <= width - labelWidth / 2);
}

/** The geometry of the severity and mood charts, for the screen and for the PDF. */
export function calculateDailyChart(input: DailyChartInput): DailyChart {
  const { days, metric, fontSize } = input;
  const { tickValues, maxValue } = METRICS[metric];
  const plot = getPlot(input);
  const daysPerBar = plot.width / days.length >= MIN_DAY_WIDTH ? 1 : 7;
  return {
    plot,
    daysPerBar,
    bars: listBars(input, plot, daysPerBar),
    valueTicks: tickValues.map((value) => {
      const y = plot.y + plot.height * (1 - value / maxValue);
      return { value, y, labelX: plot.x - fontSize / 2, labelY: y + fontSize * 0.35 };
    }),
    dateTicks: positionDateTicks(input, plot),
    markers: listMarkers(input, plot),
  };
}
