import { randomLcg, randomNormal } from 'd3-random';

import { createLightDraft } from '@/domain/light/drafts';
import { computeLightLevel } from '@/domain/light/illuminance';
import type { MeasurementDraft } from '@/domain/measurements/measurement';
import { READING_NAME } from '@/domain/reader/suggestion';
import { STANDARD_GRAVITY_MPS2 } from '@/domain/vector';
import { analyzeVibration, type VibrationAnalysis } from '@/domain/vibration/analysis';

const SAMPLE_RATE_HZ = 200;
const DURATION_S = 10;
const NOISE_MPS2 = 0.02;

/** The analysis of a machine with a second harmonic, whose RMS is close to `rmsMps2`. */
export const analyzeSampleMachine = (rmsMps2: number, frequencyHz: number): VibrationAnalysis => {
  const getNoise = randomNormal.source(randomLcg(rmsMps2))(0, NOISE_MPS2);
  const timestampsS = Float64Array.from(
    { length: SAMPLE_RATE_HZ * DURATION_S },
    (_, index) => index / SAMPLE_RATE_HZ,
  );
  const createAxis = (share: number, harmonic: number, offsetMps2: number): Float64Array =>
    timestampsS.map(
      (timeS) =>
        share * rmsMps2 * Math.SQRT2 * Math.sin(2 * Math.PI * harmonic * frequencyHz * timeS) +
        offsetMps2 +
        getNoise(),
    );
  return analyzeVibration({
    timestampsS,
    x: createAxis(0.96, 1, 0),
    y: createAxis(0, 1, 0),
    z: createAxis(0.28, 2, STANDARD_GRAVITY_MPS2),
  });
};

export const createSampleLightDraft = (lux: number): MeasurementDraft =>
  createLightDraft(computeLightLevel({ rawLux: lux, isSaturated: false }, 1), []);

export const createSampleMeterDraft = (energyKwh: number): MeasurementDraft => ({
  tool: 'ocr',
  values: { [READING_NAME]: energyKwh },
  units: { [READING_NAME]: 'kWh' },
});
