import { useState } from 'react';

import { CameraStep } from '@/components/reader/CameraStep';
import { FieldSheet } from '@/components/reader/FieldSheet';
import { ReviewStep } from '@/components/reader/ReviewStep';
import {
  type ConfirmedFields,
  type FieldItem,
  getItemContent,
  type ItemContent,
} from '@/domain/reader/fieldItems';
import type { ReaderField } from '@/domain/reader/fields';
import type { ReaderSubject } from '@/domain/reader/frame';
import { READING_NAME, type Suggestion } from '@/domain/reader/suggestion';
import { useCapture } from '@/hooks/useCapture';
import { usePointChange } from '@/hooks/usePointChange';
import { usePreviousReadings } from '@/hooks/usePreviousReadings';
import { useServices } from '@/hooks/useServices';

interface EditedItem {
  key: string;
  content: ItemContent;
  suggestion?: Suggestion;
}

export const ReaderScreen = () => {
  const { system } = useServices();
  const captureState = useCapture();
  const previousReadings = usePreviousReadings();
  const [subject, setSubject] = useState<ReaderSubject>('display');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [confirmedFields, setConfirmedFields] = useState<ConfirmedFields>(new Map());
  const [editedItem, setEditedItem] = useState<EditedItem | null>(null);

  const changeField = (key: string, field: ReaderField | null): void =>
    setConfirmedFields((fields) => {
      const newFields = new Map(fields);
      if (field) newFields.set(key, field);
      else newFields.delete(key);
      return newFields;
    });

  const editItem = (item: FieldItem): void =>
    setEditedItem({ key: item.key, content: getItemContent(item), suggestion: item.suggestion });

  const enterManually = (): void => {
    const unit = previousReadings[0]?.unit ?? '';
    const content: ItemContent = { kind: 'quantity', name: READING_NAME, candidates: [], unit };
    setEditedItem({ key: system.createId(), content });
  };

  const returnToCamera = (): void => {
    captureState.discard();
    setConfirmedFields(new Map());
  };

  // A photo of one meter must not be saved to the next.
  usePointChange(returnToCamera);

  const stepProps = {
    captureState,
    subject,
    onSubjectChange: setSubject,
    onEnterManually: enterManually,
  };

  return (
    <>
      {captureState.capture || confirmedFields.size > 0 ? (
        <ReviewStep
          {...stepProps}
          confirmedFields={confirmedFields}
          previousReadings={previousReadings}
          onFieldChange={changeField}
          onEdit={editItem}
          onFinish={returnToCamera}
        />
      ) : (
        <CameraStep {...stepProps} isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />
      )}
      {editedItem && (
        <FieldSheet
          content={editedItem.content}
          photo={captureState.capture?.photo}
          suggestion={editedItem.suggestion}
          previousReadings={previousReadings}
          onConfirm={(field) => changeField(editedItem.key, field)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};
