import type { BaselineSnapshot } from '@/domain/measurements/measurement';

export const MAX_BASELINE_NAME_LENGTH = 60;

export interface Baseline extends BaselineSnapshot {
  id: string;
  /** `amplitudesMps2[index]` is the amplitude at `index × stepHz`. */
  spectrum: { stepHz: number; amplitudesMps2: number[] };
}
