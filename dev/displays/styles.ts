import { randomLcg } from 'd3-random';

import type { RgbaImage } from '@/domain/reader/sevenSegment/image';

import { CLEAN_LCD, type Color, type DisplayAppearance, type Margins } from './appearance';
import { renderDisplay } from './renderDisplay';

interface Sampler {
  sampleRange: (min: number, max: number) => number;
  sampleItem: <Item>(items: readonly Item[]) => Item;
  sampleBoolean: (probability: number) => boolean;
}

interface DisplayStyle {
  digitCounts: number[];
  negativeProbability: number;
  sampleOverrides: (sampler: Sampler) => Partial<DisplayAppearance>;
}

const createSampler = (seed: number): Sampler => {
  // Consecutive seeds give an LCG nearly equal first outputs, so the seed is scrambled.
  const random = randomLcg(Math.abs(Math.sin(seed + 1) * 1e4) % 1);
  return {
    sampleRange: (min, max) => min + random() * (max - min),
    sampleItem: (items) => items[Math.floor(random() * items.length)],
    sampleBoolean: (probability) => random() < probability,
  };
};

const scaleColor = ([red, green, blue]: Color, factor: number): Color => [
  red * factor,
  green * factor,
  blue * factor,
];

const sampleMargins = ({ sampleRange }: Sampler, min: number, max: number): Margins => ({
  left: sampleRange(min, max * 1.6),
  top: sampleRange(min, max),
  right: sampleRange(min, max * 1.6),
  bottom: sampleRange(min, max),
});

/** Samples a reflective LCD and the defects of a handheld photo. Styles override parts of it. */
const sampleBaseAppearance = (sampler: Sampler, seed: number): DisplayAppearance => {
  const { sampleRange, sampleItem, sampleBoolean } = sampler;
  const sampleDefect = (probability: number, max: number): number =>
    sampleBoolean(probability) ? sampleRange(0, max) : 0;
  const backgroundColor = sampleItem<Color>([
    [150, 165, 140],
    [170, 176, 170],
    [125, 135, 110],
    [140, 160, 160],
  ]);
  const strokeWidth = sampleRange(0.08, 0.15);
  const pointSize = strokeWidth * sampleRange(0.85, 1.2);
  return {
    ...CLEAN_LCD,
    seed,
    digitHeightPx: sampleRange(28, 110),
    digitWidth: sampleRange(0.44, 0.6),
    digitGap: pointSize + sampleRange(0.01, 0.12),
    strokeWidth,
    horizontalStrokeScale: sampleRange(0.8, 1.05),
    segmentGap: sampleRange(0.008, 0.03),
    segmentShape: sampleItem(['mitre', 'mitre', 'mitre', 'hexagon', 'hexagon', 'bar']),
    slantDeg: sampleBoolean(0.3) ? 0 : sampleRange(3, 11),
    hasSixAndNineTails: sampleBoolean(0.85),
    hasSevenHook: sampleBoolean(0.3),
    leadingBlankCount: sampleItem([0, 0, 0, 1, 2]),
    pointSize,
    pointDrop: sampleDefect(0.25, 0.05),
    hasDecimalComma: sampleBoolean(0.08),
    pointGap: sampleDefect(0.15, 0.2),
    unitLabelHeight: sampleRange(0.18, 0.42),
    unitLabelAlignment: sampleItem([0, 0.5, 1, 1]),
    backgroundColor,
    segmentColor: scaleColor(backgroundColor, sampleRange(0.12, 0.62)),
    bezelColor: sampleItem<Color>([
      [30, 30, 34],
      [70, 72, 78],
      [225, 225, 220],
      [220, 170, 30],
    ]),
    rimWidth: sampleDefect(0.5, 0.15),
    glassMargins: sampleMargins(sampler, 0.12, 0.6),
    frameMargins: sampleMargins(sampler, 0.1, sampleItem([0.25, 0.5, 0.8])),
    unlitSegmentOpacity: sampleDefect(0.4, 0.16),
    segmentShadowOpacity: sampleDefect(0.6, 0.22),
    bezelShadowOpacity: sampleDefect(0.7, 0.5),
    rotationDeg: sampleRange(-2, 2) + sampleRange(-2, 2),
    perspective: { horizontal: sampleRange(-0.05, 0.05), vertical: sampleRange(-0.025, 0.025) },
    exposure: sampleRange(0.45, 1.25),
    lightGradient: sampleRange(0, 0.35),
    glareOpacity: sampleDefect(0.4, 0.6),
    reflectionOpacity: sampleDefect(0.35, 0.25),
    castShadowOpacity: sampleDefect(0.2, 0.5),
    wearOpacity: sampleDefect(0.3, 0.3),
    dustCount: Math.round(sampleDefect(0.4, 14)),
    blurRadius: sampleRange(0.004, 0.035),
    noiseLevel: sampleRange(1, 7),
  };
};

