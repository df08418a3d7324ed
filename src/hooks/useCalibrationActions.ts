import {
  resetCalibrations,
  setCalibrations,
  type UndoCalibrationChange,
} from '@/actions/calibration';
import type { CalibrationValues } from '@/domain/calibration/calibrations';
import { describeError } from '@/domain/errors';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { showToast } from '@/stores/toast.store';

import { useServices } from './useServices';

export const CALIBRATION_NOT_SAVED = 'The calibration was not saved.';
export const CALIBRATION_NOT_RESET = 'The calibration was not reset.';

interface CalibrationActions {
  saveValues: (values: CalibrationValues, reference: string, message?: string) => Promise<void>;
  resetValues: (keys: readonly CalibrationKey[]) => Promise<void>;
}

const confirmChange = (message: string, undoChange: UndoCalibrationChange): void => {
  const undo = (): Promise<void> =>
    undoChange().catch((error) =>
      showToast({ tone: 'error', message: describeError(error, 'The change was not undone.') }),
    );
  showToast({ tone: 'success', message, actions: [{ label: 'Undo', onPress: undo }] });
};

/** Each action confirms with a toast that offers Undo, and rejects on failure. */
export const useCalibrationActions = (): CalibrationActions => {
  const services = useServices();
  return {
    saveValues: async (values, reference, message = 'Calibration saved') =>
      confirmChange(message, await setCalibrations(services, values, reference)),
    resetValues: async (keys) =>
      confirmChange('Calibration reset', await resetCalibrations(services, keys)),
  };
};
