import { InputError } from '@/domain/errors';

/** Counts code points, as SQLite's length() does in the tables' constraints. */
export const countCharacters = (text: string): number => [...text].length;

/** The user's message for text that is longer than `maxLength`, else null. */
export const describeExcessLength = (text: string, maxLength: number): string | null => {
  const characterCount = countCharacters(text);
  if (characterCount <= maxLength) return null;
  return `Use at most ${maxLength} characters. This has ${characterCount}.`;
};

/** Throws an InputError when `text` is longer than `maxLength`. The user also sees `fieldName`. */
export const assertMaxLength = (fieldName: string, text: string, maxLength: number): void => {
  const characterCount = countCharacters(text);
  if (characterCount <= maxLength) return;
  throw new InputError(
    `${fieldName} must have at most ${maxLength} characters, received ${characterCount}`,
    `Shorten the ${fieldName} to ${maxLength} characters.`,
  );
};
