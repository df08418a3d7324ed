import { randomLcg, randomNormal } from 'd3-random';

import type { ScalarSample } from '@/domain/sensors';

import { defineControls } from '../simulator/controls';
import { deviceControls } from '../simulator/deviceControls';
import { createFakeSensor, listSampleTimes, type SampleSource } from './sensor';

const ON_CHANGE_RATE_HZ = 10;
const ANDROID_BAROMETER_RATE_HZ = 25;
const IPHONE_BAROMETER_RATE_HZ = 1;

/** A sensor clock counts from an arbitrary origin, such as the last boot. */
const CLOCK_ORIGIN_S = 86_400;

const lightControls = defineControls('Light', {
  lux: { label: 'Illuminance (lx)', initial: 480 },
  luxVariationPercent: { label: 'Slow variation (%)', initial: 0 },
  luxRateHz: { label: 'Highest event rate (Hz)', initial: ON_CHANGE_RATE_HZ },
});

const environmentControls = defineControls('Environment', {
  pressureHpa: { label: 'Pressure (hPa)', initial: 1008.4 },
  pressureNoiseHpa: { label: 'Pressure noise (hPa RMS)', initial: 0 },
  temperatureC: { label: 'Temperature (°C)', initial: 21.5 },
  humidityPercent: { label: 'Relative humidity (%)', initial: 46 },
});

/** Reports once on subscription and afterwards only a changed value, as Android does. */
const createOnChangeSource = (
  readValue: (timeS: number) => number,
  getRateHz = () => ON_CHANGE_RATE_HZ,
): SampleSource<ScalarSample> => {
  let previousValue: number | null = null;
  return (startS, endS) =>
    listSampleTimes(startS, endS, getRateHz()).flatMap((timeS) => {
      const value = readValue(timeS);
      if (Object.is(value, previousValue)) return [];
      previousValue = value;
      return [{ timestampS: CLOCK_ORIGIN_S + timeS, value }];
    });
};

const readLux = (timeS: number): number => {
  const { lux, luxVariationPercent } = lightControls.getState();
  const variation = 0.7 * Math.sin(timeS * 0.45) + 0.3 * Math.sin(timeS * 1.3);
  return lux * (1 + (luxVariationPercent / 100) * variation);
};

export const fakeLightSensor = createFakeSensor('light', () =>
  createOnChangeSource(readLux, () => lightControls.getState().luxRateHz),
);

export const fakeTemperatureSensor = createFakeSensor('temperature', () =>
  createOnChangeSource(() => environmentControls.getState().temperatureC),
);

export const fakeHumiditySensor = createFakeSensor('humidity', () =>
  createOnChangeSource(() => environmentControls.getState().humidityPercent),
);

export const fakeBarometer = createFakeSensor<ScalarSample>('barometer', () => {
  const generateNoise = randomNormal.source(randomLcg(1))();
  return (startS, endS) => {
    const { pressureHpa, pressureNoiseHpa } = environmentControls.getState();
    const isIphone = deviceControls.getState().profile === 'iphone';
    const rateHz = isIphone ? IPHONE_BAROMETER_RATE_HZ : ANDROID_BAROMETER_RATE_HZ;
    return listSampleTimes(startS, endS, rateHz).map((timeS) => ({
      timestampS: CLOCK_ORIGIN_S + timeS,
      value: pressureHpa + pressureNoiseHpa * generateNoise(),
    }));
  };
});
