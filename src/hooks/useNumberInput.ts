import { useState } from 'react';

import { describeParseFailure, parseDecimal } from '@/domain/numbers/parse';

import { useDisplayPreferences } from './useDisplayPreferences';

export interface NumberInput {
  /** Null while the text is empty, is not a number, or fails validation. */
  value: number | null;
  /** Spread these on a NumberField. */
  fieldProps: { value: string; onChangeText: (text: string) => void; errorMessage: string | null };
}

// What a field holds before its first digit is typed.
const INCOMPLETE_NUMBER_PATTERN = /^\s*[-−+]?[.,]?\s*$/;

/** @param validate Returns the user's message for a number that is not allowed, else null. */
export const useNumberInput = (
  initialText = '',
  validate?: (value: number) => string | null,
): NumberInput => {
  const { decimalSeparator } = useDisplayPreferences();
  const [text, setText] = useState(initialText);
  const result = parseDecimal(text, decimalSeparator);

  const getErrorMessage = (): string | null => {
    if (result.isValid) return validate?.(result.value) ?? null;
    if (INCOMPLETE_NUMBER_PATTERN.test(text)) return null;
    return describeParseFailure(result, decimalSeparator);
  };

  const errorMessage = getErrorMessage();
  return {
    value: result.isValid && errorMessage === null ? result.value : null,
    fieldProps: { value: text, onChangeText: setText, errorMessage },
  };
};
