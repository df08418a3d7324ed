import type { ReaderField } from './fields';
import type { Suggestion } from './suggestion';

export interface SuggestedItem {
  /** Identifies the suggestion for as long as its photo and its text stay the same. */
  key: string;
  suggestion: Suggestion;
  field?: ReaderField;
}

export interface ConfirmedItem {
  key: string;
  suggestion?: Suggestion;
  field: ReaderField;
}

/** A row of the review: a suggestion, a field that was typed, or a suggestion that was confirmed. */
export type FieldItem = SuggestedItem | ConfirmedItem;

/** The confirmed fields by item key, in the order of confirmation. */
export type ConfirmedFields = ReadonlyMap<string, ReaderField>;

/** The confirmed fields that belong to none of `items`: typed, or read before the frame moved. */
export const listDetachedItems = (
  confirmedFields: ConfirmedFields,
  items: readonly FieldItem[],
): ConfirmedItem[] =>
  [...confirmedFields]
    .filter(([key]) => !items.some((item) => item.key === key))
    .map(([key, field]) => ({ key, field }));

/** What an item shows: the confirmed field if there is one, else the suggestion. */
export type ItemContent =
  | { kind: 'quantity'; name: string; candidates: number[]; unit: string }
  | { kind: 'text'; name: string; text: string };

export const getItemContent = (item: FieldItem): ItemContent => {
  const content = item.field ?? (item as SuggestedItem).suggestion;
  return 'value' in content ? { ...content, candidates: [content.value] } : content;
};
