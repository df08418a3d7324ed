import type { Axis } from '@/components/charts/Chart';
import type { DecimalSeparator } from '@/domain/preferences';
import { BAND_COUNT, getBandEdgeHz } from '@/domain/sound/bands';
import { formatNominalFrequency, type LevelScale } from '@/domain/sound/notation';

const FREQUENCY_TICKS_HZ = [31.5, 125, 500, 2000, 8000];
const LEVEL_STEP_DB = 10;
const HEADROOM_DB = 2;

export const createFrequencyAxis = (separator: DecimalSeparator): Axis => ({
  domain: [getBandEdgeHz(0), getBandEdgeHz(BAND_COUNT)],
  unit: 'Hz',
  isLogarithmic: true,
  ticks: FREQUENCY_TICKS_HZ,
  formatTick: (frequencyHz) => formatNominalFrequency(frequencyHz, separator),
});

/** Moves in steps of 10 dB, so that it stays still while the level fluctuates. */
export const getAxisTopDb = (maxDbfs: number, { offsetDb }: LevelScale): number =>
  Math.ceil((maxDbfs + offsetDb + HEADROOM_DB) / LEVEL_STEP_DB) * LEVEL_STEP_DB;

export const getAxisBottomDb = (minDbfs: number, { offsetDb }: LevelScale): number =>
  Math.floor((minDbfs + offsetDb - HEADROOM_DB) / LEVEL_STEP_DB) * LEVEL_STEP_DB;
