import { applySolution, type ExposureSettings, solveExposure } from '@/domain/exposure/exposure';
import { EXPOSURE_SCALES, type ExposureParameter } from '@/domain/exposure/scales';
import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';
import { splitQuantities } from '@/domain/measurements/quantities';

import type { LightLevel } from './illuminance';
import type { SurveySummary } from './survey';

export const createLightDraft = (
  { lux, ev100, flags }: LightLevel,
  calibrationSnapshot: Calibration[],
): MeasurementDraft => ({
  tool: 'light',
  ...splitQuantities({ illuminance: [lux, 'lx'], ev100: [ev100, 'EV'] }),
  flags,
  calibrationSnapshot,
});

export const createSurveyDraft = (
  summary: SurveySummary,
  calibrationSnapshot: Calibration[],
): MeasurementDraft => ({
  tool: 'light',
  ...splitQuantities({
    meanIlluminance: [summary.meanLux, 'lx'],
    minimumIlluminance: [summary.minimumLux, 'lx'],
    maximumIlluminance: [summary.maximumLux, 'lx'],
    uniformity: [summary.uniformity, ''],
    spotCount: [summary.spotCount, ''],
  }),
  flags: summary.flags,
  calibrationSnapshot,
});

/** Without a solution, the solved parameter is left out and a flag gives the reason. */
export const createExposureDraft = (
  { lux, ev100, flags }: LightLevel,
  settings: ExposureSettings,
  calibrationSnapshot: Calibration[],
): MeasurementDraft => {
  const solution = solveExposure(ev100, settings);
  const { indexes } = applySolution(settings, solution);
  const getNominalValue = (parameter: ExposureParameter): number | null =>
    parameter === settings.solveFor && solution.status !== 'solved'
      ? null
      : EXPOSURE_SCALES[parameter].nominalValues[indexes[parameter]];

  return {
    tool: 'light',
    ...splitQuantities({
      illuminance: [lux, 'lx'],
      ev100: [ev100, 'EV'],
      iso: [getNominalValue('iso'), ''],
      fNumber: [getNominalValue('aperture'), ''],
      shutterSpeed: [getNominalValue('shutter'), 's'],
    }),
    flags: solution.status === 'solved' ? flags : [...flags, solution.status],
    calibrationSnapshot,
  };
};
