import type { PlateContent } from './nameplate/extract';
import { containsPoint, expandRegion, getCenter, type Region } from './region';
import type { SevenSegmentReading } from './sevenSegment';
import { type QuantitySuggestion, READING_NAME } from './suggestion';

/** How far from the frame a display's unit can be printed, in frame heights. */
const MAX_UNIT_DISTANCE = 0.6;

/** The unit printed in or beside the frame, unless there are several to choose from. */
export const findDisplayUnit = (
  { unusedUnits }: Pick<PlateContent, 'unusedUnits'>,
  frame: Region,
): string | null => {
  const surroundings = expandRegion(frame, MAX_UNIT_DISTANCE * frame.height);
  const symbols = unusedUnits
    .filter(({ region }) => containsPoint(surroundings, getCenter(region)))
    .map(({ symbol }) => symbol);
  return new Set(symbols).size === 1 ? symbols[0] : null;
};

export const createDisplaySuggestion = (
  { text, isConfident }: SevenSegmentReading,
  frame: Region,
  unit: string,
): QuantitySuggestion => ({
  kind: 'quantity',
  name: READING_NAME,
  // The decoder's "." is a decimal point in every locale.
  candidates: [Number(text)],
  unit,
  sourceText: text,
  region: frame,
  warning: isConfident ? null : 'uncertain',
});
