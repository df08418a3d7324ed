import { TextField } from '@/components/controls/TextField';
import { MAX_REFERENCE_LENGTH } from '@/domain/calibration/definitions';
import { describeExcessLength } from '@/domain/text/length';

interface ReferenceFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

const validateReference = (text: string): string | null =>
  describeExcessLength(text.trim(), MAX_REFERENCE_LENGTH);

export const isReferenceTooLong = (text: string): boolean => validateReference(text) !== null;

/** The note on what a value was calibrated against. Text past the limit is refused, never cut. */
export const ReferenceField = (fieldProps: ReferenceFieldProps) => (
  <TextField
    {...fieldProps}
    label="Reference used"
    placeholder="Instrument or certificate (optional)"
    returnKeyType="done"
    errorMessage={validateReference(fieldProps.value)}
  />
);
