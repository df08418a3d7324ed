import { assertPointCount, splitPointList, validateNames } from './names';

describe('splitPointList', () => {
  it.each([
    ['LF', 'Pump 1\nPump 2'],
    ['CRLF', 'Pump 1\r\nPump 2\r\n'],
    ['CR', 'Pump 1\rPump 2'],
    ['blank lines and outer spaces', '\n  Pump 1 \n \n\nPump 2\n'],
    ['a byte order mark', '\ufeffPump 1\nPump 2'],
    ['spreadsheet cells', 'Pump\t1\t\nPump\t2\t'],
    ['no-break spaces', 'Pump\u00a01\nPump\u00a02'],
    ['bullets', '• Pump 1\n• Pump 2'],
    ['list numbers', '1. Pump 1\n2. Pump 2'],
  ])('reads a list with %s', (_title, text) => {
    expect(splitPointList(text)).toEqual(['Pump 1', 'Pump 2']);
  });

  it('keeps a leading number that only some names have', () => {
    expect(splitPointList('2. OG Lüfter\nKeller')).toEqual(['2. OG Lüfter', 'Keller']);
  });

  it('keeps leading numbers that do not count up from 1', () => {
    expect(splitPointList('2. OG\n3. OG')).toEqual(['2. OG', '3. OG']);
  });
});

describe('validateNames', () => {
  it('rejects a name in use, whatever its case', () => {
    expect(() => validateNames(['PUMP 1'], 60, ['Pump 1'])).toThrow('must be unique');
  });

  it('rejects a name that is repeated in the list', () => {
    expect(() => validateNames(['Fan', 'Fan'], 60, [])).toThrow('must be unique');
  });

  it('rejects a blank name', () => {
    expect(() => validateNames(['  '], 60, [])).toThrow('must not be empty');
  });

  it('rejects a name above the maximum length', () => {
    expect(() => validateNames(['a'.repeat(61)], 60, [])).toThrow('received 61');
  });

  it('counts an emoji as one character', () => {
    expect(validateNames(['🔧'.repeat(60)], 60, [])).toEqual(['🔧'.repeat(60)]);
  });
});

it('rejects more than 500 points in a job', () => {
  expect(() => assertPointCount(501)).toThrow('at most 500');
});
