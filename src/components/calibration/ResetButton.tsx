import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { useAction } from '@/hooks/useAction';
import { CALIBRATION_NOT_RESET, useCalibrationActions } from '@/hooks/useCalibrationActions';

interface ResetButtonProps {
  keys: readonly CalibrationKey[];
  onReset: () => void;
}

/** For use inside a sheet, which would cover an error toast. */
export const ResetButton = ({ keys, onReset }: ResetButtonProps) => {
  const { resetValues } = useCalibrationActions();
  const action = useAction(CALIBRATION_NOT_RESET, 'inline');

  const reset = async (): Promise<void> => {
    if (await action.run(() => resetValues(keys))) onReset();
  };

  return (
    <>
      {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
      <Button label="Reset" variant="danger" isBusy={action.isRunning} onPress={reset} />
    </>
  );
};
