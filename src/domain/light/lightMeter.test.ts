import { createLightMeter } from './lightMeter';

/** Appends one value a second and reads one second after the last. */
const readAfterValues = (luxValues) => {
  let nowS = 0;
  const meter = createLightMeter(() => nowS);
  for (const value of luxValues) {
    meter.append({ timestampS: nowS, value });
    nowS += 1;
  }
  return meter.read();
};

describe('createLightMeter', () => {
  it.each([
    ['a 16-bit full-scale value', [65_535], true],
    ['daylight that is constant for 3 s', [30_000, 30_000, 30_000], true],
    ['fluctuating daylight', [30_000, 30_020, 29_990, 30_005], false],
    ['constant indoor light', [500, 500, 500, 500], false],
    ['a value that has left full scale', [32_767, 20_000], false],
  ])('reports saturation for %s, %j, as %s', (_, luxValues, isSaturated) => {
    expect(readAfterValues(luxValues).isSaturated).toBe(isSaturated);
  });
});
