/** Red, green and blue in [0, 255]. An LED exceeds 255, and so overexposes the photo. */
export type Color = readonly [number, number, number];

export interface Margins {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Everything about a generated photo but its reading. Lengths are in digit heights. */
export interface DisplayAppearance {
  /** Seeds the noise and the positions of glare, reflections and dust. */
  seed: number;
  digitHeightPx: number;

  digitWidth: number;
  digitGap: number;
  strokeWidth: number;
  /** The thickness of a horizontal segment as a fraction of `strokeWidth`. */
  horizontalStrokeScale: number;
  segmentGap: number;
  /** `hexagon` leaves the digit's corners open, `mitre` fills them, `bar` has square ends. */
  segmentShape: 'hexagon' | 'mitre' | 'bar';
  slantDeg: number;
  hasSixAndNineTails: boolean;
  hasSevenHook: boolean;
  lastDigitScale: number;
  leadingBlankCount: number;
  pointSize: number;
  /** How far the decimal point lies below the baseline. */
  pointDrop: number;
  hasDecimalComma: boolean;
  /** Added to the gap that holds the decimal point. */
  pointGap: number;
  /** The length of a separate minus annunciator, or null where a digit cell shows the sign. */
  minusLength: number | null;

  /** Right of the digits. */
  unitLabel: string;
  unitLabelHeight: number;
  /** 0 aligns the unit with the top of the digits, 1 with the baseline. */
  unitLabelAlignment: number;
  leftLabel: string;
  topLabel: string;
  bottomLabel: string;
  hasBarGraph: boolean;

  backgroundColor: Color;
  segmentColor: Color;
  bezelColor: Color;
  /** The dark line between the glass and the bezel. */
  rimWidth: number;
  /** From the digits to the bezel. */
  glassMargins: Margins;
  /** From the digits to the edge of the photo. */
  frameMargins: Margins;
  unlitSegmentOpacity: number;
  /** Null where an unlit segment is a fainter lit one, as on an LCD. */
  unlitSegmentColor: Color | null;
  segmentShadowOpacity: number;
  bezelShadowOpacity: number;
  glowOpacity: number;

  rotationDeg: number;
  /** The relative change of scale from the centre to the right edge and to the bottom edge. */
  perspective: { horizontal: number; vertical: number };
  exposure: number;
  /** The relative change of illumination from the centre to an edge. */
  lightGradient: number;
  glareOpacity: number;
  /** A hard-edged reflection, such as a window or the phone itself. */
  reflectionOpacity: number;
  /** A shadow across part of the instrument. */
  castShadowOpacity: number;
  /** Smudges and scratches on the glass. */
  wearOpacity: number;
  dustCount: number;
  blurRadius: number;
  /** Standard deviation in 8-bit levels. */
  noiseLevel: number;
}

export const createMargins = (margin: number): Margins => ({
  left: margin,
  top: margin,
  right: margin,
  bottom: margin,
});

export const CLEAN_LCD: DisplayAppearance = {
  seed: 1,
  digitHeightPx: 80,
  digitWidth: 0.52,
  digitGap: 0.2,
  strokeWidth: 0.115,
  horizontalStrokeScale: 1,
  segmentGap: 0.02,
  segmentShape: 'mitre',
  slantDeg: 0,
  hasSixAndNineTails: true,
  hasSevenHook: false,
  lastDigitScale: 1,
  leadingBlankCount: 0,
  pointSize: 0.12,
  pointDrop: 0,
  hasDecimalComma: false,
  pointGap: 0,
  minusLength: null,
  unitLabel: '',
  unitLabelHeight: 0.28,
  unitLabelAlignment: 1,
  leftLabel: '',
  topLabel: '',
  bottomLabel: '',
  hasBarGraph: false,
  backgroundColor: [160, 172, 150],
  segmentColor: [35, 42, 45],
  bezelColor: [40, 40, 44],
  rimWidth: 0,
  glassMargins: createMargins(2),
  frameMargins: createMargins(0.3),
  unlitSegmentOpacity: 0,
  unlitSegmentColor: null,
  segmentShadowOpacity: 0,
  bezelShadowOpacity: 0,
  glowOpacity: 0,
  rotationDeg: 0,
  perspective: { horizontal: 0, vertical: 0 },
  exposure: 1,
  lightGradient: 0,
  glareOpacity: 0,
  reflectionOpacity: 0,
  castShadowOpacity: 0,
  wearOpacity: 0,
  dustCount: 0,
  blurRadius: 0,
  noiseLevel: 2,
};

export const CLEAN_LED: DisplayAppearance = {
  ...CLEAN_LCD,
  digitWidth: 0.55,
  digitGap: 0.3,
  strokeWidth: 0.1,
  segmentShape: 'hexagon',
  slantDeg: 8,
  backgroundColor: [28, 14, 16],
  segmentColor: [255, 50, 45],
  bezelColor: [190, 190, 185],
};
