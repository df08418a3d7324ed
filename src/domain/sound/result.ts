import type { SoundReading } from './analyzer';
import { findDominantFrequency, getNyquistHz, type SoundSpectrum } from './spectrum';
import type { Weighting } from './weighting';

/** Below this, a stream misses audible sound that the A and C weightings count. */
const MIN_FULL_BAND_HZ = 16_000;

export type SoundFlag = 'clipping' | 'interrupted' | 'limitedBand';

export interface SoundSnapshot {
  reading: SoundReading;
  /** When a timed measurement ended, in ISO 8601; null for a live reading. */
  completedAt: string | null;
}

/** What the screen shows and Save stores: one weighting of a reading. */
export interface SoundResult {
  weighting: Weighting;
  /** Null once a timed measurement is complete: its last instant says nothing about it. */
  levelDbfs: number | null;
  leqDbfs: number;
  maxDbfs: number;
  minDbfs: number;
  historyDbfs: number[];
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

/** A finished measurement is described by its mean spectrum, a running one by its latest. */
export const selectSpectrum = ({ reading, completedAt }: SoundSnapshot): SoundSpectrum =>
  completedAt === null ? reading.latestSpectrum : reading.meanSpectrum;

/** @param dominantHz Lets a caller that already has it skip the search. */
export const selectSoundResult = (
  snapshot: SoundSnapshot,
  weighting: Weighting,
  dominantHz = findDominantFrequency(selectSpectrum(snapshot), weighting.frequency),
): SoundResult => {
  const { reading, completedAt } = snapshot;
  const levels = reading.levels[weighting.frequency];
  const { levelDbfs, maxDbfs, minDbfs, historyDbfs } = levels[weighting.time];
  return {
    weighting,
    levelDbfs: completedAt === null ? levelDbfs : null,
    leqDbfs: levels.leqDbfs,
    maxDbfs,
    minDbfs,
    historyDbfs,
    durationS: reading.durationS,
    dominantHz,
    flags: listFlags(reading),
  };
};
