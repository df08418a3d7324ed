import { CLEAN_LCD, CLEAN_LED, createMargins } from '../../../dev/displays/appearance';
import { generateDisplay } from '../../../dev/displays/generateDisplay';
import { renderDisplay } from '../../../dev/displays/renderDisplay';
import { decodeSevenSegment } from './sevenSegment';

const decodeLcd = (text, overrides = {}) =>
  decodeSevenSegment(renderDisplay(text, { ...CLEAN_LCD, ...overrides }));
const decodeLed = (text, overrides = {}) =>
  decodeSevenSegment(renderDisplay(text, { ...CLEAN_LED, ...overrides }));

const createGreyImage = (width, height, getLevel) => ({
  width,
  height,
  data: Uint8Array.from({ length: width * height * 4 }, (_, index) => {
    const pixel = Math.floor(index / 4);
    return index % 4 === 3 ? 255 : getLevel(pixel % width, Math.floor(pixel / width));
  }),
});

describe.each([
  ['an LCD', decodeLcd],
  ['an LED', decodeLed],
])('decodeSevenSegment on %s', (_, decode) => {
  it.each([
    '01234',
    '56789',
    '1.999',
    '19.99',
    '199.9',
    '-12.5',
    '-0.07',
    '008765.4',
    '177.7',
    '41',
  ])('reads %s with confidence', (text) => {
    expect(decode(text)).toEqual({ text, isConfident: true });
  });

  it.each([
    ['upright digits', { slantDeg: 0 }],
    ['slanted digits', { slantDeg: 14 }],
    ['a clockwise rotation', { rotationDeg: 6, frameMargins: createMargins(0.45) }],
    ['an anticlockwise rotation', { rotationDeg: -6, frameMargins: createMargins(0.45) }],
    ['perspective', { perspective: { horizontal: 0.1, vertical: 0.04 } }],
    ['wide digits', { digitWidth: 0.9 }],
    ['narrow digits', { digitWidth: 0.34, strokeWidth: 0.08, pointSize: 0.08, digitGap: 0.14 }],
    ['thin strokes', { strokeWidth: 0.05, pointSize: 0.07 }],
    ['bold strokes', { strokeWidth: 0.18, digitWidth: 0.62 }],
    ['segments with square ends', { segmentShape: 'bar' }],
    ['6 and 9 without tails', { hasSixAndNineTails: false }],
    ['7 with a hook', { hasSevenHook: true }],
    ['a decimal comma', { hasDecimalComma: true }],
    ['a wider gap at the point', { pointGap: 0.2 }],
    ['a smaller last digit', { lastDigitScale: 0.6 }],
    ['a separate minus annunciator', { minusLength: 0.25 }],
    ['a sign beyond leading blanks', { minusLength: 0.25, leadingBlankCount: 2 }],
    ['faint unlit segments', { unlitSegmentOpacity: 0.15 }],
    [
      'strong unlit segments and leading blanks',
      { unlitSegmentOpacity: 0.35, leadingBlankCount: 2 },
    ],
    ['dim light', { exposure: 0.2 }],
    ['uneven light', { lightGradient: 0.6 }],
    ['glare', { glareOpacity: 0.5 }],
    ['a reflection', { reflectionOpacity: 0.25 }],
    ['blur', { blurRadius: 0.045 }],
    ['sensor noise', { noiseLevel: 25 }],
    ['dust and scratches', { dustCount: 12, wearOpacity: 0.25 }],
    [
      'bezel edges',
      {
        glassMargins: createMargins(0.2),
        rimWidth: 0.08,
        bezelColor: [220, 220, 220],
        frameMargins: createMargins(0.5),
      },
    ],
    ['a unit label', { unitLabel: 'kWh', frameMargins: { ...createMargins(0.3), right: 1.2 } }],
    [
      'annunciators and a bar graph',
      {
        leftLabel: 'DC',
        topLabel: 'AUTO HOLD',
        hasBarGraph: true,
        frameMargins: createMargins(0.5),
      },
    ],
    ['a tight frame', { frameMargins: createMargins(0.05) }],
    ['a loose frame', { frameMargins: createMargins(1) }],
    ['digits 20 px high', { digitHeightPx: 20 }],
    ['digits 300 px high', { digitHeightPx: 300 }],
  ])('reads through %s', (_, overrides) => {
    expect(decode('-679.4', overrides)?.text).toBe('-679.4');
  });
});

