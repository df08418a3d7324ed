import { useState } from 'react';
import { View } from 'react-native';

import { saveMeasurementWithPhoto } from '@/actions/readerPhotos';
import { IconButton } from '@/components/controls/IconButton';
import { AppText } from '@/components/display/AppText';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { FormSheet } from '@/components/layout/FormSheet';
import { createSaveControl } from '@/components/tools/liveControls';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { LOWER_THAN_PREVIOUS_FLAG } from '@/domain/reader/description';
import type { ConfirmedFields, FieldItem } from '@/domain/reader/fieldItems';
import { acceptSuggestion, buildReaderDraft, type ReaderField } from '@/domain/reader/fields';
import {
  compareWithPrevious,
  getMainReading,
  type PreviousReading,
} from '@/domain/reader/previousReading';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { CaptureState } from '@/hooks/useCapture';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';
import { useServices } from '@/hooks/useServices';
import { useSuggestions } from '@/hooks/useSuggestions';

import { AnnotatedPhoto } from './AnnotatedPhoto';
import { ComparisonRow } from './ComparisonRow';
import { ReviewContent } from './ReviewContent';
import { ReviewLayout } from './ReviewLayout';
import { type SubjectProps, SubjectSelector } from './SubjectSelector';
import { ZoomablePhoto } from './ZoomablePhoto';

interface ReviewStepProps extends SubjectProps {
  captureState: CaptureState;
  confirmedFields: ConfirmedFields;
  previousReadings: PreviousReading[];
  /** A null `field` withdraws the confirmation. */
  onFieldChange: (key: string, field: ReaderField | null) => void;
  onEdit: (item: FieldItem) => void;
  onEnterManually: () => void;
  /** Called after a save, and when the user gives up the photo. */
  onFinish: () => void;
}

export const ReviewStep = ({
  captureState: { capture, isBusy, rotate },
  confirmedFields,
  previousReadings,
  onFieldChange,
  onEdit,
  onEnterManually,
  onFinish,
  ...subjectProps
}: ReviewStepProps) => {
  const services = useServices();
  const saveMeasurement = useSaveMeasurement();
  const [dialog, setDialog] = useState<'discard' | 'lowerReading' | 'zoom' | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const suggestions = useSuggestions(capture, {
    subject: subjectProps.subject,
    confirmedFields,
    defaultUnit: previousReadings[0]?.unit ?? '',
  });
  const { displayItem } = suggestions;
  const hasFields = confirmedFields.size > 0;
  const draft = buildReaderDraft([...confirmedFields.values()]);
  const comparison = compareWithPrevious(getMainReading(draft), previousReadings);
  const isLowerThanPrevious = (comparison?.difference ?? 0) < 0;
  const isLocked = isBusy || isSaving;
  const closeDialog = (): void => setDialog(null);

  const save = async (): Promise<void> => {
    setIsSaving(true);
    const flags = isLowerThanPrevious ? [LOWER_THAN_PREVIOUS_FLAG] : [];
    const { status } = await saveMeasurement(
      { ...draft, flags },
      capture
        ? { persist: (entry) => saveMeasurementWithPhoto(services, entry, capture.photo) }
        : {},
    );
    setIsSaving(false);
    if (status === 'saved') onFinish();
  };

  const toggleItem = (item: FieldItem): void => {
    const field = item.suggestion && acceptSuggestion(item.suggestion);
    if (item.field) onFieldChange(item.key, null);
    else if (field) onFieldChange(item.key, field);
    else onEdit(item);
  };

  const requestFinish = (): void => {
    if (isLocked) return;
    if (hasFields) setDialog('discard');
    else onFinish();
  };
  useBackHandler(requestFinish);

  const saveControl = createSaveControl(
    isLowerThanPrevious ? () => setDialog('lowerReading') : save,
    !hasFields || isLocked,
  );
  if (confirmedFields.size > 1) saveControl.label = `Save ${confirmedFields.size} fields`;

  return (
    <ToolLayout
      toolId="reader"
      leadingAction={{ icon: 'arrow-left', label: 'Back', onPress: requestFinish }}
      isScrollable={false}
      controls={{
        left: {
          icon: 'camera-retake-outline',
          label: capture ? 'Retake' : 'Camera',
          onPress: requestFinish,
          isDisabled: isLocked,
        },
        primary:
          displayItem && !hasFields
            ? { icon: 'check', label: 'Check reading', onPress: () => onEdit(displayItem) }
            : saveControl,
        right: { icon: 'keyboard-outline', label: 'Type', onPress: onEnterManually },
      }}
    >
      <ReviewLayout
        photo={
          capture && (
            <>
              <View className="flex-row items-center">
                <View className="flex-1 pr-1">
                  <SubjectSelector {...subjectProps} />
                </View>
                <IconButton
                  icon="rotate-right"
                  label="Rotate photo"
                  onPress={rotate}
                  isDisabled={isLocked}
                />
                <IconButton
                  icon="magnify-plus-outline"
                  label="Enlarge photo"
                  onPress={() => setDialog('zoom')}
                />
              </View>
              <AnnotatedPhoto
                photo={capture.photo}
                items={suggestions.textItems}
                onPressItem={onEdit}
                frame={suggestions.frame}
                onFrameChange={suggestions.setFrame}
              />
            </>
          )
        }
      >
        <ReviewContent
          suggestions={suggestions}
          confirmedFields={confirmedFields}
          comparison={comparison}
          onEdit={onEdit}
          onToggle={toggleItem}
          onRetake={requestFinish}
          onEnterManually={onEnterManually}
        />
      </ReviewLayout>
      {dialog === 'zoom' && capture && (
        <ZoomablePhoto uri={capture.photo.uri} onClose={closeDialog} />
      )}
      {dialog === 'discard' && (
        <ConfirmSheet
          title="Discard this reading?"
          message="What you confirmed has not been saved."
          confirmLabel="Discard"
          failureMessage="The reading was not discarded."
          onConfirm={onFinish}
          onClose={closeDialog}
        />
      )}
      {dialog === 'lowerReading' && comparison && (
        <FormSheet
          title="Lower than the last reading"
          submitLabel="Save lower reading"
          failureMessage="The reading was not saved."
          onSubmit={save}
          onClose={closeDialog}
        >
          <AppText color="secondary">
            Check the digits and the decimal point. Save it if the meter was replaced or reset, or
            if its value can fall.
          </AppText>
          <ComparisonRow comparison={comparison} />
        </FormSheet>
      )}
    </ToolLayout>
  );
};
