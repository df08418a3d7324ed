import { summarizeSurvey } from './survey';

const createSpots = (...luxValues) => luxValues.map((rawLux) => ({ rawLux, isSaturated: false }));

describe('summarizeSurvey', () => {
  it('gives the mean, the extremes and the uniformity', () => {
    expect(summarizeSurvey(createSpots(520, 480, 310, 450, 500, 440), 1)).toEqual({
      meanLux: 450,
      minimumLux: 310,
      maximumLux: 520,
      uniformity: expect.closeTo(0.689, 3),
      spotCount: 6,
      flags: [],
    });
  });

  it('applies the lux factor to every spot', () => {
    expect(summarizeSurvey(createSpots(100, 300), 1.5).meanLux).toBe(300);
  });

  it('has no uniformity in darkness', () => {
    expect(summarizeSurvey(createSpots(0, 0), 1).uniformity).toBeNull();
  });

  it('carries the flag of a clamped spot', () => {
    expect(summarizeSurvey(createSpots(100, 250_000, 260_000), 1).flags).toEqual(['clamped']);
  });
});
