import type { BaselineSnapshot, MeasurementDraft } from '@/domain/measurements/measurement';
import { splitQuantities } from '@/domain/measurements/quantities';

import type { VibrationAnalysis } from './analysis';
import { VELOCITY_MIN_HZ } from './analysis';
import type { Baseline } from './baseline';
import { compareWithBaseline, listComparisonWarnings } from './comparison';
import type { VibrationValueName } from './values';
import { convertHzToRpm, VIBRATION_VALUES } from './values';

/** Null marks a value that this recording does not have. */
export type VibrationValues = Record<VibrationValueName, number | null>;

export const getVibrationValues = (
  analysis: VibrationAnalysis,
  baseline: BaselineSnapshot | null,
): VibrationValues => {
  const { dominantHz, velocityRmsMmPerS, axisRmsMps2 } = analysis;
  const comparison = baseline && compareWithBaseline(analysis, baseline);
  const hasVelocity = velocityRmsMmPerS !== null;
  return {
    rms: analysis.rmsMps2,
    peak: analysis.peakMps2,
    dominantFrequency: dominantHz,
    dominantFrequencyPerMinute: dominantHz === null ? null : convertHzToRpm(dominantHz),
    velocityRms: velocityRmsMmPerS,
    velocityBandStart: hasVelocity ? VELOCITY_MIN_HZ : null,
    velocityBandEnd: hasVelocity ? analysis.usableLimitHz : null,
    rmsChange: comparison?.rmsChangePercent ?? null,
    frequencyShift: comparison?.frequencyShiftHz ?? null,
    crestFactor: analysis.crestFactor,
    rmsX: axisRmsMps2.x,
    rmsY: axisRmsMps2.y,
    rmsZ: axisRmsMps2.z,
    sampleRate: analysis.sampleRateHz,
    duration: analysis.durationS,
  };
};

const createSnapshot = ({
  id: _id,
  spectrum: _spectrum,
  ...snapshot
}: Baseline): BaselineSnapshot => snapshot;

export const createVibrationDraft = (
  analysis: VibrationAnalysis,
  baseline: Baseline | null,
): MeasurementDraft => {
  const quantities = Object.entries(getVibrationValues(analysis, baseline)).map(([name, value]) => [
    name,
    [value, VIBRATION_VALUES[name as VibrationValueName].unit],
  ]);
  return {
    tool: 'vibration',
    ...splitQuantities(Object.fromEntries(quantities)),
    flags: listComparisonWarnings(analysis, baseline),
    baselineId: baseline?.id ?? null,
    baselineSnapshot: baseline && createSnapshot(baseline),
  };
};
