import type { CalibrationValues } from '@/domain/calibration/calibrations';
import type { DecimalSeparator } from '@/domain/preferences';

import { addVectors, computeLength, normalizeVector, scaleVector, toDegrees } from './geometry';
import { computeTurnDeg } from './heading';
import { POSE_LABELS } from './pose';
import { getHeadingDeg, type LevelReading } from './reading';
import { computeRawAngleDeg, computeZero, validateZero } from './zero';

/** Changes below both limits mean that the phone has not been turned. */
const MIN_TURN_DEG = 90;
const MIN_TILT_CHANGE_DEG = 0.2;

type Position = Pick<LevelReading, 'gravity' | 'pose' | 'values'>;

export interface Reversal {
  /** The phone's own error. */
  zero: CalibrationValues;
  /** The true angle of the surface along the phone in its first position. */
  surfaceDeg: number;
}

/**
 * Separates the phone's error from the surface's slope. A half turn on the surface mirrors gravity
 * about the surface normal, so the normal bisects the two readings.
 */
export const computeReversal = (first: Position, second: Position): Reversal => {
  const { pose } = first;
  const normal = addVectors(normalizeVector(first.gravity), normalizeVector(second.gravity));
  return {
    zero: computeZero(normal, pose),
    surfaceDeg:
      (computeRawAngleDeg(first.gravity, pose) - computeRawAngleDeg(second.gravity, pose)) / 2,
  };
};

// The compass alone does not decide: steel under the phone can hold the heading still.
const isUnmoved = (first: Position, second: Position): boolean => {
  const [firstHeadingDeg, secondHeadingDeg] = [first, second].map(({ values }) =>
    getHeadingDeg(values),
  );
  if (firstHeadingDeg === null || secondHeadingDeg === null) return false;
  const change = addVectors(
    normalizeVector(first.gravity),
    scaleVector(normalizeVector(second.gravity), -1),
  );
  return (
    Math.abs(computeTurnDeg(firstHeadingDeg, secondHeadingDeg)) < MIN_TURN_DEG &&
    toDegrees(computeLength(change)) < MIN_TILT_CHANGE_DEG
  );
};

/**
 * The reason, for the user, why `position` cannot be used; null when it can.
 *
 * @param first Null while `position` is itself the first.
 */
export const validateReversalPosition = (
  position: Position,
  first: Position | null,
  separator: DecimalSeparator,
): string | null => {
  if (first !== null && position.pose !== first.pose) {
    return `Both readings need the same pose: ${POSE_LABELS[first.pose].toLowerCase()}.`;
  }
  if (first !== null && isUnmoved(first, position)) {
    return 'The phone has not been turned. Turn it 180° and measure again.';
  }
  return validateZero(position.gravity, position.pose, separator);
};
