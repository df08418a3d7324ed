import type { SensorId } from '@/domain/sensors';
import { SENSOR_IDS } from '@/domain/sensors';
import type { Sensor, SensorRate } from '@/services/sensors';

import { deviceControls } from '../simulator/deviceControls';

const DELIVERY_INTERVAL_MS = 20;

const PROFILE_SENSORS: Record<string, readonly SensorId[]> = {
  android: SENSOR_IDS,
  androidFew: ['accelerometer'],
  iphone: ['accelerometer', 'magnetometer', 'barometer'],
};

/** Returns the samples due in the interval (startS, endS], in seconds since subscribing. */
export type SampleSource<Sample> = (startS: number, endS: number) => Sample[];

/** The times in (startS, endS] of a clock that ticks at `rateHz`. */
export const listSampleTimes = (startS: number, endS: number, rateHz: number): number[] => {
  const firstIndex = Math.floor(startS * rateHz) + 1;
  const count = Math.floor(endS * rateHz) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) / rateHz);
};

/** A sensor that follows the Device controls. `createSource` runs once per subscription. */
export const createFakeSensor = <Sample>(
  sensorId: SensorId,
  createSource: (rate: SensorRate) => SampleSource<Sample>,
): Sensor<Sample> => ({
  isAvailable: () =>
    new Promise((resolve) => {
      const { profile, missingSensor, probeHangs } = deviceControls.getState();
      if (probeHangs) return;
      resolve(PROFILE_SENSORS[profile].includes(sensorId) && missingSensor !== sensorId);
    }),

  subscribe: (rate, listener) => {
    const readSamples = createSource(rate);
    const subscribedAtMs = performance.now();
    let deliveredUntilS = 0;
    let isSubscribed = true;

    const timer = setInterval(() => {
      const startS = deliveredUntilS;
      deliveredUntilS = (performance.now() - subscribedAtMs) / 1000;
      const { stall } = deviceControls.getState();
      if (stall === 'all' || stall === sensorId) return;
      for (const sample of readSamples(startS, deliveredUntilS)) {
        if (isSubscribed) listener(sample);
      }
    }, DELIVERY_INTERVAL_MS);

    return () => {
      isSubscribed = false;
      clearInterval(timer);
    };
  },
});
