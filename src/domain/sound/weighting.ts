export const FREQUENCY_WEIGHTINGS = ['A', 'C', 'Z'] as const;
export type FrequencyWeighting = (typeof FREQUENCY_WEIGHTINGS)[number];

export const TIME_WEIGHTINGS = ['fast', 'slow'] as const;
export type TimeWeighting = (typeof TIME_WEIGHTINGS)[number];

export interface Weighting {
  frequency: FrequencyWeighting;
  time: TimeWeighting;
}

/** IEC 61672-1, Annex E. C has double poles at `low` and `high`; A adds the other two. */
export const POLE_HZ = { low: 20.598997, lowMid: 107.65265, mid: 737.86223, high: 12194.217 };

/** Every frequency weighting is 0 dB here. */
export const REFERENCE_HZ = 1000;

const computeHighPassGain = (frequencyHz: number, poleHz: number): number =>
  1 / (1 + (poleHz / frequencyHz) ** 2);

/** The power gain of the double pole at `POLE_HZ.high`. */
export const computeLowPassGain = (frequencyHz: number): number =>
  1 / (1 + (frequencyHz / POLE_HZ.high) ** 2) ** 2;

const computeCGain = (frequencyHz: number): number =>
  computeHighPassGain(frequencyHz, POLE_HZ.low) ** 2 * computeLowPassGain(frequencyHz);

const computeAGain = (frequencyHz: number): number =>
  computeCGain(frequencyHz) *
  computeHighPassGain(frequencyHz, POLE_HZ.lowMid) *
  computeHighPassGain(frequencyHz, POLE_HZ.mid);

const GAIN_FUNCTIONS = { A: computeAGain, C: computeCGain, Z: () => 1 };

/** The standard's analytic weighting, as a power ratio. */
export const computeWeightingGain = (weighting: FrequencyWeighting, frequencyHz: number): number =>
  GAIN_FUNCTIONS[weighting](frequencyHz) / GAIN_FUNCTIONS[weighting](REFERENCE_HZ);

/** Builds a record with one entry per frequency weighting. */
export const mapWeightings = <Value>(
  getValue: (weighting: FrequencyWeighting) => Value,
): Record<FrequencyWeighting, Value> => ({ A: getValue('A'), C: getValue('C'), Z: getValue('Z') });
