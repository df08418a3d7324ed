import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';

import { getLevelScale, getLevelSymbols, type LevelScale, RELATIVE_SCALE } from './notation';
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
  const addLevels = ({ isEstimate, offsetDb, unit }: LevelScale): void => {
    const prefix = isEstimate ? 'estimated' : 'relative';
    addValue(prefix + symbols.leq, result.leqDbfs + offsetDb, unit);
    if (result.levelDbfs !== null) {
      addValue(prefix + symbols.level, result.levelDbfs + offsetDb, unit);
    }
    addValue(prefix + symbols.max, result.maxDbfs + offsetDb, unit);
    addValue(prefix + symbols.min, result.minDbfs + offsetDb, unit);
  };

  if (splOffset) addLevels(getLevelScale(result.weighting.frequency, splOffset.value));
  addLevels(RELATIVE_SCALE);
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
