import { ButtonRow } from '@/components/controls/ButtonRow';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import {
  type ConfirmedFields,
  type FieldItem,
  listDetachedItems,
} from '@/domain/reader/fieldItems';
import type { ReadingComparison } from '@/domain/reader/previousReading';
import type { Suggestions } from '@/hooks/useSuggestions';

import { AnalysisStatus } from './AnalysisStatus';
import { ComparisonRow } from './ComparisonRow';
import { FieldRow } from './FieldRow';

const FRAME_HINT = 'Drag the frame and its corners to fit one row of digits.';

interface ReviewContentProps {
  suggestions: Suggestions;
  confirmedFields: ConfirmedFields;
  comparison: ReadingComparison | null;
  onEdit: (item: FieldItem) => void;
  onToggle: (item: FieldItem) => void;
  onRetake: () => void;
  onEnterManually: () => void;
}

/** What was read from the photo and what was typed, as rows to confirm. */
export const ReviewContent = ({
  suggestions: { text, display, displayItem, textItems },
  confirmedFields,
  comparison,
  onRetake,
  onEnterManually,
  ...rowProps
}: ReviewContentProps) => {
  const detachedItems = listDetachedItems(
    confirmedFields,
    displayItem ? [displayItem, ...textItems] : textItems,
  );
  const manualEntry = { label: 'Type a reading', onPress: onEnterManually };
  const hasEmptyFrame = display.status === 'done' && !displayItem;
  const isNothingRecognized =
    text.status === 'done' &&
    textItems.length === 0 &&
    (hasEmptyFrame || display.status === 'idle');

  return (
    <>
      {displayItem && (
        <Section
          footer={displayItem.suggestion.warning && !displayItem.field ? FRAME_HINT : undefined}
        >
          <FieldRow item={displayItem} isProminent {...rowProps} />
        </Section>
      )}
      {detachedItems.length > 0 && (
        <Section>
          {detachedItems.map((item) => (
            <FieldRow
              key={item.key}
              item={item}
              isProminent={!displayItem && detachedItems.length === 1}
              {...rowProps}
            />
          ))}
        </Section>
      )}
      <AnalysisStatus analysis={display} target="the display" manualEntry={manualEntry} />
      {comparison && <ComparisonRow comparison={comparison} />}
      {isNothingRecognized && confirmedFields.size === 0 && (
        <>
          <Banner
            tone="warning"
            title="Nothing recognised — retake closer"
            message={
              hasEmptyFrame ? FRAME_HINT : 'Hold the phone square to the plate and avoid glare.'
            }
          />
          <ButtonRow buttons={[{ label: 'Retake photo', onPress: onRetake }, manualEntry]} />
        </>
      )}
      {hasEmptyFrame && !isNothingRecognized && (
        <Banner
          tone="info"
          icon="crop"
          title="No display digits in the frame"
          message={FRAME_HINT}
        />
      )}
      <AnalysisStatus analysis={text} target="the text" manualEntry={manualEntry} />
      {textItems.length > 0 && (
        <Section title="Text on the photo · tick what to save">
          {textItems.map((item) => (
            <FieldRow key={item.key} item={item} {...rowProps} />
          ))}
        </Section>
      )}
    </>
  );
};
