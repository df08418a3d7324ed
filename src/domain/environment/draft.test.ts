import { measureAltitude } from './altitude';
import { environmentDescription } from './description';
import { createEnvironmentDraft } from './draft';

const REFERENCE = { p0Hpa: 1013.25, setAt: '2026-01-10T09:00:00.000Z' };
const NO_READING = { pressureHpa: null, altitude: null, temperatureC: null, humidityPercent: null };

const createReading = (pressureHpa, ageMin) => ({
  ...NO_READING,
  pressureHpa,
  altitude: measureAltitude(pressureHpa, REFERENCE, Date.parse(REFERENCE.setAt) + ageMin * 60_000),
});

describe('createEnvironmentDraft', () => {
  it('stores only the values that were measured', () => {
    const draft = createEnvironmentDraft({ ...NO_READING, temperatureC: 0 });
    expect(draft.values).toEqual({ temperature: 0 });
  });

  it('flags an altitude from a stale reference', () => {
    expect(createEnvironmentDraft(createReading(1000, 45))).toMatchObject({
      values: { referencePressure: 1013.25, referenceAge: 45 },
      flags: ['staleReference'],
    });
  });
});

describe('environmentDescription.summarize', () => {
  it.each([
    [1000, 'metric', '1\u202f000.00 hPa', '110.9 m above reference · 20.0 °C · 46% RH'],
    [1014.25, 'imperial', '29.951 inHg', '27.3 ft below reference · 68.0 °F · 46% RH'],
  ])('summarises %d hPa in %s units', (pressureHpa, unitSystem, headline, detail) => {
    const reading = { ...createReading(pressureHpa, 0), temperatureC: 20, humidityPercent: 46 };
    const draft = createEnvironmentDraft(reading);
    expect(environmentDescription.summarize(draft, { unitSystem, decimalSeparator: '.' })).toEqual({
      headline,
      change: null,
      detail,
    });
  });
});
