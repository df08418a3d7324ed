import { environmentDescription } from './description';
import { createEnvironmentDraft } from './draft';

const REFERENCE = { p0Hpa: 1013.25, setAt: '2026-01-10T09:00:00.000Z' };
const SET_AT_MS = Date.parse(REFERENCE.setAt);
const NO_READING = { pressureHpa: null, temperatureC: null, humidityPercent: null };

describe('createEnvironmentDraft', () => {
  it('stores only the pressure without a reference or further sensors', () => {
    const draft = createEnvironmentDraft({ ...NO_READING, pressureHpa: 1000 }, null, SET_AT_MS);
    expect(draft.values).toEqual({ pressure: 1000 });
  });

  it('flags an altitude from a stale reference', () => {
    const reading = { ...NO_READING, pressureHpa: 1000 };
    expect(createEnvironmentDraft(reading, REFERENCE, SET_AT_MS + 45 * 60_000)).toMatchObject({
      values: { referencePressure: 1013.25, referenceAge: 45 },
      flags: ['staleReference'],
    });
  });

  it('stores no altitude without a pressure', () => {
    const draft = createEnvironmentDraft({ ...NO_READING, temperatureC: 0 }, REFERENCE, SET_AT_MS);
    expect(draft.values).toEqual({ temperature: 0 });
  });

  it('returns null without any reading', () => {
    expect(createEnvironmentDraft(NO_READING, REFERENCE, SET_AT_MS)).toBeNull();
  });
});

describe('environmentDescription.summarize', () => {
  it.each([
    [1000, 'metric', '1\u202f000.00 hPa', '110.9 m above reference · 20.0 °C · 46% RH'],
    [1014.25, 'imperial', '29.951 inHg', '27.3 ft below reference · 68.0 °F · 46% RH'],
  ])('summarises %d hPa in %s units', (pressureHpa, unitSystem, headline, detail) => {
    const reading = { pressureHpa, temperatureC: 20, humidityPercent: 46 };
    const draft = createEnvironmentDraft(reading, REFERENCE, SET_AT_MS);
    expect(environmentDescription.summarize(draft, { unitSystem, decimalSeparator: '.' })).toEqual({
      headline,
      change: null,
      detail,
    });
  });
});
