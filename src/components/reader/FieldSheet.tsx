import { useState } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/controls/ButtonRow';
import { NumberField } from '@/components/controls/NumberField';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextField } from '@/components/controls/TextField';
import { FormSheet } from '@/components/layout/FormSheet';
import { formatSignificant, joinUnit } from '@/domain/numbers/format';
import { MAX_READING_DIGITS } from '@/domain/reader/description';
import type { ItemContent } from '@/domain/reader/fieldItems';
import {
  MAX_FIELD_NAME_LENGTH,
  MAX_FIELD_TEXT_LENGTH,
  MAX_FIELD_UNIT_LENGTH,
  type ReaderField,
} from '@/domain/reader/fields';
import { compareWithPrevious, type PreviousReading } from '@/domain/reader/previousReading';
import { READING_NAME, type Suggestion } from '@/domain/reader/suggestion';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useNumberInput } from '@/hooks/useNumberInput';
import type { TemporaryImage } from '@/services/images';

import { CommonUnits } from './CommonUnits';
import { ComparisonRow } from './ComparisonRow';
import { SuggestionSource } from './SuggestionSource';

const KINDS = [
  { value: 'quantity', label: 'Number' },
  { value: 'text', label: 'Text' },
] as const;

interface FieldSheetProps {
  content: ItemContent;
  /** What the field was read from; neither for a field that the user types. */
  photo?: TemporaryImage;
  suggestion?: Suggestion;
  previousReadings: PreviousReading[];
  onConfirm: (field: ReaderField) => void;
  onClose: () => void;
}

/** Where the user confirms or edits one field. */
export const FieldSheet = ({
  content,
  photo,
  suggestion,
  previousReadings,
  onConfirm,
  onClose,
}: FieldSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const choices = (content.kind === 'quantity' ? content.candidates : []).map((value) =>
    formatSignificant(value, MAX_READING_DIGITS, decimalSeparator, { plain: true }),
  );
  // Each kind starts from the recognised characters, so switching keeps leading zeros.
  const sourceText = suggestion?.kind === 'quantity' ? suggestion.sourceText : '';
  const initial =
    content.kind === 'quantity'
      ? { ...content, text: sourceText, numberText: choices.length === 1 ? choices[0] : '' }
      : { ...content, unit: '', numberText: /\d/.test(content.text) ? content.text : '' };

  const [kind, setKind] = useState(content.kind);
  const [name, setName] = useState(initial.name);
  const [unit, setUnit] = useState(initial.unit);
  const [text, setText] = useState(initial.text);
  const { value, fieldProps: numberProps } = useNumberInput(initial.numberText);

  const getField = (): ReaderField | null => {
    if (name.trim() === '') return null;
    if (kind === 'text') return text.trim() === '' ? null : { kind, name, text };
    return value === null ? null : { kind, name, value, unit: unit.trim() };
  };
  const field = getField();
  const comparison = compareWithPrevious(
    field?.kind === 'quantity' ? field : null,
    previousReadings,
  );
  const isComparable =
    kind === 'quantity' && (name === READING_NAME || comparison?.difference != null);
  const isTyped = choices.length === 0 && content.kind === 'quantity';
  const isNumberEdited =
    numberProps.value !== initial.numberText && !choices.includes(numberProps.value);

  return (
    <FormSheet
      title={isTyped ? 'Type a reading' : 'Confirm or edit'}
      submitLabel="Confirm"
      failureMessage="The field was not added."
      isSubmitDisabled={field === null}
      hasUnsavedInput={
        isNumberEdited || text !== initial.text || name !== initial.name || unit !== initial.unit
      }
      onSubmit={() => void (field && onConfirm(field))}
      onClose={onClose}
    >
      {photo && suggestion && <SuggestionSource photo={photo} suggestion={suggestion} />}
      {kind === 'text' ? (
        <TextField
          label="Text"
          value={text}
          onChangeText={setText}
          maxLength={MAX_FIELD_TEXT_LENGTH}
          autoCorrect={false}
          autoCapitalize="characters"
        />
      ) : (
        <>
          {choices.length > 1 && (
            <ButtonRow
              buttons={choices.map((choice) => ({
                label: joinUnit(choice, unit),
                icon: choice === numberProps.value ? 'radiobox-marked' : 'radiobox-blank',
                onPress: () => numberProps.onChangeText(choice),
              }))}
            />
          )}
          <NumberField label="Value" isLarge allowsNegative autoFocus={isTyped} {...numberProps} />
        </>
      )}
      {comparison && isComparable && <ComparisonRow comparison={comparison} />}
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <TextField
            label="Name"
            value={name}
            onChangeText={setName}
            maxLength={MAX_FIELD_NAME_LENGTH}
            errorMessage={name.trim() === '' ? 'Enter a name.' : null}
          />
        </View>
        {kind === 'quantity' && (
          <View className="flex-1">
            <TextField
              label="Unit"
              value={unit}
              onChangeText={setUnit}
              maxLength={MAX_FIELD_UNIT_LENGTH}
              autoCorrect={false}
              autoCapitalize="none"
            />
          </View>
        )}
      </View>
      {kind === 'quantity' && initial.unit === '' && <CommonUnits unit={unit} onChange={setUnit} />}
      <SegmentedControl label="Save as" options={KINDS} value={kind} onChange={setKind} />
    </FormSheet>
  );
};
