/** Counts code points, as SQLite's length() does in the tables' constraints. */
export const countCharacters = (text: string): number => [...text].length;

/** The user's message for text that is longer than `maxLength`, else null. */
export const describeExcessLength = (text: string, maxLength: number): string | null => {
  const characterCount = countCharacters(text);
  if (characterCount <= maxLength) return null;
  return `Use at most ${maxLength} characters. This has ${characterCount}.`;
};
