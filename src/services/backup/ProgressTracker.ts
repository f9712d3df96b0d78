import { throwIfCancelled } from '../cancellation';

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a number from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const YIELD_INTERVAL_MS = 100;

/** Lets a long task report progress, be cancelled, and leave the JavaScript thread to the UI in between. */
export class ProgressTracker {
  private completedWork = 0;
  private lastYieldMs = performance.now();

  constructor(
    private readonly totalWork: number,
    private readonly options: TaskOptions,
  ) {}

  /** Rejects with `TaskCancelledError` once the signal is aborted. */
  async addWork(amount: number): Promise<void> {
    this.completedWork += amount;
    if (performance.now() - this.lastYieldMs >= YIELD_INTERVAL_MS) {
      this.options.onProgress?.(Math.min(1, this.completedWork / Math.max(1, this.totalWork)));
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.lastYieldMs = performance.now();
    }
    throwIfCancelled(this.options.signal);
  }
}
