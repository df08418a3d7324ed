import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildMeasurement } from '../../../test/support/records';
import { formatCsvEntries, formatCsvHeader } from './measurementCsv';

const DEFAULT_OPTIONS = { separator: ',', unitSystem: 'metric', hasExtraColumns: false };

const formatCsv = (overrides, options = {}, names = { pointName: null, jobName: null }) => {
  const csvOptions = { ...DEFAULT_OPTIONS, ...options };
  const entry = { measurement: buildMeasurement({ id: 'a', ...overrides }), ...names };
  return formatCsvHeader(csvOptions) + formatCsvEntries([entry], csvOptions);
};

const parseRows = (csv, delimiter = ',') =>
  parse(csv, { header: true, delimiter, newline: '\r\n', skipEmptyLines: true }).data;

it('writes a byte order mark, the eight columns, one row per value and CRLF line ends', () => {
  const csv = formatCsv({
    tool: 'vibration',
    values: { rms: 0.707, dominantFrequency: 25 },
    units: { rms: 'm/s²', dominantFrequency: 'Hz' },
    calibrated: true,
  });

  expect(csv).toBe(
    '\ufeffid,tool,takenAt,value name,value,unit,note,calibrated\r\n' +
      'a,vibration,2027-02-03T08:05:00.000Z,rms,0.707,m/s²,,1\r\n' +
      'a,vibration,2027-02-03T08:05:00.000Z,dominantFrequency,25,Hz,,1\r\n',
  );
});

it('writes a decimal comma and quotes the separator in the semicolon dialect', () => {
  const csv = formatCsv(
    { tool: 'level', values: { pitch: -22.5 }, units: { pitch: '°' }, note: 'a;"b"' },
    { separator: ';' },
  );

  expect(csv).toBe(
    '\ufeffid;tool;takenAt;value name;value;unit;note;calibrated\r\n' +
      'a;level;2027-02-03T08:05:00.000Z;pitch;-22,5;°;"a;""b""";0\r\n',
  );
});

it.each([
  [-22.5, '-22.5'],
  [-0, '0'],
  [0.1 + 0.2, '0.3'],
  [123456789.125, '123456789.125'],
  [1.5e-9, '1.5e-9'],
])('writes the number %d as %s', (illuminance, expected) => {
  expect(parseRows(formatCsv({ values: { illuminance } }))[0].value).toBe(expected);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+1'])(
  'keeps the note %j as text in a spreadsheet',
  (note) => {
    expect(parseRows(formatCsv({ note }))[0].note).toBe(`'${note}`);
  },
);

it('keeps a unit, a text field, a job and a point as text in a spreadsheet', () => {
  const csv = formatCsv(
    { tool: 'ocr', values: { reading: 1 }, units: { reading: '=A1' }, textFields: { model: '-X' } },
    { hasExtraColumns: true },
    { jobName: '=Job', pointName: '+Point' },
  );

  expect(parseRows(csv)).toMatchObject([
    { unit: "'=A1", job: "'=Job", point: "'+Point" },
    { 'value name': 'model', value: "'-X", unit: '' },
  ]);
});

it('returns a note with a line break and an emoji unchanged from a CSV parser', () => {
  const note = 'Bearing 🔥\nCheck again';

  expect(parseRows(formatCsv({ note }))[0].note).toBe(note);
});

it('returns any note unchanged from a CSV parser, in both dialects', () => {
  const characters = fc.constantFrom('a', ' ', ',', ';', '"', "'", '\n', '\r', '\t', 'ü', '🔧');
  fc.assert(
    fc.property(fc.string({ unit: characters }), fc.constantFrom(',', ';'), (text, separator) => {
      const note = `a${text}`;
      expect(parseRows(formatCsv({ note }, { separator }), separator)).toMatchObject([{ note }]);
    }),
    { seed: 1 },
  );
});

it('converts a value and names the exported unit under the imperial setting', () => {
  const csv = formatCsv(
    { tool: 'ruler', values: { length: 50.8 }, units: { length: 'mm' } },
    { unitSystem: 'imperial' },
  );

  expect(parseRows(csv)).toMatchObject([{ value: '2', unit: 'in' }]);
});

it('keeps the confirmed unit of a Reader value under the imperial setting', () => {
  const csv = formatCsv(
    { tool: 'ocr', values: { reading: 21.5 }, units: { reading: '°C' } },
    { unitSystem: 'imperial' },
  );

  expect(parseRows(csv)).toMatchObject([{ value: '21.5', unit: '°C' }]);
});

it('appends the extra columns', () => {
  const csv = formatCsv(
    {
      takenAt: new Date(2027, 1, 3, 9, 5).toISOString(),
      flags: ['clipping', 'gaps'],
      photoPath: 'photos/a.jpg',
    },
    { hasExtraColumns: true },
    { jobName: 'Plant 2', pointName: 'Pump 7' },
  );

  expect(Object.entries(parseRows(csv)[0]).slice(8)).toEqual([
    ['flags', 'clipping gaps'],
    ['local time', '2027-02-03 09:05:00'],
    ['device model', 'Pixel 8'],
    ['photo', 'a.jpg'],
    ['job', 'Plant 2'],
    ['point', 'Pump 7'],
  ]);
});
