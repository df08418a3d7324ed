const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Gives one key to texts that differ only in case, spacing or Unicode form. Upper case comes last
 * because it merges ß with ss and ς with σ. Keys are stored, so a change here needs a migration.
 */
export const foldCase = (text: string): string =>
  text.normalize('NFKD').toLowerCase().toUpperCase().replace(/\s+/g, ' ').trim();

/** `foldCase`, and also ignores accents and the typographic quotes that phone keyboards insert. */
export const foldForSearch = (text: string): string =>
  foldCase(text).replace(COMBINING_ACCENTS, '').replace(/[‘’]/g, "'").replace(/[“”„]/g, '"');
