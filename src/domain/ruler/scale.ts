import { type Calibrations, selectCalibrations } from '@/domain/calibration/calibrations';
import { CALIBRATION_DEFINITIONS } from '@/domain/calibration/definitions';
import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';
import { INCH_M } from '@/domain/units/constants';

import type { ScreenMetrics } from './screenMetrics';

export const INCH_MM = INCH_M * 1000;

/** ISO/IEC 7810, format ID-1. */
const CARD_LONG_SIDE_MM = 85.6;
const CARD_SHORT_SIDE_MM = 53.98;

/** Room for the markers to reach a card's ends on a ruler that is still drawn too short. */
const CARD_MARGIN_FACTOR = 1.05;

/** Android's boundary between phone and tablet layouts. */
const MIN_TABLET_WIDTH_DP = 600;
const MAX_PHONE_DIAGONAL_IN = 8.5;

export interface RulerScale {
  /** From the screen's density or its entered diagonal, before `rulerScale`. */
  nominalDpPerMm: number;
  dpPerMm: number;
  calibrationSnapshot: Calibration[];
}

/** Some Android phones report a placeholder density, which implies an impossible screen size. */
const getPlausibleDpPerInch = ({ dpPerInch, widthDp, heightDp }: ScreenMetrics): number | null => {
  if (dpPerInch === null) return null;
  const { min, max } = CALIBRATION_DEFINITIONS.screenDiagonalIn;
  const isTablet = Math.min(widthDp, heightDp) >= MIN_TABLET_WIDTH_DP;
  const diagonalIn = Math.hypot(widthDp, heightDp) / dpPerInch;
  const isPlausible = diagonalIn >= min && diagonalIn <= (isTablet ? max : MAX_PHONE_DIAGONAL_IN);
  return isPlausible ? dpPerInch : null;
};

/** Null when the density is unknown and no diagonal has been entered. */
export const computeRulerScale = (
  metrics: ScreenMetrics,
  calibrations: Calibrations,
): RulerScale | null => {
  const { screenDiagonalIn, rulerScale } = calibrations;
  const dpPerInch = screenDiagonalIn
    ? Math.hypot(metrics.widthDp, metrics.heightDp) / screenDiagonalIn.value
    : getPlausibleDpPerInch(metrics);
  if (dpPerInch === null) return null;
  const nominalDpPerMm = dpPerInch / INCH_MM;
  return {
    nominalDpPerMm,
    dpPerMm: nominalDpPerMm * (rulerScale?.value ?? 1),
    calibrationSnapshot: selectCalibrations(calibrations, ['rulerScale', 'screenDiagonalIn']),
  };
};

/** The `rulerScale` at which an object that now measures `measuredMm` measures `trueMm`. */
export const deriveRulerScale = (scale: RulerScale, measuredMm: number, trueMm: number): number =>
  (measuredMm * scale.dpPerMm) / (trueMm * scale.nominalDpPerMm);

export interface CardSide {
  name: 'long' | 'short';
  lengthMm: number;
}

/** The longer side of a bank card that fits on a ruler of `rulerLengthMm`. */
export const selectCardSide = (rulerLengthMm: number): CardSide =>
  rulerLengthMm >= CARD_LONG_SIDE_MM * CARD_MARGIN_FACTOR
    ? { name: 'long', lengthMm: CARD_LONG_SIDE_MM }
    : { name: 'short', lengthMm: CARD_SHORT_SIDE_MM };

export const createRulerDraft = (lengthMm: number, scale: RulerScale): MeasurementDraft => ({
  tool: 'ruler',
  values: { length: lengthMm },
  units: { length: 'mm' },
  calibrationSnapshot: scale.calibrationSnapshot,
});
