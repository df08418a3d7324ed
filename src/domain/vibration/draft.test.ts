import { buildBaseline } from '../../../test/support/records';
import { buildRecording, createSine } from '../../../test/support/vibrationRecording';
import { analyzeVibration } from './analysis';
import { vibrationDescription } from './description';
import { createVibrationDraft } from './draft';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };

// 1.2 m/s² RMS at 27 Hz.
const analysis = analyzeVibration(buildRecording({ getX: createSine(27, 1.2 * Math.SQRT2) }));

describe('createVibrationDraft', () => {
  it('gives +20% and +2 Hz against a baseline of 1.0 m/s² at 25 Hz', () => {
    const baseline = buildBaseline({ rmsMps2: 1, dominantHz: 25 });
    expect(createVibrationDraft(analysis, baseline).values).toMatchObject({
      rmsChange: expect.closeTo(20, 3),
      frequencyShift: expect.closeTo(2, 3),
    });
  });

  it('keeps a snapshot of the baseline without its spectrum', () => {
    const { id, spectrum, ...snapshot } = buildBaseline();
    const draft = createVibrationDraft(analysis, buildBaseline());
    expect([draft.baselineId, draft.baselineSnapshot]).toEqual([id, snapshot]);
  });

  it.each([
    [191, []],
    [210, []],
    [190, ['baselineRateDiffers']],
    [100, ['baselineRateDiffers']],
  ])('compares 200 Hz with a baseline rate of %p Hz', (sampleRateHz, expected) => {
    expect(createVibrationDraft(analysis, buildBaseline({ sampleRateHz })).flags).toEqual(expected);
  });

  it.each([
    ['rmsChange', { rmsMps2: 0 }],
    ['frequencyShift', { dominantHz: null }],
  ])('omits %s against a baseline with %p', (name, overrides) => {
    expect(createVibrationDraft(analysis, buildBaseline(overrides)).values).not.toHaveProperty(
      name,
    );
  });

  it('stores the velocity with its band', () => {
    expect(createVibrationDraft(analysis, null).values).toMatchObject({
      velocityBandStart: 10,
      velocityBandEnd: expect.closeTo(80, 3),
    });
  });
});

describe('vibrationDescription', () => {
  it('summarizes the RMS, its change and the dominant frequency', () => {
    const draft = createVibrationDraft(analysis, buildBaseline({ rmsMps2: 1 }));
    expect(vibrationDescription.summarize(draft, METRIC)).toEqual({
      headline: '1.20 m/s²',
      change: '+20%',
      detail: '27.0 Hz',
    });
  });

  it.each([
    ['velocityRms', 4.5, 'mm/s', { text: '0,177', unit: 'in/s' }],
    ['rms', 0.72, 'm/s²', { text: '0,720', unit: 'm/s²' }],
  ])('formats %s in imperial units with a decimal comma', (name, value, unit, expected) => {
    const preferences = { unitSystem: 'imperial', decimalSeparator: ',' };
    expect(vibrationDescription.formatValue(name, value, unit, preferences)).toMatchObject(
      expected,
    );
  });
});
