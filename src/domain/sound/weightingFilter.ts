import { designWeightingFilters } from './filterDesign';
import { type FrequencyWeighting, mapWeightings } from './weighting';

interface WeightingFilter {
  /** Filters the samples from `startIndex` up to `endIndex` and adds up their squares. */
  accumulate(samples: Float32Array, startIndex: number, endIndex: number): void;
  /** The sum of the squared weighted samples since `clearEnergy`. */
  getEnergy(weighting: FrequencyWeighting): number;
  clearEnergy(): void;
}

/**
 * The A, C and Z filters in one cascade. Z starts as if `dcOffset` had always been the input.
 * A and C start from `firstSample`, because they would measure a step to it as a click.
 */
export const createWeightingFilter = (
  sampleRateHz: number,
  { dcOffset, firstSample } = { dcOffset: 0, firstSample: 0 },
): WeightingFilter => {
  const { highPassSteps, lowPass, powerScales } = designWeightingFilters(sampleRateHz);
  // A high-pass section's state is the low-passed signal that it subtracts from its input.
  let state = { dc: dcOffset, low1: firstSample, low2: 0, delay1: 0, delay2: 0, lowMid: 0, mid: 0 };
  let energies = mapWeightings(() => 0);

  return {
    // One loop over local variables: without a JIT, a pass per section costs twice as much.
    accumulate: (samples, startIndex, endIndex) => {
      const { dc: dcStep, low: lowStep, lowMid: lowMidStep, mid: midStep } = highPassSteps;
      const { b0, b1, b2, a1, a2 } = lowPass;
      let { dc, low1, low2, delay1, delay2, lowMid, mid } = state;
      let { A: aEnergy, C: cEnergy, Z: zEnergy } = energies;

      for (let index = startIndex; index < endIndex; index++) {
        const sample = samples[index];

        const zWeighted = sample - dc;
        dc += dcStep * zWeighted;
        zEnergy += zWeighted * zWeighted;

        const highPassed1 = sample - low1;
        low1 += lowStep * highPassed1;
        const highPassed2 = highPassed1 - low2;
        low2 += lowStep * highPassed2;
        const cWeighted = b0 * highPassed2 + delay1;
        delay1 = b1 * highPassed2 - a1 * cWeighted + delay2;
        delay2 = b2 * highPassed2 - a2 * cWeighted;
        cEnergy += cWeighted * cWeighted;

        const highPassed3 = cWeighted - lowMid;
        lowMid += lowMidStep * highPassed3;
        const aWeighted = highPassed3 - mid;
        mid += midStep * aWeighted;
        aEnergy += aWeighted * aWeighted;
      }

      state = { dc, low1, low2, delay1, delay2, lowMid, mid };
      energies = { A: aEnergy, C: cEnergy, Z: zEnergy };
    },

    getEnergy: (weighting) => energies[weighting] * powerScales[weighting],

    clearEnergy: () => {
      energies = { A: 0, C: 0, Z: 0 };
    },
  };
};
