import { randomLcg, randomNormal, randomUniform } from 'd3-random';

import type { RgbaImage } from '@/domain/reader/sevenSegment/image';

import type { Color, DisplayAppearance } from './appearance';
import { blurPlane, type Canvas, createCanvas, paintMask } from './canvas';
import { type DigitRow, outlineDigitRow } from './digits';
import { measureLabelWidth, outlineLabel } from './labels';
import {
  createLine,
  createOctagon,
  createRectangle,
  type Point,
  type Polygon,
  rasterizePolygons,
  transformPolygons,
} from './polygon';

const BLACK: Color = [0, 0, 0];
const WHITE: Color = [250, 252, 255];
const ANNUNCIATOR_HEIGHT = 0.16;
const LABEL_GAP = 0.12;
const BAR_PITCH = 0.09;

/** Rasterizes polygons given in digit heights, then blurs them by `blurRadius` digit heights. */
type MaskRenderer = (polygons: Polygon[], blurRadius?: number) => Float32Array;

const outlineAnnunciators = (rowWidth: number, appearance: DisplayAppearance): Polygon[] => {
  const { unitLabel, unitLabelHeight, leftLabel, topLabel, bottomLabel } = appearance;
  const unitTop = (1 - unitLabelHeight) * appearance.unitLabelAlignment;
  const leftLabelX = -measureLabelWidth(leftLabel, ANNUNCIATOR_HEIGHT) - LABEL_GAP / 2;
  const barCount = appearance.hasBarGraph ? Math.floor((rowWidth * 0.7) / BAR_PITCH) : 0;
  const bottomLabelX = rowWidth - measureLabelWidth(bottomLabel, ANNUNCIATOR_HEIGHT);
  return [
    ...outlineLabel(unitLabel, [rowWidth + LABEL_GAP, unitTop], unitLabelHeight),
    ...outlineLabel(leftLabel, [leftLabelX, 0.1], ANNUNCIATOR_HEIGHT),
    ...outlineLabel(topLabel, [0.1, -LABEL_GAP - ANNUNCIATOR_HEIGHT], ANNUNCIATOR_HEIGHT),
    ...outlineLabel(bottomLabel, [bottomLabelX, 1 + LABEL_GAP], ANNUNCIATOR_HEIGHT),
    ...Array.from({ length: barCount }, (_, index) =>
      createRectangle(index * BAR_PITCH, 1 + LABEL_GAP, (index + 0.6) * BAR_PITCH, 1.26),
    ),
  ];
};

