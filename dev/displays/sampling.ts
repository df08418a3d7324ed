import { randomLcg } from 'd3-random';

import { CLEAN_LCD, type Color, type DisplayAppearance, type Margins } from './appearance';

export interface Sampler {
  sampleRange: (min: number, max: number) => number;
  sampleItem: <Item>(items: readonly Item[]) => Item;
  sampleBoolean: (probability: number) => boolean;
}

export const createSampler = (seed: number): Sampler => {
  // Consecutive seeds give an LCG nearly equal first outputs, so the seed is scrambled.
  const random = randomLcg(Math.abs(Math.sin(seed + 1) * 1e4) % 1);
  return {
    sampleRange: (min, max) => min + random() * (max - min),
    sampleItem: (items) => items[Math.floor(random() * items.length)],
    sampleBoolean: (probability) => random() < probability,
  };
};

export const scaleColor = ([red, green, blue]: Color, factor: number): Color => [
  red * factor,
  green * factor,
  blue * factor,
];

export const sampleMargins = ({ sampleRange }: Sampler, min: number, max: number): Margins => ({
  left: sampleRange(min, max * 1.6),
  top: sampleRange(min, max),
  right: sampleRange(min, max * 1.6),
  bottom: sampleRange(min, max),
});

/** Samples a reflective LCD and the defects of a handheld photo. Styles override parts of it. */
export const sampleBaseAppearance = (sampler: Sampler, seed: number): DisplayAppearance => {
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

export const sampleLed = (sampler: Sampler, colors: Color[]): Partial<DisplayAppearance> => {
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
