import { randomLcg, randomNormal } from 'd3-random';

import type { VectorSample } from '@/domain/sensors';
import type { Sensor } from '@/services/sensors';

import { defineControls } from '../simulator/controls';
import { deviceControls } from '../simulator/deviceControls';
import { parseReplayCsv } from './accelerometerReplay';
import { getSimulatedGravity } from './pose';
import type { SampleSource } from './sensor';
import { createFakeSensor, listSampleTimes } from './sensor';

const DISPLAY_RATE_HZ = 50;
const IPHONE_MAX_RATE_HZ = 100;
const RANDOM_SEED = 1;
const IMPACT = { startS: 1, amplitudeMps2: 20, frequencyHz: 35, decayS: 0.05 };

const vibrationControls = defineControls('Vibration', {
  vibrationSource: { label: 'Source', initial: 'signal', options: ['signal', 'replay'] },
  vibrationHz: { label: 'Frequency (Hz)', initial: 24.7 },
  vibrationAmplitude: { label: 'Amplitude on x (m/s²)', initial: 1 },
  vibrationHarmonics: { label: 'Harmonics (share of amplitude)', initial: 0.3 },
  vibrationNoise: { label: 'Noise per axis (m/s² RMS)', initial: 0.05 },
  vibrationRateHz: { label: 'Sample rate (Hz)', initial: 200 },
  vibrationDropouts: { label: 'Dropped samples (%)', initial: 0 },
  vibrationClipping: { label: 'Clip at (m/s², 0 for none)', initial: 0 },
  vibrationImpact: { label: 'Impact after 1 s', initial: false },
});

let replaySamples: VectorSample[] = [];

/** Replays the recording from the start of every later 'fastest' subscription. */
export const loadAccelerometerReplay = (csvText: string): void => {
  replaySamples = parseReplayCsv(csvText);
  vibrationControls.setState({ vibrationSource: 'replay' });
};

const createReplaySource = (samples: VectorSample[]): SampleSource<VectorSample> => {
  let nextIndex = 0;
  return (_startS, endS) => {
    const firstIndex = nextIndex;
    while (nextIndex < samples.length) {
      if (samples[nextIndex].timestampS - samples[0].timestampS > endS) break;
      nextIndex++;
    }
    return samples.slice(firstIndex, nextIndex);
  };
};

const getSine = (frequencyHz: number, timeS: number): number =>
  Math.sin(2 * Math.PI * frequencyHz * timeS);

const getImpactMps2 = (timeS: number): number => {
  const elapsedS = timeS - IMPACT.startS;
  if (elapsedS < 0) return 0;
  const envelope = IMPACT.amplitudeMps2 * Math.exp(-elapsedS / IMPACT.decayS);
  return envelope * getSine(IMPACT.frequencyHz, elapsedS);
};

const createSignalSource = (): SampleSource<VectorSample> => {
  const getUniform = randomLcg(RANDOM_SEED);
  const getNormal = randomNormal.source(getUniform)();

  return (startS, endS) => {
    const controls = vibrationControls.getState();
    const { vibrationHz, vibrationAmplitude, vibrationHarmonics } = controls;
    const maxRateHz =
      deviceControls.getState().profile === 'iphone' ? IPHONE_MAX_RATE_HZ : Infinity;
    const rangeMps2 = controls.vibrationClipping || Infinity;
    const measureAxis = (valueMps2: number): number =>
      Math.max(-rangeMps2, Math.min(rangeMps2, valueMps2 + controls.vibrationNoise * getNormal()));

    return listSampleTimes(startS, endS, Math.min(controls.vibrationRateHz, maxRateHz))
      .filter(() => 100 * getUniform() >= controls.vibrationDropouts)
      .map((timeS) => {
        const gravity = getSimulatedGravity(timeS);
        const harmonics = getSine(2 * vibrationHz, timeS) + 0.4 * getSine(3 * vibrationHz, timeS);
        const waveform = getSine(vibrationHz, timeS) + vibrationHarmonics * harmonics;
        return {
          timestampS: timeS,
          x: measureAxis(gravity.x + vibrationAmplitude * waveform),
          y: measureAxis(gravity.y),
          z: measureAxis(gravity.z + (controls.vibrationImpact ? getImpactMps2(timeS) : 0)),
        };
      });
  };
};

const readGravitySamples: SampleSource<VectorSample> = (startS, endS) =>
  listSampleTimes(startS, endS, DISPLAY_RATE_HZ).map((timeS) => ({
    timestampS: timeS,
    ...getSimulatedGravity(timeS),
  }));

/** Only a 'fastest' subscription vibrates, so the level reads the pose alone. */
export const createFakeAccelerometer = (): Sensor<VectorSample> =>
  createFakeSensor('accelerometer', (rate) => {
    if (rate === 'display') return readGravitySamples;
    return vibrationControls.getState().vibrationSource === 'replay'
      ? createReplaySource(replaySamples)
      : createSignalSource();
  });
