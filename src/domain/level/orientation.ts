import type { Vector3 } from '@/domain/vector';

import { computeCrossProduct, computeDotProduct, normalizeVector, toDegrees } from './geometry';
import { normalizeHeading } from './heading';

const TOP_EDGE_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const REAR_CAMERA_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** Below this product of the horizontal parts of two unit vectors, their azimuth is undefined. */
const MIN_HORIZONTAL_PRODUCT = 1e-6;

interface Tilt {
  /** In [−90, 90]; positive with the top edge raised. */
  pitchDeg: number;
  /** In [−180, 180]; positive with the right edge lowered. */
  rollDeg: number;
  /** The angle between the screen and the horizontal, in [0, 180]; 180 is face down. */
  tiltDeg: number;
}

/** `acceleration` is what a phone at rest reads: it points up, in any unit. */
export const computeTilt = ({ x, y, z }: Vector3): Tilt => ({
  pitchDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
  rollDeg: toDegrees(Math.atan2(-x, z)),
  tiltDeg: toDegrees(Math.atan2(Math.hypot(x, y), z)),
});

/**
 * The tilt-compensated azimuth of `axis`, clockwise from magnetic north, in [0, 360).
 * Null when `axis` or `magneticField` is vertical, or when a vector is zero or not finite.
 */
export const computeHeading = (
  acceleration: Vector3,
  magneticField: Vector3,
  axis: Vector3 = TOP_EDGE_AXIS,
): number | null => {
  const up = normalizeVector(acceleration);
  const east = computeCrossProduct(normalizeVector(magneticField), up);
  const north = computeCrossProduct(up, east);
  const eastward = computeDotProduct(axis, east);
  const northward = computeDotProduct(axis, north);
  const isDefined = Math.hypot(eastward, northward) >= MIN_HORIZONTAL_PRODUCT;
  return isDefined ? normalizeHeading(toDegrees(Math.atan2(eastward, northward))) : null;
};
