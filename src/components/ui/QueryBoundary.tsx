import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** Draws the error as a small card, for one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Keeps loaded data on screen when a later refetch fails, so that an open form is never replaced. */
export function QueryBoundary<Data>({ query, isCompact, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState isCompact={isCompact} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
