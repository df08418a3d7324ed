import { useEffect, useEffectEvent, useState } from 'react';

import type { LevelReading } from '@/domain/level/reading';
import { DISPLAY_INTERVAL_MS, subscribeToDisplayTicks } from '@/hooks/displayTicker';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useServices } from '@/hooks/useServices';

interface CaptureOptions {
  /** Time to position the phone; no reading is taken before it has passed. */
  delayMs?: number;
  timeoutMs?: number;
  onCapture: (reading: LevelReading) => void;
  onTimeout?: () => void;
}

export interface SteadyCapture {
  isWaiting: boolean;
  start: () => void;
  cancel: () => void;
}

/** After `start`, passes on the first steady reading and signals it with a haptic pulse. */
export const useSteadyCapture = (
  liveReading: LevelReading | null,
  { delayMs = 0, timeoutMs = Infinity, onCapture, onTimeout }: CaptureOptions,
): SteadyCapture => {
  const { haptics } = useServices().system;
  const isScreenActive = useIsScreenActive();
  const [isWaiting, setIsWaiting] = useState(false);

  // On return the phone is somewhere else.
  if (isWaiting && !isScreenActive) setIsWaiting(false);

  /** Returns true once the wait has ended. */
  const checkReading = useEffectEvent((elapsedMs: number): boolean => {
    if (elapsedMs >= delayMs && liveReading?.stability === 'steady') {
      haptics.playSuccess();
      onCapture(liveReading);
      return true;
    }
    if (elapsedMs < timeoutMs) return false;
    onTimeout?.();
    return true;
  });

  useEffect(() => {
    if (!isWaiting) return undefined;
    let elapsedMs = 0;
    let hasEnded = false;
    return subscribeToDisplayTicks(() => {
      elapsedMs += DISPLAY_INTERVAL_MS;
      hasEnded ||= checkReading(elapsedMs);
      if (hasEnded) setIsWaiting(false);
    });
  }, [isWaiting]);

  return { isWaiting, start: () => setIsWaiting(true), cancel: () => setIsWaiting(false) };
};
