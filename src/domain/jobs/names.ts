import { InputError } from '@/domain/errors';
import { foldForSearch } from '@/domain/text/fold';
import { countCharacters } from '@/domain/text/length';

export const MAX_POINTS_PER_JOB = 500;

// A bullet, or a list number such as "1." or "12)", followed by white space.
const LIST_MARKER_PATTERN = /^\s*(?:[-–•*·]|\d{1,3}[.)])\s+(?=\S)/;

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

/** One name a line, without blank lines. List markers are dropped when every line has one. */
export const splitPointList = (text: string): string[] => {
  const lines = text.split(/[\r\n\u2028\u2029]+/).filter((line) => line.trim() !== '');
  const isMarkedList = lines.length > 1 && lines.every((line) => LIST_MARKER_PATTERN.test(line));
  return lines.map((line) =>
    normalizeName(isMarkedList ? line.replace(LIST_MARKER_PATTERN, '') : line),
  );
};

export const assertPointCount = (pointCount: number): void => {
  if (pointCount <= MAX_POINTS_PER_JOB) return;
  throw new InputError(
    `pointCount must be at most ${MAX_POINTS_PER_JOB}, received ${pointCount}`,
    `A job holds up to ${MAX_POINTS_PER_JOB} points. This would make ${pointCount}.`,
  );
};
