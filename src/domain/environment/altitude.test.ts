import { computeRelativeAltitudeM, getReferenceAgeMin, isReferenceStale } from './altitude';

describe('computeRelativeAltitudeM', () => {
  it.each([
    [1000, 1013.25, 110.9],
    [1013.25, 1013.25, 0],
    [1014.25, 1013.25, -8.3],
  ])('gives for %d hPa and a reference of %d hPa %d m', (pressureHpa, p0Hpa, altitudeM) => {
    expect(computeRelativeAltitudeM(pressureHpa, p0Hpa)).toBeCloseTo(altitudeM, 1);
  });
});

describe('isReferenceStale', () => {
  const reference = { p0Hpa: 1000, setAt: '2026-01-10T09:00:00.000Z' };

  it.each([
    ['08:59:59', false],
    ['09:29:59', false],
    ['09:30:00', true],
    ['08:00:00', true],
  ])('for a reference from 09:00 is at %s %s', (time, isStale) => {
    const ageMin = getReferenceAgeMin(reference, Date.parse(`2026-01-10T${time}Z`));
    expect(isReferenceStale(ageMin)).toBe(isStale);
  });
});
