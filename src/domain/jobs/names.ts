import { InputError } from '@/domain/errors';
import { foldForSearch } from '@/domain/text/fold';
import { countCharacters } from '@/domain/text/length';

const MAX_POINTS_PER_JOB = 500;

const BULLET_PATTERN = /^[-–•*·] /;
const LIST_NUMBER_PATTERN = /^(\d+)[.)] /;

/** Collapses white space, which includes the tabs of cells pasted from a spreadsheet. */
const normalizeName = (text: string): string => text.replace(/\s+/g, ' ').trim();

const assertNameLength = (name: string, maxLength: number): void => {
  const length = countCharacters(name);
  if (length === 0) throw new InputError('name must not be empty', 'Enter a name.');
  if (length > maxLength) {
    throw new InputError(
      `name must have at most ${maxLength} characters, received ${length}`,
      `“${[...name].slice(0, 24).join('')}…” is too long. Use at most ${maxLength} characters.`,
    );
  }
};

/**
 * Returns the normalised names, or throws an InputError that names the first one that is empty,
 * too long, in `namesInUse` or repeated. Case and accents do not make two names different.
 */
export const validateNames = (
  texts: string[],
  maxLength: number,
  namesInUse: string[],
): string[] => {
  const foldedNames = new Set(namesInUse.map(foldForSearch));
  return texts.map(normalizeName).map((name) => {
    assertNameLength(name, maxLength);
    if (foldedNames.has(foldForSearch(name))) {
      throw new InputError(
        `name must be unique, received "${name}"`,
        `“${name}” would appear twice. Give each its own name.`,
      );
    }
    foldedNames.add(foldForSearch(name));
    return name;
  });
};

const hasListMarker = (line: string, index: number): boolean =>
  BULLET_PATTERN.test(line) || Number(LIST_NUMBER_PATTERN.exec(line)?.[1]) === index + 1;

/** One name a line, without blank lines. Bullets or numbering are dropped if every line has them. */
export const splitPointList = (text: string): string[] => {
  const lines = text
    .split(/[\r\n\u2028\u2029]/)
    .map(normalizeName)
    .filter((line) => line !== '');
  if (lines.length < 2 || !lines.every(hasListMarker)) return lines;
  return lines.map((line) => line.slice(line.indexOf(' ') + 1));
};

export const assertPointCount = (pointCount: number): void => {
  if (pointCount <= MAX_POINTS_PER_JOB) return;
  throw new InputError(
    `pointCount must be at most ${MAX_POINTS_PER_JOB}, received ${pointCount}`,
    `A job holds up to ${MAX_POINTS_PER_JOB} points. This would make ${pointCount}.`,
  );
};
