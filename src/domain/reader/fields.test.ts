import { acceptSuggestion, buildReaderDraft } from './fields';

const buildQuantity = (name, value, unit = 'V') => ({ kind: 'quantity', name, value, unit });

describe('acceptSuggestion', () => {
  const suggestion = {
    kind: 'quantity',
    name: 'Speed',
    candidates: [1450],
    unit: 'rpm',
    warning: null,
  };

  it('accepts a clear quantity', () => {
    expect(acceptSuggestion(suggestion)).toEqual(buildQuantity('Speed', 1450, 'rpm'));
  });

  it('does not choose between two readings', () => {
    expect(acceptSuggestion({ ...suggestion, candidates: [1450, 1.45] })).toBeNull();
  });

  it('does not accept a corrected quantity', () => {
    expect(acceptSuggestion({ ...suggestion, warning: 'corrected' })).toBeNull();
  });
});

describe('buildReaderDraft', () => {
  it('keeps quantities and text apart, with leading zeros in the text', () => {
    const serialNumber = { kind: 'text', name: 'Serial number', text: '004512' };
    expect(buildReaderDraft([buildQuantity('Power', 7.5, 'kW'), serialNumber])).toEqual({
      tool: 'ocr',
      values: { Power: 7.5 },
      units: { Power: 'kW' },
      textFields: { 'Serial number': '004512' },
    });
  });

  it('keeps every value of a repeated name', () => {
    const fields = [
      buildQuantity('Voltage', 230),
      buildQuantity('Voltage 2', 400),
      buildQuantity('Voltage', 690),
    ];
    expect(buildReaderDraft(fields).values).toEqual({
      Voltage: 230,
      'Voltage 2': 400,
      'Voltage 3': 690,
    });
  });

  it.each([
    ['  Flow   rate ', 'Flow rate'],
    ['', 'Reading'],
    ['__proto__', 'proto'],
    ['constructor', 'constructor'],
    ['Zähler 1.8.0', 'Zähler 1.8.0'],
  ])('stores the name "%s" as "%s"', (name, expectedName) => {
    expect(Object.keys(buildReaderDraft([buildQuantity(name, 1)]).values)).toEqual([expectedName]);
  });
});
