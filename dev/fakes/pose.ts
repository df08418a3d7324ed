import { addVectors, computeCrossProduct, scaleVector, toRadians } from '@/domain/level/geometry';
import { STANDARD_GRAVITY_MPS2, type Vector3 } from '@/domain/vector';

import { defineControls } from '../simulator/controls';

/** Typical of middle northern latitudes. */
const MAGNETIC_DIP_DEG = 60;

const poseControls = defineControls('Pose and compass', {
  pose: {
    label: 'Pose',
    initial: 'flat',
    options: ['flat', 'leftEdge', 'rightEdge', 'bottomEdge', 'topEdge'],
  },
  pitchDeg: { label: 'Pitch, or angle of the edge (°)', initial: 1.1 },
  rollDeg: { label: 'Roll, or backward lean on an edge (°)', initial: 0.3 },
  headingDeg: { label: 'Heading (°)', initial: 128 },
  fieldUt: { label: 'Field strength (µT)', initial: 48 },
  sensorBiasDeg: { label: 'Accelerometer pitch bias (°)', initial: 0 },
  tremorDeg: { label: 'Hand tremor (°)', initial: 0 },
});

/** Maps the viewer's axes (right, up, towards the viewer) to the device axes. */
const TO_DEVICE_AXES = {
  bottomEdge: (vector: Vector3) => vector,
  topEdge: ({ x, y, z }: Vector3) => ({ x: -x, y: -y, z }),
  leftEdge: ({ x, y, z }: Vector3) => ({ x: y, y: -x, z }),
  rightEdge: ({ x, y, z }: Vector3) => ({ x: -y, y: x, z }),
};

/** Unit vectors in device axes. `forward` is horizontal and points along the heading. */
const getAttitude = (timeS: number, pitchBiasDeg: number): { up: Vector3; forward: Vector3 } => {
  const { pose, pitchDeg, rollDeg, tremorDeg } = poseControls.getState();
  const getTremorDeg = (frequencyHz: number) =>
    tremorDeg * Math.sin(2 * Math.PI * frequencyHz * timeS);
  const pitch = toRadians(pitchDeg + pitchBiasDeg + getTremorDeg(0.7));
  const roll = toRadians(rollDeg + getTremorDeg(1.1));
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  const [sinRoll, cosRoll] = [Math.sin(roll), Math.cos(roll)];

  if (pose === 'flat') {
    return {
      up: { x: -cosPitch * sinRoll, y: sinPitch, z: cosPitch * cosRoll },
      forward: { x: sinPitch * sinRoll, y: cosPitch, z: -sinPitch * cosRoll },
    };
  }
  return {
    up: TO_DEVICE_AXES[pose]({ x: sinPitch, y: cosPitch * cosRoll, z: cosPitch * sinRoll }),
    forward: TO_DEVICE_AXES[pose]({ x: 0, y: sinRoll, z: -cosRoll }),
  };
};

/** What the accelerometer of the simulated phone reads at rest, in m/s². */
export const getSimulatedGravity = (timeS: number): Vector3 =>
  scaleVector(getAttitude(timeS, poseControls.getState().sensorBiasDeg).up, STANDARD_GRAVITY_MPS2);

/** What the magnetometer of the simulated phone reads, in µT. */
export const getSimulatedField = (timeS: number): Vector3 => {
  const { headingDeg, fieldUt } = poseControls.getState();
  const { up, forward } = getAttitude(timeS, 0);
  const left = computeCrossProduct(up, forward);
  const heading = toRadians(headingDeg);
  const north = addVectors(
    scaleVector(forward, Math.cos(heading)),
    scaleVector(left, Math.sin(heading)),
  );
  const dip = toRadians(MAGNETIC_DIP_DEG);
  return addVectors(
    scaleVector(north, fieldUt * Math.cos(dip)),
    scaleVector(up, -fieldUt * Math.sin(dip)),
  );
};
