import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../services/backup/ProgressTracker';
import { TaskCancelledError } from '../../services/cancellation';
import type { Services } from '../../services/Services';
import { useServiceMutation } from '../useServiceMutation';

export interface CancellableTask<Output, Input> {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  output: Output | undefined;
  /** Null after a cancellation. */
  error: Error | null;
  /** Does nothing while the task runs. */
  startTask: (input: Input) => void;
  cancelTask: () => void;
  resetTask: () => void;
}

/** Runs a long workflow with progress. Unmounting cancels it. */
export function useCancellableTask<Output, Input = void>(
  runWorkflow: (services: Services, options: TaskOptions, input: Input) => Promise<Output>,
): CancellableTask<Output, Input> {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const mutation = useServiceMutation((services, { input, signal }: { input: Input; signal: AbortSignal }) =>
    runWorkflow(services, { signal, onProgress: setProgress }, input).finally(() => {
      controllerRef.current = null;
    }),
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: mutation.isPending,
    progress,
    output: mutation.data,
    error: mutation.error instanceof TaskCancelledError ? null : mutation.error,
    startTask(input) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(0);
      mutation.mutate({ input, signal: controllerRef.current.signal });
    },
    cancelTask: () => controllerRef.current?.abort(),
    resetTask: mutation.reset,
  };
}
