/** The longest time that a task keeps the JavaScript thread from handling a tap or a render. */
const YIELD_INTERVAL_MS = 100;

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Records that `count` more units are done. Rejects once the task's signal is aborted. */
type AdvanceProgress = (count: number) => Promise<void>;

export const trackProgress = (
  totalCount: number,
  { signal, onProgress }: TaskOptions,
): AdvanceProgress => {
  let doneCount = 0;
  let yieldedAtMs = performance.now();

  return async (count) => {
    doneCount += count;
    onProgress?.(doneCount < totalCount ? doneCount / totalCount : 1);
    // File calls are synchronous underneath, so awaiting them never returns to the event loop.
    if (performance.now() - yieldedAtMs > YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      yieldedAtMs = performance.now();
    }
    if (signal?.aborted) throw new Error(`Task aborted at ${doneCount} of ${totalCount}`);
  };
};
