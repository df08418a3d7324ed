import { computeLightLevel, type LightFlag, type RawLight } from './illuminance';

export const MIN_SPOT_COUNT = 2;
export const MAX_SPOT_COUNT = 200;

export interface SurveySummary {
  meanLux: number;
  minimumLux: number;
  maximumLux: number;
  /** U₀ of EN 12464-1, minimum ÷ mean. Null for a single spot and in darkness. */
  uniformity: number | null;
  spotCount: number;
  /** The flags of any spot. */
  flags: LightFlag[];
}

export const summarizeSurvey = (spots: RawLight[], luxFactor: number): SurveySummary | null => {
  if (spots.length === 0) return null;
  const levels = spots.map((spot) => computeLightLevel(spot, luxFactor));
  const luxValues = levels.map(({ lux }) => lux);
  const meanLux = luxValues.reduce((sum, lux) => sum + lux) / spots.length;
  const minimumLux = Math.min(...luxValues);
  return {
    meanLux,
    minimumLux,
    maximumLux: Math.max(...luxValues),
    uniformity: spots.length >= MIN_SPOT_COUNT && meanLux > 0 ? minimumLux / meanLux : null,
    spotCount: spots.length,
    flags: [...new Set(levels.flatMap(({ flags }) => flags))],
  };
};
