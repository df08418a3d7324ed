import { z } from 'zod';

import { clamp } from '@/domain/numbers/clamp';

import {
  EXPOSURE_PARAMETERS,
  EXPOSURE_SCALES,
  type ExposureParameter,
  STEPS_PER_STOP,
} from './scales';

const createIndexSchema = (parameter: ExposureParameter) =>
  z.int().min(0).lt(EXPOSURE_SCALES[parameter].nominalValues.length);

export const exposureSettingsSchema = z.object({
  solveFor: z.enum(EXPOSURE_PARAMETERS),
  /** Positions in `EXPOSURE_SCALES`. That of `solveFor` is ignored. */
  indexes: z.object({
    iso: createIndexSchema('iso'),
    aperture: createIndexSchema('aperture'),
    shutter: createIndexSchema('shutter'),
  }),
});

export type ExposureSettings = z.infer<typeof exposureSettingsSchema>;

export const DEFAULT_EXPOSURE_SETTINGS: ExposureSettings = {
  solveFor: 'shutter',
  indexes: {
    iso: EXPOSURE_SCALES.iso.nominalValues.indexOf(100),
    aperture: EXPOSURE_SCALES.aperture.nominalValues.indexOf(8),
    shutter: EXPOSURE_SCALES.shutter.nominalValues.indexOf(1 / 125),
  },
};

export type ExposureSolution =
  | { status: 'solved'; index: number }
  | {
      status: 'outOfRange';
      /** The end of the scale nearest to the solution. */
      index: number;
      /** The exposure error at `index`: positive is overexposed. */
      excessStops: number;
    }
  | { status: 'tooDark' };

/** +1 where a higher index brightens the picture, −1 where it darkens it. */
const BRIGHTNESS_SIGNS: Record<ExposureParameter, number> = { iso: 1, aperture: -1, shutter: -1 };

/**
 * Solves N²/t = 2^EV100 × ISO/100 in log2 space, where it is a sum of exact third-stops.
 * `ev100` is null at 0 lx.
 */
export const solveExposure = (
  ev100: number | null,
  { solveFor, indexes }: ExposureSettings,
): ExposureSolution => {
  if (ev100 === null) return { status: 'tooDark' };

  let excessSteps = Math.round(ev100 * STEPS_PER_STOP);
  for (const parameter of EXPOSURE_PARAMETERS) {
    if (parameter === solveFor) continue;
    const stepCount = indexes[parameter] - EXPOSURE_SCALES[parameter].originIndex;
    excessSteps += BRIGHTNESS_SIGNS[parameter] * stepCount;
  }

  const { nominalValues, originIndex } = EXPOSURE_SCALES[solveFor];
  const exactIndex = originIndex - BRIGHTNESS_SIGNS[solveFor] * excessSteps;
  const index = clamp(exactIndex, 0, nominalValues.length - 1);
  if (index === exactIndex) return { status: 'solved', index };
  const excessStops = (BRIGHTNESS_SIGNS[solveFor] * (index - exactIndex)) / STEPS_PER_STOP;
  return { status: 'outOfRange', index, excessStops };
};

/** Writes the solved position into the settings, so that changing `solveFor` keeps the exposure. */
export const applySolution = (
  settings: ExposureSettings,
  solution: ExposureSolution | null,
): ExposureSettings =>
  solution === null || solution.status === 'tooDark'
    ? settings
    : { ...settings, indexes: { ...settings.indexes, [settings.solveFor]: solution.index } };
