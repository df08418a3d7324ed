import type { Vector3 } from '@/domain/vector';

import { computeDotProduct } from './geometry';
import { computeTilt } from './orientation';

/** Named after the edge that the phone rests on. */
export type EdgePose = 'leftEdge' | 'rightEdge' | 'topEdge' | 'bottomEdge';

export type Pose = 'flat' | 'faceDown' | EdgePose;

/** Restricts pose detection, for a surface so steep that the phone would seem to be in another. */
export type PoseMode = 'automatic' | 'flat' | 'longEdge' | 'shortEdge';

export const POSE_LABELS: Record<Pose, string> = {
  flat: 'Flat',
  faceDown: 'Face down',
  leftEdge: 'Left edge',
  rightEdge: 'Right edge',
  topEdge: 'Top edge',
  bottomEdge: 'Bottom edge',
};

/** The viewer's up and right directions in device axes, for a phone standing level on an edge. */
const EDGE_AXES: Record<EdgePose, { up: Vector3; right: Vector3 }> = {
  leftEdge: { up: { x: 1, y: 0, z: 0 }, right: { x: 0, y: -1, z: 0 } },
  rightEdge: { up: { x: -1, y: 0, z: 0 }, right: { x: 0, y: 1, z: 0 } },
  topEdge: { up: { x: 0, y: -1, z: 0 }, right: { x: -1, y: 0, z: 0 } },
  bottomEdge: { up: { x: 0, y: 1, z: 0 }, right: { x: 1, y: 0, z: 0 } },
};

/** Counter-clockwise, from upright. */
export const QUARTER_TURNS_BY_POSE: Record<EdgePose, number> = {
  bottomEdge: 0,
  leftEdge: 1,
  topEdge: 2,
  rightEdge: 3,
};

// Each pair of thresholds differs by 5°, so that noise cannot alternate two poses.
const ENTER_EDGE_LEAN_DEG = 15;
const LEAVE_EDGE_LEAN_DEG = 20;
const LEAVE_EDGE_ANGLE_DEG = 50;

export const isEdgePose = (pose: Pose): pose is EdgePose => pose in EDGE_AXES;

export const isShortEdgePose = (pose: Pose): boolean => pose === 'topEdge' || pose === 'bottomEdge';

/**
 * Expresses `vector` in axes where `pose` is flat, so that `computeTilt` serves every pose.
 * On an edge, y runs to the viewer's right and x away from the viewer: pitch is then the angle of
 * the edge, positive with its right end raised, and roll is the screen's backward lean.
 */
export const toPoseAxes = (vector: Vector3, pose: Pose): Vector3 => {
  if (pose === 'flat') return vector;
  if (pose === 'faceDown') return { ...vector, z: -vector.z };
  const { up, right } = EDGE_AXES[pose];
  return { x: -vector.z, y: computeDotProduct(vector, right), z: computeDotProduct(vector, up) };
};

/** `previousPose` persists near a boundary. */
export const detectPose = (gravity: Vector3, mode: PoseMode, previousPose: Pose | null): Pose => {
  const longEdge = gravity.x >= 0 ? 'leftEdge' : 'rightEdge';
  const shortEdge = gravity.y >= 0 ? 'bottomEdge' : 'topEdge';
  if (mode === 'longEdge') return longEdge;
  if (mode === 'shortEdge') return shortEdge;

  // +90 face up, 0 with the screen vertical, −90 face down.
  const leanDeg = 90 - computeTilt(gravity).tiltDeg;
  const flatPose = leanDeg < -ENTER_EDGE_LEAN_DEG ? 'faceDown' : 'flat';
  if (mode === 'flat') return flatPose;

  const wasOnEdge = previousPose !== null && isEdgePose(previousPose);
  if (Math.abs(leanDeg) > (wasOnEdge ? LEAVE_EDGE_LEAN_DEG : ENTER_EDGE_LEAN_DEG)) return flatPose;
  if (wasOnEdge && computeTilt(toPoseAxes(gravity, previousPose)).tiltDeg < LEAVE_EDGE_ANGLE_DEG) {
    return previousPose;
  }
  return Math.abs(gravity.x) > Math.abs(gravity.y) ? longEdge : shortEdge;
};
