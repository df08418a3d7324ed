import type { Region } from './region';

export const READING_NAME = 'Reading';

/**
 * Why a suggestion needs a closer look:
 * - corrected: a letter was replaced by the digit that it resembles.
 * - uncertain: the digits, or the unit that they belong to, may be misread.
 */
export type SuggestionWarning = 'corrected' | 'uncertain';

interface SuggestionBase {
  name: string;
  /** Where it stands on the photo. */
  region: Region;
  warning: SuggestionWarning | null;
}

export interface QuantitySuggestion extends SuggestionBase {
  kind: 'quantity';
  /** More than one when the text is ambiguous, such as "1,450". */
  candidates: number[];
  unit: string;
  /** The characters as recognised. */
  sourceText: string;
}

export interface TextSuggestion extends SuggestionBase {
  kind: 'text';
  text: string;
}

/** A field read from the photo, which the user has yet to confirm. */
export type Suggestion = QuantitySuggestion | TextSuggestion;
