import { useMemo } from 'react';

import { computeThirdOctaveBands, type FrequencyLevel } from '@/domain/sound/bands';
import {
  selectSoundResult,
  selectSpectrum,
  type SoundResult,
  type SoundSnapshot,
} from '@/domain/sound/result';
import { applyWeighting, findDominantFrequency, type SoundSpectrum } from '@/domain/sound/spectrum';
import type { Weighting } from '@/domain/sound/weighting';

export interface SoundView {
  result: SoundResult;
  /** Weighted, like `bands`. */
  spectrum: SoundSpectrum;
  bands: FrequencyLevel[];
}

/** Applies `weighting` to a snapshot. A spectrum lasts two buffers and is analysed once. */
export const useSoundView = (
  snapshot: SoundSnapshot | null,
  weighting: Weighting,
): SoundView | null => {
  const unweightedSpectrum = snapshot && selectSpectrum(snapshot);
  const analysis = useMemo(() => {
    if (unweightedSpectrum === null) return null;
    const spectrum = applyWeighting(unweightedSpectrum, weighting.frequency);
    return {
      spectrum,
      bands: computeThirdOctaveBands(spectrum),
      dominantHz: findDominantFrequency(unweightedSpectrum, weighting.frequency),
    };
  }, [unweightedSpectrum, weighting.frequency]);

  if (snapshot === null || analysis === null) return null;
  const { spectrum, bands, dominantHz } = analysis;
  return { result: selectSoundResult(snapshot, weighting, dominantHz), spectrum, bands };
};
