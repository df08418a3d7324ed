import type { BaselineSnapshot } from '@/domain/measurements/measurement';

import type { VibrationAnalysis } from './analysis';
import type { VibrationWarning } from './warnings';

const MAX_RATE_DIFFERENCE_FRACTION = 0.05;

interface BaselineComparison {
  /** Null when the baseline's RMS is zero. */
  rmsChangePercent: number | null;
  /** Null unless both recordings have a dominant frequency. */
  frequencyShiftHz: number | null;
  isRateDifferent: boolean;
}

export const computeRmsChangePercent = (rmsMps2: number, baselineRmsMps2: number): number | null =>
  baselineRmsMps2 > 0 ? 100 * (rmsMps2 / baselineRmsMps2 - 1) : null;

export const compareWithBaseline = (
  { rmsMps2, dominantHz, sampleRateHz }: VibrationAnalysis,
  baseline: BaselineSnapshot,
): BaselineComparison => ({
  rmsChangePercent: computeRmsChangePercent(rmsMps2, baseline.rmsMps2),
  frequencyShiftHz:
    dominantHz === null || baseline.dominantHz === null ? null : dominantHz - baseline.dominantHz,
  isRateDifferent:
    Math.abs(sampleRateHz - baseline.sampleRateHz) >
    MAX_RATE_DIFFERENCE_FRACTION * baseline.sampleRateHz,
});

/** The recording's own warnings, and those of its comparison. */
export const listComparisonWarnings = (
  analysis: VibrationAnalysis,
  baseline: BaselineSnapshot | null,
): VibrationWarning[] =>
  baseline && compareWithBaseline(analysis, baseline).isRateDifferent
    ? [...analysis.warnings, 'baselineRateDiffers']
    : analysis.warnings;
