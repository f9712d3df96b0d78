import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Services } from '../services/Services';
import { useServices } from './useServices';

/**
 * Runs a workflow that changes records, then reloads every mounted query. Each query reads a bounded,
 * indexed slice, so this is cheap, and no screen can be left stale by a missing key.
 */
export function useServiceMutation<Output, Input = void>(
  runWorkflow: (services: Services, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runWorkflow(services, input),
    onSettled: () => {
      // A first load that is still running would otherwise keep its result from before the write.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    },
  });
}
