import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import {
  FIRST_PAGE_CURSOR,
  readObservationPage,
  type ObservationCursor,
  type ObservationPage,
} from '../../data/repositories/observationPageRepository';
import { groupByDay, type DayGroupItem } from '../../domain/observations/groupByDay';
import type { ObservationFilter } from '../../domain/observations/observationFilter';
import { useServices } from '../useServices';

export interface ObservationPages {
  query: { data: DayGroupItem[] | undefined; isError: boolean; refetch: () => unknown };
  loadOlder: () => void;
  /** Reports the first item in the viewport, so that the pages around it stay current. */
  setVisibleIndex: (itemIndex: number) => void;
}

interface LoadedPages {
  pages: ObservationPage[];
  items: DayGroupItem[];
  isError: boolean;
  refetchFirstPage: () => unknown;
}

/** Stops at a page that is loading, or after one that no longer reaches the next, as after an import. */
function listContiguousPages(
  results: UseQueryResult<ObservationPage>[],
  cursors: ObservationCursor[],
): ObservationPage[] {
  const pages: ObservationPage[] = [];
  for (const [pageIndex, { data: page }] of results.entries()) {
    if (!page) break;
    pages.push(page);
    if (page.olderCursor?.id !== cursors[pageIndex + 1]?.id) break;
  }
  return pages;
}

/** An observation whose time was edited can be in a stale page and in a current one. */
function toItems(pages: ObservationPage[]): DayGroupItem[] {
  const observations = pages.flatMap((page) => page.observations);
  return groupByDay([...new Map(observations.map((observation) => [observation.id, observation])).values()]);
}

function findPageIndex(pages: ObservationPage[], itemIndex: number): number {
  let itemCount = 0;
  for (const [pageIndex, { observations }] of pages.entries()) {
    itemCount += observations.length;
    if (itemIndex < itemCount) return pageIndex;
  }
  return 0;
}

/**
 * Each page is its own query over a fixed range of keys. A save reloads only the first page, the last and those
 * around the viewport, so it costs the same at any depth. The others reload when they are approached.
 * `filter` must not change: give the caller a key.
 */
export function useObservationPages(filter: ObservationFilter): ObservationPages {
  const { database } = useServices();
  const [cursors, setCursors] = useState([FIRST_PAGE_CURSOR]);
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);

  const combineResults = useCallback(
    (results: UseQueryResult<ObservationPage>[]): LoadedPages => {
      const pages = listContiguousPages(results, cursors);
      const [firstResult] = results;
      return {
        pages,
        items: toItems(pages),
        isError: firstResult?.isError ?? false,
        refetchFirstPage: () => firstResult?.refetch(),
      };
    },
    [cursors],
  );
  const { pages, items, isError, refetchFirstPage } = useQueries({
    queries: cursors.map((cursor, pageIndex) => ({
      queryKey: ['observationPage', filter, cursor],
      queryFn: () =>
        database.runRead((sql) => readObservationPage(sql, filter, cursor, cursors[pageIndex + 1])),
      enabled:
        pageIndex === 0 || pageIndex === cursors.length - 1 || Math.abs(pageIndex - visiblePageIndex) <= 1,
    })),
    combine: combineResults,
  });

  function loadOlder(): void {
    const olderCursor = pages.at(-1)?.olderCursor;
    if (olderCursor) setCursors([...cursors.slice(0, pages.length), olderCursor]);
  }

  return {
    query: { data: pages.length > 0 ? items : undefined, isError, refetch: refetchFirstPage },
    loadOlder,
    setVisibleIndex: (itemIndex) => setVisiblePageIndex(findPageIndex(pages, itemIndex)),
  };
}
