import type { Axis } from '@/components/charts/Chart';
import type { DecimalSeparator } from '@/domain/preferences';
import { BAND_COUNT, getBandEdgeHz } from '@/domain/sound/bands';
import { formatNominalFrequency, type LevelScale } from '@/domain/sound/notation';

const FREQUENCY_TICKS_HZ = [31.5, 125, 500, 2000, 8000];
const LEVEL_STEP_DB = 10;
const HEADROOM_DB = 2;
const MAX_TICK_INTERVAL_COUNT = 4;

/** Low enough for the values below the chart to show on a 568 dp screen. */
export const MIN_CHART_HEIGHT_DP = 140;

/** Where the level axis sits while there is no reading. */
export const EMPTY_LEVEL_DBFS = -40;

export const createFrequencyAxis = (separator: DecimalSeparator): Axis => ({
  domain: [getBandEdgeHz(0), getBandEdgeHz(BAND_COUNT)],
  unit: 'Hz',
  isLogarithmic: true,
  ticks: FREQUENCY_TICKS_HZ,
  formatTick: (frequencyHz) => formatNominalFrequency(frequencyHz, separator),
});

/** Spans at least `minSpanDb` below `topDb`, with a tick at each end. */
export const createLevelAxis = (topDb: number, minSpanDb: number, { unit }: LevelScale): Axis => {
  const tickStepDb = Math.ceil(minSpanDb / MAX_TICK_INTERVAL_COUNT / LEVEL_STEP_DB) * LEVEL_STEP_DB;
  const intervalCount = Math.ceil(minSpanDb / tickStepDb);
  return {
    domain: [topDb - intervalCount * tickStepDb, topDb],
    unit,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => topDb - index * tickStepDb),
  };
};

/** Moves in steps of 10 dB, so that it stays still while the level fluctuates. */
export const getAxisTopDb = (maxDbfs: number, { offsetDb }: LevelScale): number =>
  Math.ceil((maxDbfs + offsetDb + HEADROOM_DB) / LEVEL_STEP_DB) * LEVEL_STEP_DB;

export const getAxisBottomDb = (minDbfs: number, { offsetDb }: LevelScale): number =>
  Math.floor((minDbfs + offsetDb - HEADROOM_DB) / LEVEL_STEP_DB) * LEVEL_STEP_DB;
