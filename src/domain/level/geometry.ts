import type { Vector3 } from '@/domain/vector';

export const toRadians = (angleDeg: number): number => (angleDeg * Math.PI) / 180;

export const toDegrees = (angleRad: number): number => (angleRad * 180) / Math.PI;

export const computeLength = ({ x, y, z }: Vector3): number => Math.hypot(x, y, z);

export const computeDotProduct = (a: Vector3, b: Vector3): number =>
  a.x * b.x + a.y * b.y + a.z * b.z;

export const computeCrossProduct = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const addVectors = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.x + b.x,
  y: a.y + b.y,
  z: a.z + b.z,
});

export const scaleVector = ({ x, y, z }: Vector3, factor: number): Vector3 => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

export const normalizeVector = (vector: Vector3): Vector3 =>
  scaleVector(vector, 1 / computeLength(vector));
