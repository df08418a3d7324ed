import { isDisplay, isUnambiguous } from './sevenSegment/confidence';
import { convertToChroma, convertToGreyscale } from './sevenSegment/greyscale';
import { type Plane, POLARITIES, type RgbaImage } from './sevenSegment/image';
import { type LocatedRow, locateRows } from './sevenSegment/locateRows';
import { readStrip, type StripReading } from './sevenSegment/readStrip';
import { extractStrip } from './sevenSegment/strip';

export interface SevenSegmentReading {
  /** Digits with an optional leading `-` and one optional `.`. Leading zeros are kept. */
  text: string;
  isConfident: boolean;
}

interface Decision {
  reading: StripReading;
  isConfident: boolean;
}

/** A smaller or more elongated image cannot hold a legible row of digits. */
const MIN_SIDE_PX = 12;
const MAX_ASPECT_RATIO = 30;
/** A candidate with this fraction of the best one's rank has to agree with it. */
const RIVAL_RANK_RATIO = 0.75;
const VISIBLE_GHOST_LEVEL = 0.15;

const readBestRow = (plane: Plane, candidates: LocatedRow[]): Decision | null => {
  const [best, ...others] = candidates
    .flatMap((candidate) => extractStrip(plane, candidate) ?? [])
    .sort((a, b) => b.rank - a.rank);
  if (!best) return null;
  const reading = readStrip(best);
  const rivals = others.filter(({ rank }) => rank >= best.rank * RIVAL_RANK_RATIO);
  const isConfident =
    isDisplay(reading) &&
    isUnambiguous(reading) &&
    rivals.every((rival) => readStrip(rival).text === reading.text);
  return { reading, isConfident };
};

const showsUnlitLedSegments = ({ strip, cells, ghostLevel }: StripReading): boolean =>
  strip.location.polarity === 'light' &&
  (ghostLevel > VISIBLE_GHOST_LEVEL || cells.some(({ glyph }) => glyph.digit === '8'));

/** In daylight the unlit segments of an LED are as bright as the lit ones, but have no colour. */
const readRowInChroma = (image: RgbaImage, location: LocatedRow): Decision | null =>
  readBestRow(
    convertToChroma(image),
    POLARITIES.map((polarity) => ({ ...location, polarity })),
  );

/** Reads the main row of seven-segment digits in `image`, or returns null if it shows none. */
export const decodeSevenSegment = (image: RgbaImage): SevenSegmentReading | null => {
  const { width, height, data } = image;
  if (data.length !== width * height * 4) {
    throw new RangeError(
      `image.data must hold ${width}×${height}×4 bytes, received ${data.length}`,
    );
  }
  const shorterSide = Math.min(width, height);
  if (shorterSide < MIN_SIDE_PX || Math.max(width, height) > shorterSide * MAX_ASPECT_RATIO)
    return null;

  const grey = convertToGreyscale(image);
  const decision = readBestRow(grey, locateRows(grey));
  if (!decision) return null;

  const isChromaNeeded = !decision.isConfident && showsUnlitLedSegments(decision.reading);
  const chromaDecision = isChromaNeeded
    ? readRowInChroma(image, decision.reading.strip.location)
    : null;
  const { reading, isConfident } = chromaDecision?.isConfident ? chromaDecision : decision;
  return isDisplay(reading) ? { text: reading.text, isConfident } : null;
};
