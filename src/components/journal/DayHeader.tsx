import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { countDaysBetween, isSameYear, type LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { SectionHeader } from '../ui/SectionHeader';

/** Leads with the weekday while it identifies the day, and with the date after that. */
export function DayHeader({ date, today }: { date: LocalDate; today: LocalDate }): ReactElement {
  const localization = useLocalization();
  const isRecent = Math.abs(countDaysBetween(date, today)) < daysInWeek;
  const dateText = localization.formatDate(date, isSameYear(date, today) ? 'dayMonth' : 'medium');
  const dayName = formatRelativeDate(localization, date, today, 'weekday');
  // French weekday names are lower case.
  const dayTitle = dayName.charAt(0).toUpperCase() + dayName.slice(1);
  return (
    <SectionHeader
      isListItem
      title={isRecent ? dayTitle : dateText}
      caption={isRecent ? dateText : dayName}
    />
  );
}
