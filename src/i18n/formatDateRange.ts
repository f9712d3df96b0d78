import type { DateRange } from '../domain/time/localDate';
import type { Localization } from './createLocalization';

export function formatDateRange(
  { text, formatDate }: Localization,
  { startDate, endDate }: DateRange,
): string {
  return text.report.pdf.dateRange(formatDate(startDate), formatDate(endDate));
}
