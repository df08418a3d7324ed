import { type Calibrations, selectCalibrations } from '@/domain/calibration/calibrations';
import type { Calibration, MeasurementDraft } from '@/domain/measurements/measurement';
import { rotateToScreenAxes } from '@/domain/screenAxes';
import type { Vector3 } from '@/domain/vector';

import { toRadians } from './geometry';
import { roundHeading } from './heading';
import { computeHeading, computeTilt, REAR_CAMERA_AXIS } from './orientation';
import { isEdgePose, isShortEdgePose, type Pose, POSE_LABELS } from './pose';
import type { FieldEstimate, GravityEstimate, Stability } from './trackers';
import { applyZero, getZeroKeys } from './zero';

/** Beyond this angle the tangent grows too fast to be read, and roll is ill-conditioned. */
const MAX_SLOPE_ANGLE_DEG = 80;

/** A flatter ratio is below the resolution of 0.1°. */
const MAX_FALL_RATIO = 1000;

export const LEVEL_UNITS = {
  pitch: '°',
  roll: '°',
  totalTilt: '°',
  edgeAngle: '°',
  screenLean: '°',
  slope: '%',
  fromPlumb: '°',
  fall: 'mm/m',
  fallOneIn: '',
  heading: '°',
  cameraHeading: '°',
};

export type LevelValueName = keyof typeof LEVEL_UNITS;

/** A value that has no meaning in the current pose is absent. */
export type LevelValues = Partial<Record<LevelValueName, number>>;

export interface LevelReading {
  pose: Pose;
  /** In the hardware's axes, with no zero applied. */
  gravity: Vector3;
  /** Gravity in the axes of the pose, with its zero applied. */
  up: Vector3;
  values: LevelValues;
  stability: Stability;
  screenQuarterTurns: number;
  field: FieldEstimate | null;
  calibrationSnapshot: Calibration[];
}

const computeFallValues = (angleDeg: number): LevelValues => {
  if (Math.abs(angleDeg) > MAX_SLOPE_ANGLE_DEG) return {};
  const gradient = Math.abs(Math.tan(toRadians(angleDeg)));
  return {
    fall: gradient * 1000,
    ...(gradient >= 1 / MAX_FALL_RATIO && { fallOneIn: 1 / gradient }),
  };
};

const computeAngleValues = (up: Vector3, pose: Pose): LevelValues => {
  const { pitchDeg, rollDeg, tiltDeg } = computeTilt(up);
  const isSteep = Math.abs(pitchDeg) > MAX_SLOPE_ANGLE_DEG;
  const slopeValues = isSteep
    ? { fromPlumb: 90 - Math.abs(pitchDeg) }
    : { slope: Math.tan(toRadians(pitchDeg)) * 100 };
  const fallValues = computeFallValues(pitchDeg);

  if (!isEdgePose(pose)) {
    const roll = isSteep ? {} : { roll: rollDeg };
    return { pitch: pitchDeg, ...roll, totalTilt: tiltDeg, ...slopeValues, ...fallValues };
  }
  return {
    edgeAngle: pitchDeg,
    ...(!isSteep && { screenLean: rollDeg }),
    // An upright phone is more often held against a wall or a post than stood on a slope.
    ...(isShortEdgePose(pose) ? { fromPlumb: tiltDeg } : slopeValues),
    ...fallValues,
  };
};

// The zero is not applied: it may describe a sloping reference surface, which does not move north.
const computeHeadingValues = (gravity: Vector3, field: Vector3, pose: Pose): LevelValues => {
  const isUpright =
    isEdgePose(pose) || Math.abs(computeTilt(gravity).pitchDeg) > MAX_SLOPE_ANGLE_DEG;
  const headingDeg = computeHeading(gravity, field, isUpright ? REAR_CAMERA_AXIS : undefined);
  if (headingDeg === null) return {};
  return { [isUpright ? 'cameraHeading' : 'heading']: roundHeading(headingDeg) };
};

export const computeLevelReading = (
  { gravity, stability, screenQuarterTurns }: GravityEstimate,
  field: FieldEstimate | null,
  pose: Pose,
  calibrations: Calibrations,
): LevelReading => {
  const toScreenAxes = (vector: Vector3): Vector3 => rotateToScreenAxes(vector, screenQuarterTurns);
  const zeroedUp = applyZero(gravity, pose, calibrations);
  // The axes of an edge pose are the viewer's already.
  const up = isEdgePose(pose) ? zeroedUp : toScreenAxes(zeroedUp);
  return {
    pose,
    gravity,
    up,
    values: {
      ...computeAngleValues(up, pose),
      ...(field && computeHeadingValues(toScreenAxes(gravity), toScreenAxes(field.field), pose)),
    },
    stability,
    screenQuarterTurns,
    field,
    calibrationSnapshot: selectCalibrations(calibrations, getZeroKeys(pose)),
  };
};

/** The heading of the top edge or of the rear camera, whichever the pose has. */
export const getHeadingDeg = (values: LevelValues): number | null =>
  values.heading ?? values.cameraHeading ?? null;

export const createLevelDraft = (reading: LevelReading): MeasurementDraft => {
  const { pose, values, stability, field, calibrationSnapshot } = reading;
  const names = Object.keys(values) as LevelValueName[];
  return {
    tool: 'level',
    values,
    units: Object.fromEntries(names.map((name) => [name, LEVEL_UNITS[name]])),
    textFields: pose === 'flat' ? {} : { pose: POSE_LABELS[pose] },
    flags: [
      ...(stability === 'moving' ? ['moving'] : []),
      ...(field?.isDisturbed ? ['fieldDisturbed'] : []),
    ],
    calibrationSnapshot,
  };
};
