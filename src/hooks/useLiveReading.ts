import { useEffect, useState } from 'react';

import { DISPLAY_INTERVAL_MS, subscribeToDisplayTicks } from './displayTicker';
import { useIsScreenActive } from './useIsScreenActive';

const RESPONSE_TIMEOUT_MS = 3000;

/** Reduces samples to a reading outside React state. */
export interface SampleProcessor<Sample, Reading> {
  append(sample: Sample): void;
  /** Called once per display tick. Null until there are enough samples. */
  read(): Reading | null;
}

export type LiveState<Reading> =
  | { status: 'paused' }
  | { status: 'waiting' }
  | { status: 'notResponding' }
  | { status: 'live'; reading: Reading };

export type Subscribe<Sample> = (listener: (sample: Sample) => void) => () => void;

const PAUSED = { status: 'paused' } as const;
const WAITING = { status: 'waiting' } as const;
const NOT_RESPONDING = { status: 'notResponding' } as const;

/**
 * The lifecycle of every live source: subscribed only while the screen is active, read once per
 * display tick, and "not responding" after RESPONSE_TIMEOUT_MS without a sample.
 *
 * @param subscribe Memoised; null pauses the source.
 * @param createProcessor Memoised; called for each subscription. A new function resubscribes.
 * @param reportsOnChange The source is silent while its value is constant, so the timeout
 *   covers the first sample only.
 */
export const useLiveReading = <Sample, Reading>(
  subscribe: Subscribe<Sample> | null,
  createProcessor: () => SampleProcessor<Sample, Reading>,
  reportsOnChange = false,
): LiveState<Reading> => {
  const isScreenActive = useIsScreenActive();
  const [state, setState] = useState<LiveState<Reading>>(WAITING);

  useEffect(() => {
    if (subscribe === null || !isScreenActive) return undefined;

    const processor = createProcessor();
    let hasSample = false;
    // Counted in ticks: a clock change or a blocked JS thread must not look like a silent sensor.
    let silentMs = 0;

    const unsubscribeFromSource = subscribe((sample) => {
      hasSample = true;
      silentMs = 0;
      processor.append(sample);
    });

    const unsubscribeFromTicks = subscribeToDisplayTicks(() => {
      silentMs += DISPLAY_INTERVAL_MS;
      if (silentMs >= RESPONSE_TIMEOUT_MS && !(reportsOnChange && hasSample)) {
        setState(NOT_RESPONDING);
        return;
      }
      const reading = hasSample ? processor.read() : null;
      setState(reading === null ? WAITING : { status: 'live', reading });
    });

    return () => {
      unsubscribeFromSource();
      unsubscribeFromTicks();
      setState(WAITING);
    };
  }, [subscribe, createProcessor, reportsOnChange, isScreenActive]);

  return subscribe === null || !isScreenActive ? PAUSED : state;
};
