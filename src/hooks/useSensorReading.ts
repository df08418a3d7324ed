import { useMemo } from 'react';

import { isCorruptVectorSample, type SensorId, type SensorSamples } from '@/domain/sensors';
import type { SensorRate } from '@/services/sensors';
import { useSensorsStore } from '@/stores/sensors.store';

import {
  type LiveState,
  type SampleProcessor,
  type Subscribe,
  useLiveReading,
} from './useLiveReading';
import { useServices } from './useServices';

export type SensorState<Reading> = LiveState<Reading> | { status: 'notFitted' };

export type SensorStatus = SensorState<unknown>['status'];

const ON_CHANGE_SENSORS: readonly SensorId[] = ['light', 'temperature', 'humidity'];

const NOT_FITTED = { status: 'notFitted' } as const;

const subscribeToNothing = () => (): void => undefined;

interface SensorOptions {
  rate?: SensorRate;
  isEnabled?: boolean;
}

/** `useLiveReading` for a hardware sensor. `createProcessor` must be memoised. */
export const useSensorReading = <Id extends SensorId, Reading>(
  sensorId: Id,
  createProcessor: () => SampleProcessor<SensorSamples[Id], Reading>,
  { rate = 'display', isEnabled = true }: SensorOptions = {},
): SensorState<Reading> => {
  const sensor = useServices().sensors[sensorId];
  const isAvailable = useSensorsStore(({ availability }) => availability[sensorId]?.isAvailable);

  const subscribe = useMemo((): Subscribe<SensorSamples[Id]> | null => {
    if (!isEnabled || isAvailable === false) return null;
    // A probe that never answers ends as "not responding".
    if (isAvailable === undefined) return subscribeToNothing;
    return (listener) =>
      sensor.subscribe(rate, (sample) => {
        // Counted as a response, a corrupt sample would keep the last reading on screen as live.
        if (!isCorruptVectorSample(sample)) listener(sample);
      });
  }, [sensor, rate, isEnabled, isAvailable]);

  const state = useLiveReading(subscribe, createProcessor, ON_CHANGE_SENSORS.includes(sensorId));
  return isAvailable === false ? NOT_FITTED : state;
};

/** The reading of a live state, else null. */
export const getLiveReading = <Reading>(state: SensorState<Reading>): Reading | null =>
  state.status === 'live' ? state.reading : null;
