import { STANDARD_GRAVITY_MPS2 } from '@/domain/vector';

export type VibrationWarning =
  | 'interrupted'
  | 'lowSampleRate'
  | 'peakNearNyquist'
  | 'clipping'
  | 'impact'
  | 'gaps'
  | 'unevenTiming'
  | 'baselineRateDiffers';

export const MIN_SAMPLE_RATE_HZ = 50;

// A sine has a crest factor of 1.4, and a minute of Gaussian noise stays below 5.
const MAX_STEADY_CREST_FACTOR = 6;

const MAX_MISSING_FRACTION = 0.05;

// The smallest range of a phone accelerometer is ±2 g, less its calibration offset.
const MIN_RANGE_MPS2 = 1.8 * STANDARD_GRAVITY_MPS2;
const CLIPPING_BAND_FRACTION = 0.06;
const MIN_CLIPPED_COUNT = 5;

// An unclipped sine has 2.4 times as many samples in its top band as in the band below.
const MIN_PILE_UP_RATIO = 3;

export const isSampleRateLow = (sampleRateHz: number): boolean =>
  Math.round(sampleRateHz) < MIN_SAMPLE_RATE_HZ;

/** No API reports the sensor's range, so clipping shows as samples that pile up at the extreme. */
const isAxisClipped = (samples: Float64Array): boolean => {
  const magnitudes = samples.map(Math.abs);
  const extreme = magnitudes.reduce((max, magnitude) => Math.max(max, magnitude));
  if (extreme < MIN_RANGE_MPS2) return false;

  const countInTopBands = (bandCount: number): number => {
    const minMagnitude = extreme * (1 - bandCount * CLIPPING_BAND_FRACTION);
    return magnitudes.filter((magnitude) => magnitude >= minMagnitude).length;
  };
  const topCount = countInTopBands(1);
  const nextCount = countInTopBands(2) - topCount;
  return topCount >= MIN_CLIPPED_COUNT && topCount >= MIN_PILE_UP_RATIO * nextCount;
};

/** `rawAxes` include gravity, and `peakMps2` is their largest distance from their mean. */
export const isClipped = (rawAxes: Float64Array[], peakMps2: number): boolean =>
  rawAxes.some(
    // No sample is more than two peaks from the first, which spares a quiet axis the scan.
    (axis) => Math.abs(axis[0]) + 2 * peakMps2 >= MIN_RANGE_MPS2 && isAxisClipped(axis),
  );

interface RecordingQuality {
  sampleRateHz: number;
  hasPeakAboveUsableBand: boolean;
  isClipped: boolean;
  crestFactor: number | null;
  hasGap: boolean;
  isVelocityWithheld: boolean;
  /** The share of the sensor clock's ticks that delivered no sample. */
  missingFraction: number;
}

export const listWarnings = (quality: RecordingQuality): VibrationWarning[] => {
  const warnings: VibrationWarning[] = [];
  if (isSampleRateLow(quality.sampleRateHz)) warnings.push('lowSampleRate');
  if (quality.isClipped) warnings.push('clipping');
  if ((quality.crestFactor ?? 0) > MAX_STEADY_CREST_FACTOR) warnings.push('impact');
  if (quality.hasGap || quality.missingFraction > MAX_MISSING_FRACTION) warnings.push('gaps');
  if (quality.isVelocityWithheld) warnings.push('unevenTiming');
  if (quality.hasPeakAboveUsableBand) warnings.push('peakNearNyquist');
  return warnings;
};
