import { readerDescription } from './description';

const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };

const buildContent = (overrides) => ({
  tool: 'ocr',
  values: {},
  units: {},
  textFields: {},
  ...overrides,
});

describe('readerDescription', () => {
  it('summarizes a meter reading by its value and unit', () => {
    const content = buildContent({ values: { Reading: 4512.6 }, units: { Reading: 'kWh' } });
    expect(readerDescription.summarize(content, METRIC)).toEqual({
      headline: '4\u202f512.6 kWh',
      change: null,
      detail: null,
    });
  });

  it('counts the other fields of a nameplate', () => {
    const content = buildContent({
      values: { Power: 7.5, Speed: 1450 },
      units: { Power: 'kW', Speed: 'rpm' },
      textFields: { 'Serial number': '004512' },
    });
    expect(readerDescription.summarize(content, METRIC)).toMatchObject({
      headline: '7.5 kW',
      detail: 'Power and 2 more',
    });
  });

  it('summarizes an entry that holds only text by its first field', () => {
    const content = buildContent({ textFields: { 'Serial number': '004512' } });
    expect(readerDescription.summarize(content, METRIC)).toMatchObject({
      headline: '004512',
      detail: 'Serial number',
    });
  });

  it('has no main value in an entry that holds only text', () => {
    expect(readerDescription.getMainValueName(buildContent({ textFields: { A: 'b' } }))).toBeNull();
  });

  it('takes the display reading as the main value wherever it stands', () => {
    const content = buildContent({ values: { Frequency: 50, Reading: 12 } });
    expect(readerDescription.getMainValueName(content)).toBe('Reading');
  });

  it('keeps the confirmed unit under the imperial setting', () => {
    const imperial = { unitSystem: 'imperial', decimalSeparator: ',' };
    expect(readerDescription.formatValue('Ambient', 40.5, '°C', imperial)).toEqual({
      label: 'Ambient',
      text: '40,5',
      unit: '°C',
    });
  });

  it('keeps every digit of a long counter', () => {
    const { text } = readerDescription.formatValue('Reading', 12345678.901, 'm³', METRIC);
    expect(text).toBe('12\u202f345\u202f678.901');
  });
});
