import { keepPreviousData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Result } from '../../domain/results/result';
import { getSeriesKey, type ResultOrder, type ResultSeries } from '../../domain/results/resultSeries';
import {
  deleteResult,
  listSeriesResults,
  loadResultEditorData,
  loadResultList,
  type ResultEditorData,
  type ResultList,
} from '../../services/results/resultService';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';

/** The list stays on screen while another order or a higher `limit` loads. */
export function useResultList(order: ResultOrder, limit: number): UseQueryResult<ResultList> {
  return useServiceQuery(['resultList', order, limit], (services) => loadResultList(services, order, limit), {
    placeholderData: keepPreviousData,
  });
}

export function useSeriesResults(series: ResultSeries): UseQueryResult<Result[]> {
  return useServiceQuery(
    ['seriesResults', getSeriesKey(series)],
    (services) => listSeriesResults(services, series),
    { placeholderData: keepPreviousData },
  );
}

export function useResultEditorData(resultId: string | undefined): UseQueryResult<ResultEditorData> {
  return useServiceQuery(['resultEditor', resultId], (services) => loadResultEditorData(services, resultId));
}

export function useDeleteResult(): UseMutationResult<void, Error, string> {
  return useServiceMutation(deleteResult);
}