const sampleLed = (sampler: Sampler, colors: Color[]): Partial<DisplayAppearance> => {
  const { sampleRange, sampleItem } = sampler;
  const color = sampleItem(colors);
  const ambientLevel = sampleRange(5, 60);
  const [red, green, blue] = scaleColor(color, sampleRange(0, 0.25));
  return {
    digitWidth: sampleRange(0.48, 0.68),
    digitGap: sampleRange(0.2, 0.42),
    slantDeg: sampleRange(4, 12),
    backgroundColor: [red + ambientLevel, green + ambientLevel, blue + ambientLevel],
    segmentColor: scaleColor(color, sampleItem([0.7, 1, 1.5, 3, 5])),
    unlitSegmentOpacity: sampleRange(0, 0.06),
    glowOpacity: sampleRange(0, 0.6),
    segmentShadowOpacity: 0,
    bezelShadowOpacity: 0,
    glareOpacity: sampleRange(0, 0.25),
  };
};

/** The styles that the decoder is tuned on. */
export const TUNING_STYLES = {
  multimeter: {
    digitCounts: [3, 4, 4, 5],
    negativeProbability: 0.3,
    sampleOverrides: ({ sampleItem, sampleRange, sampleBoolean }) => ({
      minusLength: sampleRange(0.18, 0.34),
      unitLabel: sampleItem(['', 'V', 'mV', 'A', 'Hz']),
      leftLabel: sampleItem(['', 'DC', 'AC']),
      topLabel: sampleItem(['', 'AUTO', 'AUTO HOLD  MAX']),
      hasBarGraph: sampleBoolean(0.35),
    }),
  },
  thermometer: {
    digitCounts: [3, 3, 4],
    negativeProbability: 0.2,
    sampleOverrides: ({ sampleItem, sampleRange, sampleBoolean }) => ({
      lastDigitScale: sampleBoolean(0.5) ? sampleRange(0.55, 0.8) : 1,
      unitLabel: sampleItem(['°C', '°F', '%']),
      unitLabelAlignment: 0,
      topLabel: sampleItem(['', 'OUT', 'MAX']),
    }),
  },
  utilityMeter: {
    digitCounts: [5, 6, 7, 8],
    negativeProbability: 0,
    sampleOverrides: ({ sampleItem, sampleRange }) => ({
      digitWidth: sampleRange(0.36, 0.5),
      strokeWidth: sampleRange(0.07, 0.11),
      pointSize: sampleRange(0.08, 0.11),
      digitGap: sampleRange(0.1, 0.2),
      rotationDeg: sampleRange(-2, 2),
      unitLabel: sampleItem(['', 'kWh']),
      bottomLabel: sampleItem(['', 'kWh', 'T  L  P']),
    }),
  },
  bloodPressureMonitor: {
    digitCounts: [2, 3],
    negativeProbability: 0,
    sampleOverrides: ({ sampleItem, sampleRange }) => ({
      digitWidth: sampleRange(0.52, 0.7),
      strokeWidth: sampleRange(0.12, 0.18),
      leftLabel: sampleItem(['', 'SYS']),
      bottomLabel: sampleItem(['', 'mmHg']),
    }),
  },
  backlitScale: {
    digitCounts: [2, 3, 4, 5],
    negativeProbability: 0.1,
    sampleOverrides: ({ sampleItem }) => ({
      ...sampleItem<Partial<DisplayAppearance>>([
        { backgroundColor: [60, 130, 290], segmentColor: [15, 25, 110] },
        { backgroundColor: [150, 230, 70], segmentColor: [30, 70, 30] },
        { backgroundColor: [20, 40, 190], segmentColor: [190, 215, 290] },
      ]),
      unitLabel: sampleItem(['g', 'kg']),
    }),
  },
  recessedLcd: {
    digitCounts: [2, 3, 4, 5, 6],
    negativeProbability: 0.05,
    sampleOverrides: (sampler) => ({
      digitWidth: sampler.sampleRange(0.4, 0.8),
      glassMargins: sampleMargins(sampler, 0.04, 0.25),
      frameMargins: sampleMargins(sampler, 0.05, 0.3),
      rotationDeg: sampler.sampleRange(-1.5, 1.5),
      bezelShadowOpacity: sampler.sampleRange(0.2, 0.65),
      wearOpacity: sampler.sampleRange(0, 0.35),
      blurRadius: sampler.sampleRange(0.015, 0.05),
    }),
  },
  obliqueLcd: {
    digitCounts: [2, 3, 4, 5],
    negativeProbability: 0.1,
    sampleOverrides: ({ sampleRange }) => {
      const digitWidth = sampleRange(0.32, 0.95);
      const strokeWidth = sampleRange(0.12, 0.26) * Math.min(digitWidth, 0.7);
      return {
        digitWidth,
        strokeWidth,
        pointSize: strokeWidth,
        digitGap: strokeWidth + sampleRange(0.03, 0.2),
        slantDeg: sampleRange(-4, 15),
        unlitSegmentOpacity: sampleRange(0, 0.45),
        segmentShadowOpacity: sampleRange(0, 0.3),
        perspective: { horizontal: sampleRange(-0.09, 0.09), vertical: sampleRange(-0.03, 0.03) },
      };
    },
  },
  daylightLed: {
    digitCounts: [2, 3, 4],
    negativeProbability: 0.1,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [[255, 45, 45]]),
      unlitSegmentColor: [190, 185, 180],
      unlitSegmentOpacity: sampler.sampleRange(0.1, 0.6),
    }),
  },
  redPanelMeter: {
    digitCounts: [2, 3, 4, 4],
    negativeProbability: 0.15,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [255, 30, 45],
        [255, 70, 30],
      ]),
      unitLabel: sampler.sampleItem(['', '', 'V', 'A']),
    }),
  },
  greenController: {
    digitCounts: [1, 3, 4, 4],
    negativeProbability: 0.15,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [60, 255, 70],
        [170, 240, 30],
      ]),
      leftLabel: sampler.sampleItem(['', 'PV', 'SV']),
    }),
  },
} satisfies Record<string, DisplayStyle>;

