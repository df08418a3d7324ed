import type { Vector3 } from './vector';

export const SENSOR_IDS = [
  'accelerometer',
  'magnetometer',
  'light',
  'barometer',
  'temperature',
  'humidity',
] as const;

export type SensorId = (typeof SENSOR_IDS)[number];

/** `timestampS` is the sensor's clock: its origin is arbitrary, and duplicates occur. */
export interface VectorSample extends Vector3 {
  timestampS: number;
  /** Quarter turns by which the adapter rotated the hardware's axes to follow a tablet's screen. */
  screenQuarterTurns?: number;
}

export interface ScalarSample {
  timestampS: number;
  value: number;
}

export interface SensorSamples {
  /** m/s², gravity included; face up reads +9.81 on z. */
  accelerometer: VectorSample;
  /** µT */
  magnetometer: VectorSample;
  /** lx; reports on change only. */
  light: ScalarSample;
  /** hPa */
  barometer: ScalarSample;
  /** °C; reports on change only. */
  temperature: ScalarSample;
  /** Relative humidity in %; reports on change only. */
  humidity: ScalarSample;
}

/** True for a vector sample with an axis or a timestamp that is not finite. */
export const isCorruptVectorSample = (sample: VectorSample | ScalarSample): boolean =>
  'x' in sample && !Number.isFinite(sample.x + sample.y + sample.z + sample.timestampS);
