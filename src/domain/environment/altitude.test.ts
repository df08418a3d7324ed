import { measureAltitude } from './altitude';

const REFERENCE = { p0Hpa: 1013.25, setAt: '2026-01-10T09:00:00.000Z' };

const measureAt = (time, pressureHpa = 1000) =>
  measureAltitude(pressureHpa, REFERENCE, Date.parse(`2026-01-10T${time}Z`));

describe('measureAltitude with a reference of 1013.25 hPa from 09:00', () => {
  it.each([
    [1000, 110.9],
    [1013.25, 0],
    [1014.25, -8.3],
  ])('gives for %d hPa %d m', (pressureHpa, altitudeM) => {
    expect(measureAt('09:00:00', pressureHpa).altitudeM).toBeCloseTo(altitudeM, 1);
  });

  it.each([
    ['08:59:59', 0, false],
    ['09:29:59', 29, false],
    ['09:30:00', 30, true],
    ['08:00:00', null, true],
  ])('gives at %s an age of %s min, stale: %s', (time, referenceAgeMin, isStale) => {
    expect(measureAt(time)).toMatchObject({ referenceAgeMin, isStale });
  });
});
