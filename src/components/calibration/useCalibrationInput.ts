import { CALIBRATION_DEFINITIONS, validateCalibration } from '@/domain/calibration/definitions';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { formatFixed } from '@/domain/numbers/format';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { type NumberInput, useNumberInput } from '@/hooks/useNumberInput';
import { useCalibrationStore } from '@/stores/calibration.store';

/** A range-checked number input that starts with the stored value of `key`. */
export const useCalibrationInput = (key: CalibrationKey): NumberInput & { isEdited: boolean } => {
  const { decimalSeparator } = useDisplayPreferences();
  const storedValue = useCalibrationStore(({ calibrations }) => calibrations[key]?.value);
  const initialText =
    storedValue === undefined
      ? ''
      : formatFixed(storedValue, CALIBRATION_DEFINITIONS[key].fractionDigits, decimalSeparator, {
          plain: true,
          keepTrailingZeros: false,
        });
  const input = useNumberInput(initialText, (value) =>
    validateCalibration(key, value, decimalSeparator),
  );
  return { ...input, isEdited: input.fieldProps.value !== initialText };
};
