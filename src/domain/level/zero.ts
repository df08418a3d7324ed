import type { Calibrations, CalibrationValues } from '@/domain/calibration/calibrations';
import { findOutOfRangeValue, MAX_ZERO_DEG } from '@/domain/calibration/definitions';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { formatFixed } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';
import type { Vector3 } from '@/domain/vector';

import { addVectors, computeCrossProduct, scaleVector, toDegrees, toRadians } from './geometry';
import { computeTilt } from './orientation';
import { isEdgePose, type Pose, toPoseAxes } from './pose';

/**
 * Face down has no zero: a flat zero that corrects sensor bias would double the error there,
 * and one that corrects an uneven back would not apply.
 */
export const getZeroKeys = (pose: Pose): CalibrationKey[] => {
  if (isEdgePose(pose)) return [`${pose}Zero`];
  return pose === 'flat' ? ['pitchZero', 'rollZero'] : [];
};

/** The values that make `gravity` read level in `pose`. They may be out of range. */
export const computeZero = (gravity: Vector3, pose: Pose): CalibrationValues => {
  if (isEdgePose(pose)) {
    // The angle within the plane of the screen, which does not depend on the lean.
    const { y, z } = toPoseAxes(gravity, pose);
    return { [`${pose}Zero`]: toDegrees(Math.atan2(y, z)) };
  }
  const { pitchDeg, rollDeg } = computeTilt(gravity);
  return { pitchZero: pitchDeg, rollZero: rollDeg };
};

/** The reason, for the user, why `gravity` cannot become the zero of `pose`; null when it can. */
export const validateZero = (
  gravity: Vector3,
  pose: Pose,
  separator: DecimalSeparator,
): string | null => {
  if (pose === 'faceDown') return 'Zero needs the phone face up or on an edge.';
  const outOfRange = findOutOfRangeValue(computeZero(gravity, pose));
  if (!outOfRange) return null;
  const angleText = formatFixed(Math.abs(outOfRange.value), 1, separator);
  return `The phone is tilted ${angleText}°. Zero works within ±${MAX_ZERO_DEG}° of level.`;
};

/** The pitch, or the angle of the edge, with no zero applied. */
export const computeRawAngleDeg = (gravity: Vector3, pose: Pose): number =>
  computeTilt(toPoseAxes(gravity, pose)).pitchDeg;

/** `gravity` in the axes of `pose`, turned by the smallest rotation that makes its zero level. */
export const applyZero = (gravity: Vector3, pose: Pose, calibrations: Calibrations): Vector3 => {
  const [pitch = 0, roll = 0] = getZeroKeys(pose).map((key) =>
    toRadians(calibrations[key]?.value ?? 0),
  );
  const zeroUp = {
    x: -Math.cos(pitch) * Math.sin(roll),
    y: Math.sin(pitch),
    z: Math.cos(pitch) * Math.cos(roll),
  };
  // Rodrigues' formula for the rotation from zeroUp to +z: v + k×v + k×(k×v) / (1 + cos θ).
  const vector = toPoseAxes(gravity, pose);
  const axis = computeCrossProduct(zeroUp, { x: 0, y: 0, z: 1 });
  const firstTerm = computeCrossProduct(axis, vector);
  const secondTerm = scaleVector(computeCrossProduct(axis, firstTerm), 1 / (1 + zeroUp.z));
  return addVectors(vector, addVectors(firstTerm, secondTerm));
};
