import type { SoundReading } from './analyzer';
import { getNyquistHz } from './spectrum';
import type { Weighting } from './weighting';

/** Below this, a stream misses audible sound that the A and C weightings count. */
const MIN_FULL_BAND_HZ = 16_000;

export type SoundFlag = 'clipping' | 'interrupted' | 'limitedBand';

/** What the screen shows and Save stores: one weighting of a reading. */
export interface SoundResult {
  weighting: Weighting;
  /** Null once a timed measurement is complete: its last instant says nothing about it. */
  levelDbfs: number | null;
  leqDbfs: number;
  maxDbfs: number;
  minDbfs: number;
  durationS: number;
  dominantHz: number | null;
  flags: SoundFlag[];
}

const listFlags = ({ hasClipped, hasGap, latestSpectrum }: SoundReading): SoundFlag[] => {
  const flags: SoundFlag[] = [];
  if (hasClipped) flags.push('clipping');
  if (hasGap) flags.push('interrupted');
  if (getNyquistHz(latestSpectrum) < MIN_FULL_BAND_HZ) flags.push('limitedBand');
  return flags;
};

export const selectSoundResult = (
  reading: SoundReading,
  weighting: Weighting,
  { dominantHz, isComplete }: { dominantHz: number | null; isComplete: boolean },
): SoundResult => {
  const levels = reading.levels[weighting.frequency];
  const { levelDbfs, maxDbfs, minDbfs } = levels[weighting.time];
  return {
    weighting,
    levelDbfs: isComplete ? null : levelDbfs,
    leqDbfs: levels.leqDbfs,
    maxDbfs,
    minDbfs,
    durationS: reading.durationS,
    dominantHz,
    flags: listFlags(reading),
  };
};
