import { keepPreviousData, useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import {
  FIRST_PAGE_CURSOR,
  OBSERVATION_PAGE_SIZE,
  readObservationPage,
  type ObservationPage,
} from '../../data/repositories/observationPageRepository';
import { groupByDay, type DayGroupItem } from '../../domain/observations/groupByDay';
import type { ObservationFilter } from '../../domain/observations/observationFilter';
import { useServices } from '../useServices';

/** Pages further from the viewport are dropped, so a reload after a save costs the same at any depth. */
export const MAX_LOADED_PAGE_COUNT = 8;

export interface ObservationPages {
  query: { data: DayGroupItem[] | undefined; isError: boolean; refetch: () => unknown };
  /** False once the newest page has been dropped. */
  hasNewest: boolean;
  /** True when the next page load may add or drop items above the viewport. */
  canDropPage: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
  /** Drops the loaded pages and starts again from the newest. */
  restartPages: () => void;
}

function toItems({ pages }: InfiniteData<ObservationPage>): DayGroupItem[] {
  const observationsById = new Map(
    pages.flatMap(({ observations }) =>
      observations.map((observation) => [observation.id, observation] as const),
    ),
  );
  return groupByDay([...observationsById.values()]);
}

export function useObservationPages(filter: ObservationFilter): ObservationPages {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['observationPages', filter];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => database.runRead((sql) => readObservationPage(sql, filter, pageParam)),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ olderCursor }) => olderCursor,
    getPreviousPageParam: ({ newerCursor }) => newerCursor,
    maxPages: MAX_LOADED_PAGE_COUNT,
    placeholderData: keepPreviousData,
    select: toItems,
  });

  // By default a page load would cancel the reload that follows a save.
  const options = { cancelRefetch: false };
  return {
    query: { data: query.data, isError: query.isError, refetch: query.refetch },
    hasNewest: !query.hasPreviousPage,
    canDropPage:
      query.hasPreviousPage ||
      (query.data?.length ?? 0) > (MAX_LOADED_PAGE_COUNT - 1) * OBSERVATION_PAGE_SIZE,
    loadOlder: () => void (query.hasNextPage && query.fetchNextPage(options)),
    loadNewer: () => void (query.hasPreviousPage && query.fetchPreviousPage(options)),
    restartPages: () => void queryClient.resetQueries({ queryKey }),
  };
}
