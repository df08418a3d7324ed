import { useState } from 'react';

import { NumberField } from '@/components/controls/NumberField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { FormSheet } from '@/components/layout/FormSheet';
import {
  CALIBRATION_DEFINITIONS,
  formatCalibration,
  formatCalibrationRange,
  validateDerivedCalibration,
} from '@/domain/calibration/definitions';
import type { CalibrationKey } from '@/domain/measurements/measurement';
import { CALIBRATION_NOT_SAVED, useCalibrationActions } from '@/hooks/useCalibrationActions';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useNumberInput } from '@/hooks/useNumberInput';
import { useCalibrationStore } from '@/stores/calibration.store';

import { isReferenceTooLong, ReferenceField } from './ReferenceField';
import { ResetButton } from './ResetButton';
import { useCalibrationInput } from './useCalibrationInput';

/** How a tool turns the reading of a reference instrument into its calibration value. */
interface CalibrationDerivation {
  /** "Reference meter shows" */
  label: string;
  unit: string;
  /** Below the field, such as what the phone reads now. */
  hint?: string;
  initialText?: string;
  allowsNegative?: boolean;
  /** Called on each render. A string is the reason, for the user, why there is no value. */
  deriveValue: (referenceReading: number) => number | string;
}

interface CalibrationSheetProps {
  calibrationKey: CalibrationKey;
  /** Without it the value can only be typed. */
  derivation?: CalibrationDerivation;
  initialReference?: string;
  onSaved?: () => void;
  onClose: () => void;
}

const METHOD_OPTIONS = [
  { value: 'derived', label: 'From a reference' },
  { value: 'typed', label: 'Type the value' },
] as const;

/** Sets or resets one calibration value. It is open for as long as it is mounted. */
export const CalibrationSheet = ({
  calibrationKey: key,
  derivation,
  initialReference,
  onSaved,
  onClose,
}: CalibrationSheetProps) => {
  const { label, unit, min, purpose } = CALIBRATION_DEFINITIONS[key];
  const { decimalSeparator } = useDisplayPreferences();
  const { saveValues } = useCalibrationActions();
  const stored = useCalibrationStore(({ calibrations }) => calibrations[key]);
  const startingReference = initialReference ?? stored?.reference ?? '';
  const [reference, setReference] = useState(startingReference);
  const [method, setMethod] = useState<'derived' | 'typed'>('derived');

  const typedInput = useCalibrationInput(key);
  const initialReadingText = derivation?.initialText ?? '';
  const readingInput = useNumberInput(initialReadingText, (reading) => {
    const result = derivation?.deriveValue(reading) ?? null;
    return typeof result === 'number'
      ? validateDerivedCalibration(key, result, decimalSeparator)
      : result;
  });

  const isDerived = derivation !== undefined && method === 'derived';
  const derivedResult =
    readingInput.value === null ? null : derivation?.deriveValue(readingInput.value);
  const derivedValue = typeof derivedResult === 'number' ? derivedResult : null;
  const value = isDerived ? derivedValue : typedInput.value;

  const save = async (): Promise<void> => {
    if (value === null) return;
    await saveValues({ [key]: value }, reference);
    onSaved?.();
  };

  return (
    <FormSheet
      title={label}
      submitLabel="Save calibration"
      failureMessage={CALIBRATION_NOT_SAVED}
      isSubmitDisabled={value === null || isReferenceTooLong(reference)}
      hasUnsavedInput={
        typedInput.isEdited ||
        readingInput.fieldProps.value !== initialReadingText ||
        reference !== startingReference
      }
      onSubmit={save}
      onClose={onClose}
    >
      <AppText color="secondary">{purpose}</AppText>
      {derivation && (
        <SegmentedControl
          label="Method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={setMethod}
        />
      )}
      {isDerived ? (
        <NumberField
          {...readingInput.fieldProps}
          label={derivation.label}
          unit={derivation.unit}
          hint={derivation.hint}
          allowsNegative={derivation.allowsNegative}
        />
      ) : (
        <NumberField
          {...typedInput.fieldProps}
          label="Value"
          unit={unit}
          allowsNegative={min < 0}
          hint={`A value ${formatCalibrationRange(key, decimalSeparator)}`}
        />
      )}
      {isDerived && value !== null && (
        <Banner
          tone="info"
          icon="equal"
          message={`${label} ${formatCalibration(key, value, decimalSeparator)}`}
        />
      )}
      <ReferenceField value={reference} onChangeText={setReference} />
      {stored && <ResetButton keys={[key]} onReset={onClose} />}
    </FormSheet>
  );
};
