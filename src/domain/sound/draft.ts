import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';
import { type Quantities, splitQuantities } from '@/domain/measurements/quantities';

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
  const symbols = getLevelSymbols(result.weighting);
  const nameLevels = ({ isEstimate, offsetDb, unit }: LevelScale): Quantities => {
    const prefix = isEstimate ? 'estimated' : 'relative';
    const { leqDbfs, levelDbfs, maxDbfs, minDbfs } = result;
    return {
      [prefix + symbols.leq]: [leqDbfs + offsetDb, unit],
      [prefix + symbols.level]: [levelDbfs === null ? null : levelDbfs + offsetDb, unit],
      [prefix + symbols.max]: [maxDbfs + offsetDb, unit],
      [prefix + symbols.min]: [minDbfs + offsetDb, unit],
    };
  };

  return {
    tool: 'sound',
    ...splitQuantities({
      ...(splOffset && nameLevels(getLevelScale(result.weighting.frequency, splOffset.value))),
      ...nameLevels(RELATIVE_SCALE),
      dominantFrequency: [result.dominantHz, 'Hz'],
      duration: [result.durationS, 's'],
    }),
    flags: result.flags,
    calibrationSnapshot: splOffset ? [splOffset] : [],
  };
};