describe('decodeSevenSegment', () => {
  it.each([
    ['green', [60, 255, 70]],
    ['blue', [30, 60, 255]],
    ['amber', [255, 160, 20]],
    ['white', [240, 240, 255]],
  ])('reads a %s LED', (_, segmentColor) => {
    expect(decodeLed('230.5', { segmentColor })?.text).toBe('230.5');
  });

  it('reads an overexposed LED with glow', () => {
    expect(decodeLed('230.5', { segmentColor: [1200, 260, 240], glowOpacity: 0.6 })?.text).toBe(
      '230.5',
    );
  });

  it('reads an LED whose unlit segments are as bright as the lit ones', () => {
    const daylight = { unlitSegmentColor: [190, 185, 180], unlitSegmentOpacity: 0.8 };
    expect(decodeLed('230.5', daylight)?.text).toBe('230.5');
  });

  it('reads light digits on a backlit LCD', () => {
    const backlit = { backgroundColor: [20, 40, 190], segmentColor: [200, 220, 255] };
    expect(decodeLcd('230.5', backlit)?.text).toBe('230.5');
  });

  it('reads an LCD whose segments cast shadows', () => {
    expect(decodeLcd('230.5', { segmentShadowOpacity: 0.25 })?.text).toBe('230.5');
  });

  it('does not take the shadow of the bezel for the top segment of a 1 or a 4', () => {
    const recessed = { glassMargins: createMargins(0.08), bezelShadowOpacity: 0.5 };
    expect(decodeLcd('2414', recessed)?.text).toBe('2414');
  });

  it('keeps a last 8 that is fainter than the other digits', () => {
    const image = renderDisplay('148', CLEAN_LED);
    const isInLastDigit = (index) => Math.floor(index / 4) % image.width > image.width * 0.64;
    const data = image.data.map((value, index) => (isInLastDigit(index) ? value / 2 : value));
    expect(decodeSevenSegment({ ...image, data })?.text).toBe('148');
  });
});

describe('confidence', () => {
  it.each([
    ['a smaller last digit without a point', '235', { lastDigitScale: 0.6 }],
    ['a row of eights', '888', {}],
    ['a row of ones', '111', {}],
    ['a single digit', '5', {}],
    ['two decimal points', '2.3.5', {}],
    ['a decimal point too small to be sure of', '23.5', { pointSize: 0.025 }],
    ['a digit cut by the frame', '826', { frameMargins: { ...createMargins(0.3), left: -0.14 } }],
    ['very low contrast', '23.5', { segmentColor: [150, 162, 140], noiseLevel: 0 }],
  ])('is withheld for %s', (_, text, overrides) => {
    expect(decodeLcd(text, overrides)).toMatchObject({ isConfident: false });
  });

  it('accompanies a wrong reading on at most 2% of degraded photos', () => {
    const displays = [
      'multimeter',
      'recessedLcd',
      'obliqueLcd',
      'redPanelMeter',
      'thermometer',
    ].flatMap((styleName) =>
      Array.from({ length: 10 }, (_, index) => generateDisplay(styleName, 500 + index)),
    );
    const confidentMisreads = displays.filter(({ text, image }) => {
      const reading = decodeSevenSegment(image);
      return reading?.isConfident && reading.text !== text;
    });
    expect(confidentMisreads.length / displays.length).toBeLessThanOrEqual(0.02);
  });
});

describe('an image without a display', () => {
  it.each([
    ['black', () => 0],
    ['white', () => 255],
    ['a gradient', (x, y) => (x + y) / 2],
    ['one edge', (x) => (x < 150 ? 30 : 220)],
    ['upright stripes', (x) => (x % 40 < 8 ? 30 : 220)],
    ['level stripes', (_, y) => (y % 30 < 8 ? 30 : 220)],
    ['a grid', (x, y) => (x % 40 < 5 || y % 40 < 5 ? 30 : 220)],
    ['a checkerboard', (x, y) => ((Math.floor(x / 20) + Math.floor(y / 20)) % 2) * 255],
  ])('gives null for %s', (_, getLevel) => {
    expect(decodeSevenSegment(createGreyImage(320, 100, getLevel))).toBeNull();
  });

  it.each([1, 2, 3, 4, 5])('gives null for noise of seed %i', (seed) => {
    expect(decodeLcd('    ', { seed, noiseLevel: 40 })).toBeNull();
  });

  it('gives null for an empty bezel', () => {
    const bezel = { glassMargins: createMargins(0.1), rimWidth: 0.1, bezelColor: [220, 220, 220] };
    expect(decodeLcd('    ', bezel)).toBeNull();
  });

  it('gives null for the unlit segments of a display that is off', () => {
    expect(decodeLed('    ', { unlitSegmentOpacity: 0.2 })).toBeNull();
  });

  it('gives null for printed letters', () => {
    const label = {
      unitLabel: 'MAX',
      unitLabelHeight: 1,
      frameMargins: { ...createMargins(0.3), right: 3.2 },
    };
    expect(decodeLcd(' ', label)).toBeNull();
  });

  it.each([
    [0, 0],
    [1, 1],
    [12, 12],
    [2000, 12],
    [12, 300],
  ])('gives null for %i×%i pixels', (width, height) => {
    expect(
      decodeSevenSegment(createGreyImage(width, height, (x, y) => (x * 37 + y * 91) % 256)),
    ).toBeNull();
  });
});

describe('invalid input', () => {
  it('rejects data whose length does not match the size', () => {
    expect(() => decodeSevenSegment({ width: 20, height: 20, data: new Uint8Array(1200) })).toThrow(
      'image.data must hold 20×20×4 bytes, received 1200',
    );
  });
});
