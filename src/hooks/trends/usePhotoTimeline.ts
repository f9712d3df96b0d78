import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FIRST_PAGE_CURSOR } from '../../data/repositories/observationPageRepository';
import type { PhotoComparison, TimelinePhoto } from '../../domain/trends/photoTimeline';
import {
  loadPhotoComparison,
  loadPhotoPage,
  type PhotoPage,
} from '../../services/trends/photoTimelineService';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';

function flattenPages({ pages }: InfiniteData<PhotoPage>): TimelinePhoto[] {
  return pages.flatMap(({ photos }) => photos);
}

export function usePhotoTimeline(): UseInfiniteQueryResult<TimelinePhoto[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['photoTimeline'],
    queryFn: ({ pageParam }) => loadPhotoPage(services, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ olderCursor }) => olderCursor,
    select: flattenPages,
  });
}

export function usePhotoComparison(attachmentIds: readonly string[]): UseQueryResult<PhotoComparison | null> {
  return useServiceQuery(['photoComparison', attachmentIds], (services) =>
    loadPhotoComparison(services, attachmentIds),
  );
}
