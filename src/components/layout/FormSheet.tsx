import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { useAction } from '@/hooks/useAction';

import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** The sheet closes when this resolves. It stays open, and shows why, when this rejects. */
  onSubmit: () => Promise<unknown> | void;
  /** What did not happen when `onSubmit` rejects, such as "The note was not saved." */
  failureMessage: string;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** Closing would lose typed text, so the sheet asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with one action. */
export const FormSheet = ({
  title,
  submitLabel,
  onSubmit,
  failureMessage,
  isSubmitDisabled = false,
  isDestructive = false,
  hasUnsavedInput = false,
  onClose,
  children,
}: FormSheetProps) => {
  const action = useAction(failureMessage, 'inline');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submit = async (): Promise<void> => {
    if (await action.run(async () => onSubmit())) onClose();
  };

  const requestClose = (): void => {
    if (action.isRunning) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  };

  const discardPrompt = (
    <>
      <AppText variant="strong" role="alert">
        Discard what you typed?
      </AppText>
      <ButtonRow
        buttons={[
          { label: 'Keep editing', onPress: () => setIsConfirmingDiscard(false) },
          { label: 'Discard', variant: 'danger', onPress: onClose },
        ]}
      />
    </>
  );

  const submitControls = (
    <>
      {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isSubmitDisabled}
        isBusy={action.isRunning}
        onPress={submit}
      />
      {isDestructive && <Button label="Cancel" onPress={requestClose} />}
    </>
  );

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardPrompt : submitControls}
    >
      {children}
    </Sheet>
  );
};