/** The styles that are only measured, so that their figures estimate generalisation. */
export const HELD_OUT_STYLES = {
  caliper: {
    digitCounts: [3, 4, 5],
    negativeProbability: 0.25,
    sampleOverrides: (sampler) => ({
      digitHeightPx: sampler.sampleRange(22, 60),
      minusLength: sampler.sampleRange(0.2, 0.3),
      unitLabel: 'mm',
      glassMargins: sampleMargins(sampler, 0.08, 0.3),
      bezelShadowOpacity: sampler.sampleRange(0.2, 0.55),
    }),
  },
  clampMeter: {
    digitCounts: [3, 4],
    negativeProbability: 0.2,
    sampleOverrides: ({ sampleRange, sampleItem }) => ({
      backgroundColor: [25, 28, 36],
      segmentColor: scaleColor([215, 225, 240], sampleRange(0.5, 1.2)),
      minusLength: sampleRange(0.2, 0.3),
      rotationDeg: sampleRange(-6, 6),
      topLabel: 'AC  HOLD  NCV',
      unitLabel: sampleItem(['A', 'V']),
    }),
  },
  fuelPump: {
    digitCounts: [3, 4, 5, 6],
    negativeProbability: 0,
    sampleOverrides: ({ sampleRange }) => ({
      backgroundColor: [200, 185, 130],
      segmentColor: scaleColor([200, 185, 150], sampleRange(0.15, 0.55)),
      digitGap: sampleRange(0.2, 0.4),
      segmentGap: sampleRange(0.02, 0.04),
      perspective: { horizontal: sampleRange(-0.1, 0.1), vertical: sampleRange(-0.04, 0.04) },
      reflectionOpacity: sampleRange(0.05, 0.35),
    }),
  },
  benchSupply: {
    digitCounts: [3, 4],
    negativeProbability: 0.1,
    sampleOverrides: (sampler) => ({
      ...sampleLed(sampler, [
        [40, 90, 255],
        [255, 160, 20],
        [230, 235, 255],
      ]),
      unitLabel: sampler.sampleItem(['V', 'A', 'W']),
    }),
  },
} satisfies Record<string, DisplayStyle>;

const STYLES = { ...TUNING_STYLES, ...HELD_OUT_STYLES };

export type DisplayStyleName = keyof typeof STYLES;

const sampleReading = (sampler: Sampler, style: DisplayStyle): string => {
  const { sampleItem, sampleRange, sampleBoolean } = sampler;
  const digitCount = sampleItem(style.digitCounts);
  const digits = Array.from({ length: digitCount }, () => sampleItem([...'00123456789']));
  if (digitCount > 1 && sampleBoolean(0.75)) {
    digits.splice(-Math.floor(sampleRange(1, Math.min(digitCount, 4))), 0, '.');
  }
  return (sampleBoolean(style.negativeProbability) ? '-' : '') + digits.join('');
};

/** Generates a degraded photo of one kind of instrument. Equal arguments give equal pixels. */
export const generateDisplay = (
  styleName: DisplayStyleName,
  seed: number,
  reading?: string,
): { text: string; image: RgbaImage } => {
  const style: DisplayStyle = STYLES[styleName];
  const sampler = createSampler(seed * 100 + Object.keys(STYLES).indexOf(styleName));
  const appearance = { ...sampleBaseAppearance(sampler, seed), ...style.sampleOverrides(sampler) };
  const text = reading ?? sampleReading(sampler, style);
  return { text, image: renderDisplay(text, appearance) };
};
