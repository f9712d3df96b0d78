import type { ChartBar, ChartMetric, DailyChart } from '../../domain/charts/dailyChart';
import type { Localization } from '../../i18n/createLocalization';
import { joinLabels } from '../ui/joinLabels';

/** Returns "Highest severity per day", or per week. */
export function formatChartTitle({ text }: Localization, metric: ChartMetric, chart: DailyChart): string {
  return text.report.pdf.charts[metric][chart.daysPerBar === 1 ? 'day' : 'week'].title;
}

/** `chart` must have a bar. */
export function formatChartDescription(
  localization: Localization,
  metric: ChartMetric,
  chart: DailyChart,
): string {
  const values = chart.bars.map(({ value }) => value);
  return joinLabels(
    formatChartTitle(localization, metric, chart),
    localization.text.trends.charts.valueRange(Math.min(...values), Math.max(...values)),
  );
}

export function formatBarValue({ text }: Localization, metric: ChartMetric, { value }: ChartBar): string {
  if (metric === 'severity') return text.common.severityValue(value);
  return text.trends.charts.moodValue(value, text.common.moodLabel(value));
}

export function formatBarPeriod({ text, formatDate }: Localization, { range }: ChartBar): string {
  if (range.startDate === range.endDate) return formatDate(range.endDate, 'weekdayDayMonth');
  return text.report.pdf.dateRange(formatDate(range.startDate, 'dayMonth'), formatDate(range.endDate));
}
