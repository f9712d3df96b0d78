import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Summary } from '../../domain/summary/summary';
import type { DateRange } from '../../domain/time/localDate';
import { loadSummary } from '../../services/summary/loadSummary';
import { useServiceQuery } from '../useServiceQuery';

/** Keeps the previous summary while another range loads, so label the data with its own `range`. */
export function useSummary(range: DateRange): UseQueryResult<Summary> {
  return useServiceQuery(['summary', range], (services) => loadSummary(services, range), {
    placeholderData: keepPreviousData,
  });
}
