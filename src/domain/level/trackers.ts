import { rotateToScreenAxes } from '@/domain/screenAxes';
import type { VectorSample } from '@/domain/sensors';
import { createMovingWindow } from '@/domain/signal/smoothing';
import { STANDARD_GRAVITY_MPS2, type Vector3 } from '@/domain/vector';

import { createFieldMonitor } from './fieldQuality';
import { computeLength, normalizeVector, toDegrees } from './geometry';

const SMOOTHING_DURATION_S = 0.5;
const STABILITY_DURATION_S = 1;
const MAX_STEADY_SPAN_DEG = 0.2;
const MIN_MOVING_SPAN_DEG = 1;

/** A smaller mean means free fall or a faulty sensor: its direction is not that of gravity. */
const MIN_GRAVITY_MPS2 = STANDARD_GRAVITY_MPS2 / 2;

export type Stability = 'steady' | 'settling' | 'moving';

export interface GravityEstimate {
  /** Smoothed, in the hardware's axes, with no zero applied. */
  gravity: Vector3;
  stability: Stability;
  screenQuarterTurns: number;
}

export interface FieldEstimate {
  /** Smoothed, in the hardware's axes. */
  field: Vector3;
  strengthUt: number;
  isDisturbed: boolean;
}

interface Tracker<Estimate> {
  append(sample: VectorSample): void;
  /** Null until a usable sample has arrived. */
  read(): Estimate | null;
}

/** A zero describes the hardware, so it must not follow a tablet's screen as that rotates. */
const toHardwareAxes = (sample: VectorSample): Vector3 =>
  rotateToScreenAxes(sample, (4 - (sample.screenQuarterTurns ?? 0)) % 4);

/** Averaging vectors, not angles, avoids the discontinuity between 359° and 0°. */
const createVectorWindow = (durationS: number) => {
  const windows = [0, 1, 2].map(() => createMovingWindow(durationS));
  return {
    addSample: (timestampS: number, { x, y, z }: Vector3): void => {
      if (!Number.isFinite(x + y + z)) return;
      [x, y, z].forEach((value, index) => windows[index].addSample(timestampS, value));
    },
    getMean: (): Vector3 | null => {
      const [x, y, z] = windows.map((window) => window.getMean());
      return x === null || y === null || z === null ? null : { x, y, z };
    },
    getSpan: (): number => Math.hypot(...windows.map((window) => window.getSpan())),
    isFull: (): boolean => windows[0].isFull(),
  };
};

export const createGravityTracker = (): Tracker<GravityEstimate> => {
  const accelerationWindow = createVectorWindow(SMOOTHING_DURATION_S);
  const directionWindow = createVectorWindow(STABILITY_DURATION_S);
  let gravity: Vector3 | null = null;
  let screenQuarterTurns = 0;

  const getStability = (): Stability => {
    // For small angles the distance between unit vectors equals the angle in radians.
    const spanDeg = toDegrees(directionWindow.getSpan());
    if (spanDeg > MIN_MOVING_SPAN_DEG) return 'moving';
    return directionWindow.isFull() && spanDeg <= MAX_STEADY_SPAN_DEG ? 'steady' : 'settling';
  };

  return {
    append: (sample) => {
      screenQuarterTurns = sample.screenQuarterTurns ?? 0;
      accelerationWindow.addSample(sample.timestampS, toHardwareAxes(sample));
      const mean = accelerationWindow.getMean();
      gravity = mean && computeLength(mean) >= MIN_GRAVITY_MPS2 ? mean : null;
      // The mean of the first few samples is noisy, and would count as movement.
      if (gravity && accelerationWindow.isFull()) {
        directionWindow.addSample(sample.timestampS, normalizeVector(gravity));
      }
    },
    read: () => gravity && { gravity, stability: getStability(), screenQuarterTurns },
  };
};

export const createFieldTracker = (): Tracker<FieldEstimate> => {
  const fieldWindow = createVectorWindow(SMOOTHING_DURATION_S);
  // The mean vector shortens while the phone turns, so the strength has its own mean.
  const strengthWindow = createMovingWindow(SMOOTHING_DURATION_S);
  const monitor = createFieldMonitor();

  return {
    append: (sample) => {
      const strengthUt = computeLength(sample);
      fieldWindow.addSample(sample.timestampS, toHardwareAxes(sample));
      strengthWindow.addSample(sample.timestampS, strengthUt);
      monitor.addStrength(sample.timestampS, strengthUt);
    },
    read: () => {
      const field = fieldWindow.getMean();
      const strengthUt = strengthWindow.getMean();
      if (field === null || strengthUt === null) return null;
      return { field, strengthUt, isDisturbed: monitor.isDisturbed() };
    },
  };
};
