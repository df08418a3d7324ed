import type { LevelReading } from '@/domain/level/reading';
import { computeZero, validateZero } from '@/domain/level/zero';
import { useAction } from '@/hooks/useAction';
import { CALIBRATION_NOT_SAVED, useCalibrationActions } from '@/hooks/useCalibrationActions';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { showToast } from '@/stores/toast.store';

import { type SteadyCapture, useSteadyCapture } from './useSteadyCapture';

const SETTLE_TIMEOUT_MS = 8000;

/** Stores the current attitude as level, once the phone has settled from the tap. */
export const useZeroCapture = (liveReading: LevelReading | null): SteadyCapture => {
  const { decimalSeparator } = useDisplayPreferences();
  const { saveValues } = useCalibrationActions();
  const action = useAction(CALIBRATION_NOT_SAVED);

  /** Shows the reason when it returns false. */
  const acceptReading = ({ gravity, pose }: LevelReading): boolean => {
    const message = validateZero(gravity, pose, decimalSeparator);
    if (message !== null) showToast({ tone: 'error', message });
    return message === null;
  };

  const capture = useSteadyCapture(liveReading, {
    timeoutMs: SETTLE_TIMEOUT_MS,
    onCapture: (reading) => {
      if (!acceptReading(reading)) return;
      const zero = computeZero(reading.gravity, reading.pose);
      action.run(() => saveValues(zero, 'Zeroed on a surface', 'This surface now reads 0°'));
    },
    onTimeout: () =>
      showToast({
        tone: 'error',
        message: 'Zero was not set because the phone kept moving. Rest it on the surface first.',
      }),
  });

  return {
    ...capture,
    start: () => {
      if (liveReading !== null && acceptReading(liveReading)) capture.start();
    },
  };
};
