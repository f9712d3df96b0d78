import { QueryClient } from '@tanstack/react-query';

/** The data is local: it changes only through a mutation, needs no network, and a retry gives the same result. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With gcTime 0 an unmounted screen keeps no records, so it never reopens on stale ones.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
