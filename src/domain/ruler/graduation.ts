import type { UnitSystem } from '@/domain/preferences';

import { INCH_MM } from './scale';

export interface Tick {
  positionMm: number;
  /** Relative to a numbered tick, which has 1. */
  relativeLength: number;
  label: string | null;
}

interface Graduation {
  tickMm: number;
  ticksPerLabel: number;
  /** What each label adds to the previous one. */
  labelStep: number;
  /** The first entry whose period divides a tick's index gives the tick's length. */
  lengthsByPeriod: [period: number, relativeLength: number][];
  nudgeMm: number;
}

const GRADUATIONS: Record<UnitSystem, Graduation> = {
  metric: {
    tickMm: 1,
    ticksPerLabel: 10,
    labelStep: 10,
    lengthsByPeriod: [
      [10, 1],
      [5, 0.7],
      [1, 0.42],
    ],
    nudgeMm: 0.1,
  },
  imperial: {
    tickMm: INCH_MM / 16,
    ticksPerLabel: 16,
    labelStep: 1,
    lengthsByPeriod: [
      [16, 1],
      [8, 0.8],
      [4, 0.62],
      [2, 0.46],
      [1, 0.3],
    ],
    nudgeMm: INCH_MM / 64,
  },
};

export const listTicks = (lengthMm: number, unitSystem: UnitSystem): Tick[] => {
  const { tickMm, ticksPerLabel, labelStep, lengthsByPeriod } = GRADUATIONS[unitSystem];
  return Array.from({ length: Math.floor(lengthMm / tickMm) + 1 }, (_, index) => ({
    positionMm: index * tickMm,
    relativeLength: lengthsByPeriod.find(([period]) => index % period === 0)?.[1] ?? 0,
    label: index % ticksPerLabel === 0 ? String((index / ticksPerLabel) * labelStep) : null,
  }));
};

export type StepSize = 'tickMm' | 'nudgeMm';

/** Moves `positionMm` by `stepCount` steps, onto a multiple of the step. */
export const nudgePosition = (
  positionMm: number,
  stepCount: number,
  unitSystem: UnitSystem,
  stepSize: StepSize = 'nudgeMm',
): number => {
  const stepMm = GRADUATIONS[unitSystem][stepSize];
  return (Math.round(positionMm / stepMm) + stepCount) * stepMm;
};

/** `lengthMm` in inches, to the nearest 1/16 and in lowest terms: "1 11/16". */
export const formatInchFraction = (lengthMm: number): string => {
  const sixteenthCount = Math.round((lengthMm / INCH_MM) * 16);
  const wholeInches = Math.floor(sixteenthCount / 16);
  let [numerator, denominator] = [sixteenthCount % 16, 16];
  if (numerator === 0) return String(wholeInches);
  while (numerator % 2 === 0) [numerator, denominator] = [numerator / 2, denominator / 2];
  const fraction = `${numerator}/${denominator}`;
  return wholeInches === 0 ? fraction : `${wholeInches} ${fraction}`;
};
