export class TaskCancelledError extends Error {
  override name = 'TaskCancelledError';

  constructor() {
    super('signal was aborted');
  }
}

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new TaskCancelledError();
}
