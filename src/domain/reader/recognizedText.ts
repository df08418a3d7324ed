import { getBottom, getBoundingRegion, getCenter, getRight, type Region } from './region';

export interface RecognizedWord {
  text: string;
  region: Region;
}

/** The words of one line, from left to right. Never empty. */
export type RecognizedLine = RecognizedWord[];

interface Located {
  region: Region;
}

/** How far below a heading its first value can start, in heading heights. */
const MAX_LINE_GAP = 1.5;

export const getLineText = (line: RecognizedLine): string =>
  line.map((word) => word.text).join(' ');

export const getLineRegion = (line: RecognizedLine): Region =>
  getBoundingRegion(line.map((word) => word.region));

/** The region of characters [start, end) of the line's text, interpolated within a word. */
export const getSpanRegion = (line: RecognizedLine, start: number, end: number): Region => {
  const regions: Region[] = [];
  let wordStart = 0;
  for (const { text, region } of line) {
    const firstIndex = Math.max(0, start - wordStart);
    const characterCount = Math.min(text.length, end - wordStart) - firstIndex;
    const characterWidth = region.width / text.length;
    if (characterCount > 0) {
      regions.push({
        ...region,
        x: region.x + firstIndex * characterWidth,
        width: characterCount * characterWidth,
      });
    }
    wordStart += text.length + 1;
  }
  return getBoundingRegion(regions);
};

const getVerticalOffset = (first: Region, second: Region): number =>
  Math.abs(getCenter(first).y - getCenter(second).y);

const continuesRow = (previous: Region, next: Region): boolean =>
  getCenter(next).x > getRight(previous) &&
  getVerticalOffset(previous, next) < Math.max(previous.height, next.height) / 2;

/**
 * Groups lines into rows, in reading order. A line is compared with its left neighbour only,
 * so a row holds together on a tilted photo.
 */
export const groupRows = (lines: readonly RecognizedLine[]): RecognizedLine[][] => {
  const rows: { lines: RecognizedLine[]; top: number; lastRegion: Region }[] = [];
  const linesFromLeft = lines
    .map((line) => ({ line, region: getLineRegion(line) }))
    .sort((first, second) => first.region.x - second.region.x);

  for (const { line, region } of linesFromLeft) {
    const [row] = rows
      .filter(({ lastRegion }) => continuesRow(lastRegion, region))
      .sort(
        (first, second) =>
          getVerticalOffset(first.lastRegion, region) -
          getVerticalOffset(second.lastRegion, region),
      );
    if (row) {
      row.lines.push(line);
      row.lastRegion = region;
    } else {
      rows.push({ lines: [line], top: region.y, lastRegion: region });
    }
  }
  return rows.sort((first, second) => first.top - second.top).map((row) => row.lines);
};

const getHorizontalOverlap = (first: Region, second: Region): number =>
  Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);

/** The item directly above `region`; of several, the one that overlaps it most. */
export const findItemAbove = <Item extends Located>(
  items: readonly Item[],
  region: Region,
): Item | undefined =>
  items
    .filter(
      (item) =>
        getHorizontalOverlap(item.region, region) > 0 &&
        getCenter(region).y > getBottom(item.region) &&
        region.y - getBottom(item.region) <= MAX_LINE_GAP * item.region.height,
    )
    .sort(
      (first, second) =>
        getHorizontalOverlap(second.region, region) - getHorizontalOverlap(first.region, region),
    )[0];
