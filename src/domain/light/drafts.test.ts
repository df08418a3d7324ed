import { DEFAULT_EXPOSURE_SETTINGS } from '@/domain/exposure/exposure';

import { lightDescription } from './description';
import { createExposureDraft, createLightDraft, createSurveyDraft } from './drafts';
import { computeLux } from './illuminance';
import { summarizeSurvey } from './survey';

const createLevel = (ev100) => ({ lux: computeLux(ev100), ev100, flags: [] });

const summarize = (draft, unitSystem = 'metric') => {
  const summary = lightDescription.summarize(draft, { unitSystem, decimalSeparator: '.' });
  return [summary.headline, summary.detail];
};

describe('createLightDraft', () => {
  it('leaves out EV100 at 0 lx', () => {
    const draft = createLightDraft({ lux: 0, ev100: null, flags: [] }, []);
    expect(draft.values).toEqual({ illuminance: 0 });
  });
});

describe('createExposureDraft', () => {
  it('stores the solved value with the two that were set', () => {
    const draft = createExposureDraft(createLevel(15), DEFAULT_EXPOSURE_SETTINGS, []);
    expect(draft.values).toMatchObject({ iso: 100, fNumber: 8, shutterSpeed: 1 / 500 });
  });

  it('stores a flag instead of a value that is out of range', () => {
    const draft = createExposureDraft(createLevel(0), DEFAULT_EXPOSURE_SETTINGS, []);
    expect([draft.values.shutterSpeed, draft.flags]).toEqual([undefined, ['outOfRange']]);
  });
});

describe('lightDescription.summarize', () => {
  it('shows a reading in foot-candles in the imperial system', () => {
    expect(summarize(createLightDraft(createLevel(8), []), 'imperial')).toEqual([
      '59.5 fc',
      'EV100 8.0',
    ]);
  });

  it('shows the mean of a survey with its spot count', () => {
    const spots = [400, 500].map((rawLux) => ({ rawLux, isSaturated: false }));
    const draft = createSurveyDraft(summarizeSurvey(spots, 1), []);
    expect(summarize(draft)).toEqual(['450 lx', 'mean of 2']);
  });

  it('leads with EV100 when an exposure has no illuminance', () => {
    const level = { lux: null, ev100: 17, flags: [] };
    expect(summarize(createExposureDraft(level, DEFAULT_EXPOSURE_SETTINGS, []))).toEqual([
      'EV100 17.0',
      'ISO 100 · f/8 · 1/2000 s',
    ]);
  });
});
