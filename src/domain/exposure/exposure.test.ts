import fc from 'fast-check';

import { applySolution, solveExposure } from './exposure';
import { EXPOSURE_PARAMETERS, EXPOSURE_SCALES, formatExposureValue } from './scales';

const createSettings = (solveFor, values) => ({
  solveFor,
  indexes: Object.fromEntries(
    EXPOSURE_PARAMETERS.map((parameter) => [
      parameter,
      EXPOSURE_SCALES[parameter].nominalValues.indexOf(values[parameter]),
    ]),
  ),
});

const getNominalValue = (parameter, index) => EXPOSURE_SCALES[parameter].nominalValues[index];

describe('solveExposure', () => {
  it.each([
    [15, { iso: 100, aperture: 16 }, 'shutter', '1/125 s'],
    [9, { iso: 400, aperture: 2 }, 'shutter', '1/500 s'],
    [13, { iso: 100, aperture: 1 }, 'shutter', '1/8000 s'],
    [13.16, { iso: 100, aperture: 1 }, 'shutter', '1/8000 s'],
    [5, { iso: 100, aperture: 32 }, 'shutter', '30 s'],
    [15.2, { iso: 100, aperture: 16 }, 'shutter', '1/160 s'],
    [1, { iso: 100, aperture: 1 }, 'shutter', '0.5 s'],
    [12, { iso: 100, shutter: 1 / 125 }, 'aperture', 'f/5.6'],
    [7, { aperture: 2.8, shutter: 1 / 250 }, 'iso', 'ISO 1600'],
  ])('at EV100 %d with %j gives the %s %s', (ev100, values, solveFor, expected) => {
    const { status, index } = solveExposure(ev100, createSettings(solveFor, values));
    const text = formatExposureValue(solveFor, getNominalValue(solveFor, index), '.');
    expect([status, text]).toEqual(['solved', expected]);
  });

  it.each([
    [15, { iso: 102_400, aperture: 1 }, 'shutter', 12],
    [13.17, { iso: 100, aperture: 1 }, 'shutter', 1 / 3],
    [3, { iso: 100, aperture: 32 }, 'shutter', -2],
    [0, { iso: 100, shutter: 1 / 4 }, 'aperture', -2],
    [15, { aperture: 16, shutter: 1 / 15 }, 'iso', 1],
  ])(
    'at EV100 %d with %j puts the %s out of range by %d stops',
    (ev100, values, solveFor, stops) => {
      expect(solveExposure(ev100, createSettings(solveFor, values))).toMatchObject({
        status: 'outOfRange',
        excessStops: stops,
      });
    },
  );

  it('reports too dark without an EV', () => {
    const settings = createSettings('shutter', { iso: 100, aperture: 8 });
    expect(solveExposure(null, settings)).toEqual({ status: 'tooDark' });
  });

  it('satisfies the exposure equation to within half a stop with the nominal values', () => {
    const createIndex = (parameter) => fc.nat(EXPOSURE_SCALES[parameter].nominalValues.length - 1);
    const anySettings = fc.record({
      solveFor: fc.constantFrom(...EXPOSURE_PARAMETERS),
      indexes: fc.record({
        iso: createIndex('iso'),
        aperture: createIndex('aperture'),
        shutter: createIndex('shutter'),
      }),
    });
    fc.assert(
      fc.property(fc.integer({ min: -18, max: 48 }), anySettings, (thirdStops, settings) => {
        const ev100 = thirdStops / 3;
        const solution = solveExposure(ev100, settings);
        fc.pre(solution.status === 'solved');
        const { indexes } = applySolution(settings, solution);
        const [iso, fNumber, timeS] = EXPOSURE_PARAMETERS.map((parameter) =>
          getNominalValue(parameter, indexes[parameter]),
        );
        const errorStops = Math.log2(fNumber ** 2 / timeS / (iso / 100)) - ev100;
        expect(Math.abs(errorStops)).toBeLessThan(0.5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('EXPOSURE_SCALES', () => {
  it.each([
    ['iso', (steps) => 100 * 2 ** (steps / 3)],
    ['aperture', (steps) => 2 ** (steps / 6)],
    ['shutter', (steps) => 2 ** (-steps / 3)],
  ])('marks each %s within 7%% of its exact third-stop', (parameter, computeExactValue) => {
    const { nominalValues, originIndex } = EXPOSURE_SCALES[parameter];
    for (const [index, value] of nominalValues.entries()) {
      expect(Math.abs(value / computeExactValue(index - originIndex) - 1)).toBeLessThan(0.07);
    }
  });
});
