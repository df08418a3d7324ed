export const DISPLAY_INTERVAL_MS = 100;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/**
 * Calls `listener` every DISPLAY_INTERVAL_MS. All listeners share one timer, so React batches
 * their updates into one commit however many sensors a screen reads.
 */
export const subscribeToDisplayTicks = (listener: () => void): (() => void) => {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), DISPLAY_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};
