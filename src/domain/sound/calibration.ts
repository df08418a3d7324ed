import type { SoundSnapshot } from './result';
import type { FrequencyWeighting } from './weighting';

/** The `splOffsetDb` at which `levelDbfs` reads as `referenceDb`. */
export const deriveSplOffset = (referenceDb: number, levelDbfs: number): number =>
  referenceDb - levelDbfs;

/**
 * The level to compare with a reference: the Slow level, which fluctuates least, or the Leq of a
 * finished measurement. Null when clipping has made it too low.
 */
export const selectCalibrationLevel = (
  { reading, completedAt }: SoundSnapshot,
  weighting: FrequencyWeighting,
): number | null => {
  const { slow, leqDbfs } = reading.levels[weighting];
  if (completedAt === null) return reading.isClipping ? null : slow.levelDbfs;
  return reading.hasClipped ? null : leqDbfs;
};
