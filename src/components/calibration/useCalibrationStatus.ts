import type { ButtonProps } from '@/components/controls/Button';
import type { Status } from '@/components/tools/StatusIndicators';
import { CALIBRATION_DEFINITIONS, formatCalibration } from '@/domain/calibration/definitions';
import { formatProvenance } from '@/domain/calibration/provenance';
import type { Calibration } from '@/domain/measurements/measurement';
import { useAction } from '@/hooks/useAction';
import { CALIBRATION_NOT_RESET, useCalibrationActions } from '@/hooks/useCalibrationActions';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface CalibrationStatusOptions {
  /** The calibrations behind the reading on screen, which may be a held one. */
  appliedCalibrations: Calibration[];
  /** What the reading means without a calibration, and how to get one. */
  uncalibratedExplanation: string;
  /** Omit it where the tool cannot be calibrated. */
  onCalibrate?: () => void;
}

/** The "Calibrated" or "Not calibrated" indicator of a tool, with Calibrate and Reset. */
export const useCalibrationStatus = ({
  appliedCalibrations,
  uncalibratedExplanation,
  onCalibrate,
}: CalibrationStatusOptions): Status => {
  const { decimalSeparator } = useDisplayPreferences();
  const { resetValues } = useCalibrationActions();
  const resetAction = useAction(CALIBRATION_NOT_RESET);

  const isCalibrated = appliedCalibrations.length > 0;
  const actions: ButtonProps[] = onCalibrate
    ? [
        {
          label: isCalibrated ? 'Calibrate again' : 'Calibrate',
          variant: 'primary',
          onPress: onCalibrate,
        },
      ]
    : [];

  if (!isCalibrated) {
    return {
      id: 'calibration',
      label: 'Not calibrated',
      tone: 'idle',
      explanation: uncalibratedExplanation,
      actions,
    };
  }

  const valueLines = appliedCalibrations.map(
    ({ key, value }) =>
      `${CALIBRATION_DEFINITIONS[key].label} ${formatCalibration(key, value, decimalSeparator)}`,
  );
  const provenanceLines = new Set(appliedCalibrations.map(formatProvenance));
  const reset = () => resetAction.run(() => resetValues(appliedCalibrations.map(({ key }) => key)));

  return {
    id: 'calibration',
    label: 'Calibrated',
    tone: 'active',
    explanation: [...valueLines, ...provenanceLines].join('\n'),
    actions: [...actions, { label: 'Reset', variant: 'danger', onPress: reset }],
  };
};
