import { type CategoryUnit, UNIT_CATEGORIES } from './categories';

/** Spellings that people type, and the spelling in the unit tables. */
const SPELLINGS: [RegExp, string][] = [
  [/meter/g, 'metre'],
  [/liter/g, 'litre'],
  [/feet/g, 'foot'],
  [/inches/g, 'inch'],
  [/centigrade/g, 'celsius'],
  [/\bdeg ?([cfr])$/, '$1'],
  [/\buk\b/g, 'imperial'],
  [/\b(ft|in)[ .·-]?lbs?$/, 'lbf $1'],
  [/\blbs?[ .·-]?(ft|in)$/, 'lbf $1'],
  [/\blbs\b/g, 'lb'],
  [/μ/g, 'u'],
];

/** NFKD turns "m²" into "m2", "H₂O" into "H2O" and the micro sign into Greek mu. */
const splitWords = (text: string): string[] =>
  SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    text.normalize('NFKD').toLowerCase().trim(),
  ).match(/[a-z0-9]+/g) ?? [];

const SEARCH_INDEX = UNIT_CATEGORIES.flatMap((category) =>
  category.units.map((unit) => ({
    match: { category, unit },
    symbolKey: splitWords(unit.symbol).join(''),
    nameKey: splitWords(unit.name).join(''),
    words: splitWords(`${unit.symbol} ${unit.name} ${category.title}`),
  })),
);

/** Returns 0 for the best kind of match, and -1 for none. */
const rankEntry = (
  { match, symbolKey, nameKey, words }: (typeof SEARCH_INDEX)[number],
  query: string,
  queryWords: string[],
): number => {
  const queryKey = queryWords.join('');
  const isWordMatch = (queryWord: string) =>
    words.some((word) => word.startsWith(queryWord) || `${word}s` === queryWord);
  return [
    match.unit.symbol === query,
    queryKey !== '' && (symbolKey === queryKey || nameKey === queryKey),
    queryKey === '' ? match.unit.symbol.startsWith(query) : symbolKey.startsWith(queryKey),
    queryKey !== '' && queryWords.every(isWordMatch),
    queryKey !== '' && nameKey.includes(queryKey),
  ].indexOf(true);
};

/** Finds units of every category by symbol or name, best match first. An empty query lists all. */
export const searchUnits = (query: string): CategoryUnit[] => {
  const queryWords = splitWords(query);
  return SEARCH_INDEX.map((entry) => ({
    match: entry.match,
    rank: rankEntry(entry, query.trim(), queryWords),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ match }) => match);
};
