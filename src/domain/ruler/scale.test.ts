import { computeRulerScale, createRulerDraft, deriveRulerScale, selectCardSide } from './scale';

/** 1440 × 3120 pixels. */
const createMetrics = (ydpi, density) => ({
  dpPerInch: ydpi === null ? null : ydpi / density,
  widthDp: 1440 / density,
  heightDp: 3120 / density,
});

const METRICS = createMetrics(511.277, 3.5);
const RULER_SCALE = { key: 'rulerScale', value: 1.1, setAt: '2027-01-10T09:00:00Z', reference: '' };

describe('computeRulerScale', () => {
  it.each([
    [3.5, 575.1],
    [3, 671.0],
  ])('at 511.277 dpi and logical density %d draws 100 mm as %d dp', (density, expectedDp) => {
    const { dpPerMm } = computeRulerScale(createMetrics(511.277, density), {});
    expect(100 * dpPerMm).toBeCloseTo(expectedDp, 1);
  });

  it('multiplies the drawn length by the ruler scale', () => {
    const { dpPerMm } = computeRulerScale(METRICS, { rulerScale: RULER_SCALE });
    expect(100 * dpPerMm).toBeCloseTo(632.6, 1);
  });

  it.each([null, 0, NaN, 160, 320, 1600])('is null for a reported density of %s dpi', (ydpi) => {
    expect(computeRulerScale(createMetrics(ydpi, 3.5), {})).toBeNull();
  });

  it('accepts the density of a 13-inch tablet', () => {
    const { dpPerMm } = computeRulerScale({ dpPerInch: 132, widthDp: 1032, heightDp: 1376 }, {});
    expect(dpPerMm).toBeCloseTo(132 / 25.4, 9);
  });

  it('prefers an entered diagonal to the reported density', () => {
    const metrics = { dpPerInch: 150, widthDp: 480, heightDp: 640 };
    const { dpPerMm } = computeRulerScale(metrics, { screenDiagonalIn: { value: 5 } });
    expect(dpPerMm).toBeCloseTo(160 / 25.4, 9);
  });
});

describe('deriveRulerScale', () => {
  it('lengthens the ruler when a card measures too long', () => {
    expect(deriveRulerScale(computeRulerScale(METRICS, {}), 89.88, 85.6)).toBeCloseTo(1.05, 9);
  });

  it('keeps the current scale when a card measures its true length', () => {
    const scale = computeRulerScale(METRICS, { rulerScale: RULER_SCALE });
    expect(deriveRulerScale(scale, 85.6, 85.6)).toBeCloseTo(1.1, 9);
  });
});

describe('selectCardSide', () => {
  it.each([
    [100, 85.6],
    [80, 53.98],
  ])('on a %d mm ruler uses the %d mm side', (rulerMm, expected) => {
    expect(selectCardSide(rulerMm).lengthMm).toBe(expected);
  });
});

describe('createRulerDraft', () => {
  it('records the calibration that was applied', () => {
    const scale = computeRulerScale(METRICS, { rulerScale: RULER_SCALE, luxFactor: { value: 2 } });
    expect(createRulerDraft(42.5, scale).calibrationSnapshot).toEqual([RULER_SCALE]);
  });
});
