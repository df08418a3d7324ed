import { clamp } from '@/domain/numbers/clamp';

export const MAX_LUX = 200_000;

/** The illuminance at EV100 0, for an incident-light meter constant C of 250. */
const LUX_AT_EV_ZERO = 2.5;

export type LightFlag = 'clamped' | 'saturated' | 'manualEntry' | 'outOfRange' | 'tooDark';

/** An uncalibrated sensor reading. */
export interface RawLight {
  rawLux: number;
  isSaturated: boolean;
}

export interface LightLevel {
  /** Null for a typed EV that is brighter than MAX_LUX. */
  lux: number | null;
  /** Null at 0 lx. */
  ev100: number | null;
  flags: LightFlag[];
}

export const computeEv100 = (lux: number): number | null =>
  lux > 0 ? Math.log2(lux / LUX_AT_EV_ZERO) : null;

export const computeLux = (ev100: number): number => LUX_AT_EV_ZERO * 2 ** ev100;

export const calibrateLux = (rawLux: number, luxFactor: number): number =>
  clamp(rawLux * luxFactor, 0, MAX_LUX);

export const computeLightLevel = (
  { rawLux, isSaturated }: RawLight,
  luxFactor: number,
): LightLevel & { lux: number } => {
  const lux = calibrateLux(rawLux, luxFactor);
  const flags: LightFlag[] = [];
  if (lux !== rawLux * luxFactor) flags.push('clamped');
  if (isSaturated) flags.push('saturated');
  return { lux, ev100: computeEv100(lux), flags };
};
