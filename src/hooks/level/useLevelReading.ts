import { useCallback } from 'react';

import { detectPose, type Pose, type PoseMode } from '@/domain/level/pose';
import { computeLevelReading, type LevelReading } from '@/domain/level/reading';
import { createFieldTracker, createGravityTracker } from '@/domain/level/trackers';
import { getLiveReading, type SensorStatus, useSensorReading } from '@/hooks/useSensorReading';
import { useCalibrationStore } from '@/stores/calibration.store';

interface LevelState {
  liveReading: LevelReading | null;
  accelerometerStatus: SensorStatus;
  magnetometerStatus: SensorStatus;
}

const createPoseTracker = (poseMode: PoseMode) => {
  const gravityTracker = createGravityTracker();
  let pose: Pose | null = null;
  return {
    append: gravityTracker.append,
    read: () => {
      const estimate = gravityTracker.read();
      if (estimate === null) return null;
      pose = detectPose(estimate.gravity, poseMode, pose);
      return { estimate, pose };
    },
  };
};

/** The level works without the magnetometer: its reading then has no heading. */
export const useLevelReading = (poseMode: PoseMode): LevelState => {
  const calibrations = useCalibrationStore((store) => store.calibrations);
  const createProcessor = useCallback(() => createPoseTracker(poseMode), [poseMode]);
  const accelerometer = useSensorReading('accelerometer', createProcessor);
  const magnetometer = useSensorReading('magnetometer', createFieldTracker, {
    isEnabled: accelerometer.status !== 'notFitted',
  });
  const attitude = getLiveReading(accelerometer);

  return {
    liveReading:
      attitude &&
      computeLevelReading(
        attitude.estimate,
        getLiveReading(magnetometer),
        attitude.pose,
        calibrations,
      ),
    accelerometerStatus: accelerometer.status,
    magnetometerStatus: magnetometer.status,
  };
};
