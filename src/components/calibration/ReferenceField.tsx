import { TextField } from '@/components/controls/TextField';
import { MAX_REFERENCE_LENGTH } from '@/domain/calibration/definitions';

interface ReferenceFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export const isReferenceTooLong = (text: string): boolean =>
  text.trim().length > MAX_REFERENCE_LENGTH;

/** The note on what a value was calibrated against. Text past the limit is refused, never cut. */
export const ReferenceField = (fieldProps: ReferenceFieldProps) => (
  <TextField
    {...fieldProps}
    label="Reference used"
    placeholder="Instrument or certificate (optional)"
    returnKeyType="done"
    errorMessage={
      isReferenceTooLong(fieldProps.value)
        ? `Use at most ${MAX_REFERENCE_LENGTH} characters. This has ${fieldProps.value.trim().length}.`
        : null
    }
  />
);