const createMaskRenderer = (canvas: Canvas, appearance: DisplayAppearance): MaskRenderer => {
  const { digitHeightPx, frameMargins, perspective } = appearance;
  const [centreX, centreY] = [canvas.width / 2, canvas.height / 2];
  const rotationRad = (appearance.rotationDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  const projectPoint = (point: Point): Point => {
    const x = (point[0] + frameMargins.left) * digitHeightPx - centreX;
    const y = (point[1] + frameMargins.top) * digitHeightPx - centreY;
    const depth = 1 - (perspective.horizontal * x) / centreX - (perspective.vertical * y) / centreY;
    return [centreX + (x * cos - y * sin) / depth, centreY + (x * sin + y * cos) / depth];
  };
  return (polygons, blurRadius = 0) => {
    const projected = transformPolygons(polygons, projectPoint);
    const mask = rasterizePolygons(projected, canvas.width, canvas.height);
    return blurPlane(mask, canvas, blurRadius * digitHeightPx);
  };
};

const paintInstrument = (
  canvas: Canvas,
  row: DigitRow,
  appearance: DisplayAppearance,
  random: () => number,
): void => {
  const { segmentColor, glassMargins: margins, bezelColor } = appearance;
  const renderMask = createMaskRenderer(canvas, appearance);
  const lit = [...row.lit, ...outlineAnnunciators(row.width, appearance)];
  const outlineGlass = (outset: number): Polygon[] => [
    createRectangle(
      -margins.left - outset,
      -margins.top - outset,
      row.width + margins.right + outset,
      1 + margins.bottom + outset,
    ),
  ];
  const glass = outlineGlass(0);
  const invertMask = (mask: Float32Array): Float32Array => mask.map((coverage) => 1 - coverage);
  const [shadowX, shadowY] = [(random() - 0.5) * 0.08, 0.015 + random() * 0.035];
  const castShadow = (polygons: Polygon[], depth: number): Polygon[] =>
    transformPolygons(polygons, ([x, y]) => [x + shadowX * depth, y + shadowY * depth]);

  const segmentShadow = renderMask(castShadow(lit, 1), 0.015);
  const bezelShadow = invertMask(renderMask(castShadow(glass, 5), 0.035));
  paintMask(canvas, segmentShadow, BLACK, appearance.segmentShadowOpacity);
  paintMask(
    canvas,
    renderMask(row.unlit),
    appearance.unlitSegmentColor ?? segmentColor,
    appearance.unlitSegmentOpacity,
  );
  paintMask(canvas, renderMask(lit, 0.09), segmentColor, appearance.glowOpacity);
  paintMask(canvas, renderMask(lit), segmentColor, 1);
  paintMask(canvas, bezelShadow, BLACK, appearance.bezelShadowOpacity);
  paintMask(canvas, invertMask(renderMask(glass)), BLACK, 0.8);
  paintMask(canvas, invertMask(renderMask(outlineGlass(appearance.rimWidth))), bezelColor, 1);
};

const paintGlassDefects = (
  canvas: Canvas,
  rowWidth: number,
  appearance: DisplayAppearance,
  random: () => number,
): void => {
  const renderMask = createMaskRenderer(canvas, appearance);
  const samplePoint = (): Point => [random() * rowWidth, random() * 1.6 - 0.3];
  const sampleDust = (): Polygon[] =>
    Array.from({ length: appearance.dustCount }, () =>
      createOctagon(samplePoint(), 0.015 + random() * 0.035),
    );
  const glare = createOctagon(samplePoint(), 0.4 + random());
  const sampleBand = (width: number): Polygon => createLine(samplePoint(), samplePoint(), width);
  const reflection = sampleBand(0.5 + random());
  const smudges = Array.from({ length: 12 }, () =>
    createOctagon(samplePoint(), 0.1 + random() * 0.4),
  );
  const scratches = [0.008, 0.012, 0.02].map(sampleBand);
  paintMask(canvas, renderMask([sampleBand(1.5)], 0.05), BLACK, appearance.castShadowOpacity);
  paintMask(canvas, renderMask(smudges, 0.07), BLACK, appearance.wearOpacity / 2);
  paintMask(canvas, renderMask(scratches), WHITE, appearance.wearOpacity);
  paintMask(canvas, renderMask([glare], 0.2), WHITE, appearance.glareOpacity);
  paintMask(canvas, renderMask([reflection], 0.03), WHITE, appearance.reflectionOpacity);
  paintMask(canvas, renderMask(sampleDust()), WHITE, 0.5);
  paintMask(canvas, renderMask(sampleDust()), BLACK, 0.4);
};

const exposePhoto = (
  canvas: Canvas,
  appearance: DisplayAppearance,
  random: () => number,
): RgbaImage => {
  const { width, height } = canvas;
  const { exposure, lightGradient, blurRadius, digitHeightPx } = appearance;
  const sampleNoise = randomNormal.source(random)(0, appearance.noiseLevel);
  const lightAngleRad = randomUniform.source(random)(2 * Math.PI)();
  const gradientX = lightGradient * Math.cos(lightAngleRad);
  const gradientY = lightGradient * Math.sin(lightAngleRad);
  const planes = canvas.planes.map((plane) => blurPlane(plane, canvas, blurRadius * digitHeightPx));
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const gain = 1 + gradientX * ((2 * x) / width - 1) + gradientY * ((2 * y) / height - 1);
      const noise = sampleNoise();
      for (let channel = 0; channel < 3; channel++) {
        pixels[index * 4 + channel] = planes[channel][index] * exposure * gain + noise;
      }
    }
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
};

/** Renders a photo of a display that shows `text`: digits, spaces, a leading `-` and a `.`. */
export const renderDisplay = (text: string, appearance: DisplayAppearance): RgbaImage => {
  const { frameMargins, digitHeightPx } = appearance;
  const random = randomLcg(appearance.seed);
  const row = outlineDigitRow(text, appearance);
  const canvas = createCanvas(
    Math.round((frameMargins.left + row.width + frameMargins.right) * digitHeightPx),
    Math.round((frameMargins.top + 1 + frameMargins.bottom) * digitHeightPx),
    appearance.backgroundColor,
  );
  paintInstrument(canvas, row, appearance, random);
  paintGlassDefects(canvas, row.width, appearance, random);
  return exposePhoto(canvas, appearance, random);
};
