import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import { useServices } from './useServices';

/** `queryKey` must contain each value that `loadData` depends on. Every mutation reloads the query. */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  loadData: (services: Services) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => loadData(services), ...options });
}
