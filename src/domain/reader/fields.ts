import type { MeasurementDraft } from '@/domain/measurements/measurement';

import { READING_NAME, type Suggestion } from './suggestion';

export const MAX_FIELD_NAME_LENGTH = 40;
export const MAX_FIELD_UNIT_LENGTH = 16;
export const MAX_FIELD_TEXT_LENGTH = 200;

export interface QuantityField {
  kind: 'quantity';
  name: string;
  value: number;
  unit: string;
}

interface TextField {
  kind: 'text';
  name: string;
  text: string;
}

/** A field that the user has confirmed. */
export type ReaderField = QuantityField | TextField;

/** The field that `suggestion` gives unedited, or null if the user has to look at it first. */
export const acceptSuggestion = (suggestion: Suggestion): ReaderField | null => {
  const { name, warning } = suggestion;
  if (warning !== null) return null;
  if (suggestion.kind === 'text') return { kind: 'text', name, text: suggestion.text };
  const { candidates, unit } = suggestion;
  return candidates.length === 1 ? { kind: 'quantity', name, value: candidates[0], unit } : null;
};

/** Names become object keys, and parsers drop `__proto__` from an object that they read. */
const normalizeName = (name: string): string =>
  name.replace(/^[\s_]+|[\s_]+$/g, '').replace(/\s+/g, ' ') || READING_NAME;

/** Numbers the repeats of a name: "Voltage", "Voltage 2". */
const assignUniqueNames = (fields: readonly ReaderField[]): ReaderField[] => {
  const usedNames = new Set<string>();
  return fields.map((field) => {
    const baseName = normalizeName(field.name);
    let name = baseName;
    for (let count = 2; usedNames.has(name); count++) name = `${baseName} ${count}`;
    usedNames.add(name);
    return { ...field, name };
  });
};

export const buildReaderDraft = (
  fields: readonly ReaderField[],
): MeasurementDraft & { textFields: Record<string, string> } => {
  const namedFields = assignUniqueNames(fields);
  const quantities = namedFields.filter((field) => field.kind === 'quantity');
  const texts = namedFields.filter((field) => field.kind === 'text');
  return {
    tool: 'ocr',
    values: Object.fromEntries(quantities.map(({ name, value }) => [name, value])),
    units: Object.fromEntries(quantities.map(({ name, unit }) => [name, unit.trim()])),
    textFields: Object.fromEntries(texts.map(({ name, text }) => [name, text.trim()])),
  };
};
