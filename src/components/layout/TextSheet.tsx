import { useState } from 'react';

import { TextField } from '@/components/controls/TextField';
import { countCharacters, describeExcessLength } from '@/domain/text/length';

import { FormSheet } from './FormSheet';

interface TextSheetProps {
  title: string;
  label: string;
  initialText?: string;
  placeholder?: string;
  maxLength: number;
  isMultiline?: boolean;
  isRequired?: boolean;
  submitLabel: string;
  failureMessage: string;
  /** Receives the trimmed text. */
  onSubmit: (text: string) => Promise<unknown> | void;
  onClose: () => void;
}

/** Edits one text, such as a name or a note. Text past `maxLength` is refused, never cut. */
export const TextSheet = ({
  label,
  initialText = '',
  placeholder,
  maxLength,
  isMultiline = false,
  isRequired = false,
  onSubmit,
  ...sheetProps
}: TextSheetProps) => {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const errorMessage = describeExcessLength(trimmedText, maxLength);

  return (
    <FormSheet
      {...sheetProps}
      hasUnsavedInput={text !== initialText}
      isSubmitDisabled={errorMessage !== null || (isRequired && trimmedText === '')}
      onSubmit={() => onSubmit(trimmedText)}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        multiline={isMultiline}
        autoFocus
        hint={`${countCharacters(trimmedText)} of ${maxLength} characters`}
        errorMessage={errorMessage}
      />
    </FormSheet>
  );
};
