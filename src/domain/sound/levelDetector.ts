import { convertToDbfs } from './decibels';
import type { TimeWeighting } from './weighting';

/** IEC 61672-1 */
const TIME_CONSTANTS_S: Record<TimeWeighting, number> = { fast: 0.125, slow: 1 };

export const HISTORY_INTERVAL_S = 0.1;
export const HISTORY_DURATION_S = 60;
const MAX_HISTORY_LENGTH = HISTORY_DURATION_S / HISTORY_INTERVAL_S;

export interface TimeWeightedLevels {
  levelDbfs: number;
  maxDbfs: number;
  minDbfs: number;
  /** One level per `HISTORY_INTERVAL_S`, oldest first, for the last `HISTORY_DURATION_S`. */
  historyDbfs: number[];
}

interface LevelDetector {
  /** Adds one block to the level and its statistics. */
  addBlock(blockMeanSquare: number): void;
  /** Replaces the level, which otherwise rises from silence, with that of a settled detector. */
  setMeanSquare(settledMeanSquare: number): void;
  getLevels(): TimeWeightedLevels;
}

/** Exponential time weighting of the mean squares of consecutive blocks. */
export const createLevelDetector = (
  timeWeighting: TimeWeighting,
  blockDurationS: number,
): LevelDetector => {
  const step = 1 - Math.exp(-blockDurationS / TIME_CONSTANTS_S[timeWeighting]);
  let meanSquare = 0;
  let maxMeanSquare = 0;
  let minMeanSquare = Infinity;
  let historyDbfs: number[] = [];
  let sinceHistoryPointS = 0;

  return {
    addBlock: (blockMeanSquare) => {
      meanSquare += step * (blockMeanSquare - meanSquare);
      if (meanSquare > maxMeanSquare) maxMeanSquare = meanSquare;
      if (meanSquare < minMeanSquare) minMeanSquare = meanSquare;

      sinceHistoryPointS += blockDurationS;
      if (sinceHistoryPointS < HISTORY_INTERVAL_S) return;
      sinceHistoryPointS -= HISTORY_INTERVAL_S;
      historyDbfs = [...historyDbfs.slice(1 - MAX_HISTORY_LENGTH), convertToDbfs(meanSquare)];
    },

    setMeanSquare: (settledMeanSquare) => {
      meanSquare = settledMeanSquare;
    },

    getLevels: () => ({
      levelDbfs: convertToDbfs(meanSquare),
      maxDbfs: convertToDbfs(maxMeanSquare),
      minDbfs: convertToDbfs(minMeanSquare),
      historyDbfs,
    }),
  };
};
