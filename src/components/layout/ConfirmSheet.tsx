import { AppText } from '@/components/display/AppText';

import { FormSheet } from './FormSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  failureMessage: string;
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export const ConfirmSheet = ({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) => (
  <FormSheet {...sheetProps} isDestructive submitLabel={confirmLabel} onSubmit={onConfirm}>
    <AppText color="secondary">{message}</AppText>
  </FormSheet>
);
