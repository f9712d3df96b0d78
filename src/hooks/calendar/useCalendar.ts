import type { UseQueryResult } from '@tanstack/react-query';
import { getMonthRange } from '../../domain/calendar/calendarMonth';
import type { MarksByDate } from '../../domain/calendar/dayMarks';
import type { LocalDate } from '../../domain/time/localDate';
import { loadDayItems, loadDayMarks, type DayItems } from '../../services/calendar/calendarService';
import { useTimeZoneOffset } from '../useCurrentTime';
import { useServiceQuery } from '../useServiceQuery';

/** The grid hides the days of other months, so the month is exactly what is visible. */
export function useMonthMarks(monthStart: LocalDate): UseQueryResult<MarksByDate> {
  return useServiceQuery(['monthMarks', monthStart, useTimeZoneOffset()], (services) =>
    loadDayMarks(services, getMonthRange(monthStart)),
  );
}

export function useDayItems(date: LocalDate): UseQueryResult<DayItems> {
  return useServiceQuery(['dayItems', date, useTimeZoneOffset()], (services) => loadDayItems(services, date));
}
