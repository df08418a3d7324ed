import { TextSheet } from '@/components/layout/TextSheet';
import { MAX_BASELINE_NAME_LENGTH } from '@/domain/vibration/baseline';

interface BaselineNameSheetProps {
  title: string;
  initialName: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export const BaselineNameSheet = ({ initialName, ...sheetProps }: BaselineNameSheetProps) => (
  <TextSheet
    {...sheetProps}
    label="Baseline name"
    placeholder="Machine and position"
    initialText={initialName}
    maxLength={MAX_BASELINE_NAME_LENGTH}
    isRequired
    submitLabel="Save baseline"
    failureMessage="The baseline was not saved."
  />
);
