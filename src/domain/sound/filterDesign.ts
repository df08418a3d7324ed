import { computeLowPassGain, type FrequencyWeighting, POLE_HZ, REFERENCE_HZ } from './weighting';

/** Removes DC from the Z level, and attenuates 20 Hz by 0.04 dB. */
const DC_POLE_HZ = 2;

/** Where, besides DC, the low-pass section equals the analog one, as fractions of the rate. */
const FIT_FREQUENCY_RATIOS = [0.22, 0.38];

interface Biquad {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

interface FilterDesign {
  /** 1 − pole, for each first-order high-pass section (1 − z⁻¹) / (1 − pole·z⁻¹). */
  highPassSteps: { dc: number; low: number; lowMid: number; mid: number };
  lowPass: Biquad;
  /** Multiplying a filter's output power by this makes it 0 dB at 1 kHz. */
  powerScales: Record<FrequencyWeighting, number>;
}

const matchPole = (poleHz: number, sampleRateHz: number): number =>
  Math.exp((-2 * Math.PI * poleHz) / sampleRateHz);

/** φ = sin²(ω/2), in which the power response of every section is a polynomial. */
const computePhi = (frequencyRatio: number): number => Math.sin(Math.PI * frequencyRatio) ** 2;

/** |1 − pole·z⁻¹|² */
const computePolePower = (pole: number, phi: number): number => (1 - pole) ** 2 + 4 * pole * phi;

/**
 * The bilinear transform would put zeros at the Nyquist frequency and read 6–8 dB low at 16 kHz.
 * This section has matched poles, and zeros fitted to the analog response at three frequencies.
 */
const designLowPass = (sampleRateHz: number): Biquad => {
  const pole = matchPole(POLE_HZ.high, sampleRateHz);
  const computeTargetPower = (frequencyRatio: number): number =>
    computeLowPassGain(frequencyRatio * sampleRateHz) *
    computePolePower(pole, computePhi(frequencyRatio)) ** 2;

  // The numerator's power is constant + linear·φ + quadratic·φ², through the three targets.
  const constant = computeTargetPower(0);
  const [firstPhi, secondPhi] = FIT_FREQUENCY_RATIOS.map(computePhi);
  const [firstSlope, secondSlope] = FIT_FREQUENCY_RATIOS.map(
    (ratio) => (computeTargetPower(ratio) - constant) / computePhi(ratio),
  );
  const quadratic = (secondSlope - firstSlope) / (secondPhi - firstPhi);
  const linear = firstSlope - quadratic * firstPhi;

  // DC gives b0 + b1 + b2, Nyquist gives b0 − b1 + b2, and quadratic = 16·b0·b2.
  const dcGain = Math.sqrt(constant);
  const nyquistGain = Math.sqrt(constant + linear + quadratic);
  const outerSum = (dcGain + nyquistGain) / 2;
  const b0 = (outerSum + Math.sqrt(outerSum ** 2 - quadratic / 4)) / 2;
  return { b0, b1: (dcGain - nyquistGain) / 2, b2: outerSum - b0, a1: -2 * pole, a2: pole ** 2 };
};

const computeBiquadGain = ({ b0, b1, b2, a1, a2 }: Biquad, phi: number): number => {
  const computePower = (first: number, second: number, third: number): number =>
    (first + second + third) ** 2 -
    4 * (first * second + 4 * first * third + second * third) * phi +
    16 * first * third * phi ** 2;
  return computePower(b0, b1, b2) / computePower(1, a1, a2);
};

export const designWeightingFilters = (sampleRateHz: number): FilterDesign => {
  const phi = computePhi(REFERENCE_HZ / sampleRateHz);
  const computeStep = (poleHz: number): number => 1 - matchPole(poleHz, sampleRateHz);
  const computeHighPassGain = (poleHz: number): number =>
    (4 * phi) / computePolePower(matchPole(poleHz, sampleRateHz), phi);

  const lowPass = designLowPass(sampleRateHz);
  const cGain = computeHighPassGain(POLE_HZ.low) ** 2 * computeBiquadGain(lowPass, phi);
  const aGain = cGain * computeHighPassGain(POLE_HZ.lowMid) * computeHighPassGain(POLE_HZ.mid);
  return {
    highPassSteps: {
      dc: computeStep(DC_POLE_HZ),
      low: computeStep(POLE_HZ.low),
      lowMid: computeStep(POLE_HZ.lowMid),
      mid: computeStep(POLE_HZ.mid),
    },
    lowPass,
    powerScales: { A: 1 / aGain, C: 1 / cGain, Z: 1 / computeHighPassGain(DC_POLE_HZ) },
  };
};
