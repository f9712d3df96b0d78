import { countDaysBetween, type LocalDate } from '../domain/time/localDate';
import type { DateStyle } from './createFormatter';
import type { Localization } from './createLocalization';

/** Returns "Today", "Yesterday" or "Tomorrow", and any other `date` in `style`. */
export function formatRelativeDate(
  { text, formatDate }: Localization,
  date: LocalDate,
  today: LocalDate,
  style: DateStyle = 'medium',
): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return text.common.today;
  if (dayOffset === -1) return text.common.yesterday;
  if (dayOffset === 1) return text.common.tomorrow;
  return formatDate(date, style);
}
