import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';

import { ESTIMATE_UNITS, getLevelSymbols, RELATIVE_UNIT } from './notation';
import type { SoundResult } from './result';

/**
 * A level's name is "relative" (dBFS) or "estimated" (SPL) followed by its symbol, as in
 * `estimatedLAeq`. Values that must not be compared therefore never share a name.
 */
export const createSoundDraft = (
  result: SoundResult,
  splOffset: Calibration | undefined,
): MeasurementDraft => {
  const values: Record<string, number> = {};
  const units: Record<string, string> = {};
  const addValue = (name: string, value: number, unit: string): void => {
    values[name] = value;
    units[name] = unit;
  };

  const symbols = getLevelSymbols(result.weighting);
  const addLevels = (prefix: string, offsetDb: number, unit: string): void => {
    addValue(prefix + symbols.leq, result.leqDbfs + offsetDb, unit);
    if (result.levelDbfs !== null) {
      addValue(prefix + symbols.level, result.levelDbfs + offsetDb, unit);
    }
    addValue(prefix + symbols.max, result.maxDbfs + offsetDb, unit);
    addValue(prefix + symbols.min, result.minDbfs + offsetDb, unit);
  };

  if (splOffset)
    addLevels('estimated', splOffset.value, ESTIMATE_UNITS[result.weighting.frequency]);
  addLevels('relative', 0, RELATIVE_UNIT);
  if (result.dominantHz !== null) addValue('dominantFrequency', result.dominantHz, 'Hz');
  addValue('duration', result.durationS, 's');

  return {
    tool: 'sound',
    values,
    units,
    flags: result.flags,
    calibrationSnapshot: splOffset ? [splOffset] : [],
  };
};
