import { rulerDescription } from './description';

const MEASUREMENT = {
  tool: 'ruler',
  values: { length: 42.5 },
  units: { length: 'mm' },
  textFields: {},
};

describe('rulerDescription', () => {
  it.each([
    ['metric', ',', { headline: '42,5 mm', detail: null }],
    ['imperial', '.', { headline: '1.673 in', detail: 'about 1 11/16 in' }],
  ])('summarizes a length in %s units', (unitSystem, decimalSeparator, expected) => {
    expect(rulerDescription.summarize(MEASUREMENT, { unitSystem, decimalSeparator })).toMatchObject(
      expected,
    );
  });
});
