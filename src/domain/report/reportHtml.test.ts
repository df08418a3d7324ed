import { ACCURACY_NOTICE } from '@/domain/accuracyNotice';
import { splitQuantities } from '@/domain/measurements/quantities';

import { buildMeasurement, buildPoint } from '../../../test/support/records';
import { buildReportHtml } from './reportHtml';

const TYPED_TEXT = '<b>Pump</b> & "fan"';
const RMS_LIMIT = { valueName: 'rms', unit: 'm/s²', value: 0.65, direction: 'above' };

/** Local noon, so that the date is the same in every time zone. */
const getTakenAt = (day) => new Date(2027, 1, day, 12).toISOString();

const buildReading = (day, quantities, overrides = {}) =>
  buildMeasurement({
    id: `${overrides.pointId}-${day}`,
    takenAt: getTakenAt(day),
    ...splitQuantities(quantities),
    ...overrides,
  });

const buildVibration = (day, rms, overrides = {}) =>
  buildReading(
    day,
    { rms: [rms, 'm/s²'] },
    { tool: 'vibration', pointId: 'point-1', ...overrides },
  );

const buildLight = (day, overrides = {}) =>
  buildReading(day, { illuminance: [450, 'lx'] }, overrides);

const buildReportPoint = (overrides = {}) => ({
  point: buildPoint(overrides),
  jobName: 'Plant 2',
  baselineRmsMps2: null,
  skippedAt: null,
});

const render = (measurements, points = [], options = {}) =>
  buildReportHtml(
    {
      filter: options.filter ?? {},
      measurements: [...measurements].sort((a, b) => b.takenAt.localeCompare(a.takenAt)),
      points,
      photoUris: options.photoUris ?? new Map(),
    },
    {
      title: 'Survey',
      author: 'Shift B',
      paperSize: 'A4',
      issuedAt: new Date(2027, 1, 20, 9, 30),
      preferences: { unitSystem: 'metric', decimalSeparator: '.' },
      ...options,
    },
  );

/** The text that a reader sees, with one space between elements. */
const extractText = (html) =>
  html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(\w+);/g, (_, name) => ({ amp: '&', lt: '<', gt: '>', quot: '"' })[name])
    .replace(/\s+/g, ' ');

const renderText = (...renderArguments) => extractText(render(...renderArguments));
const countMatches = (text, pattern) => text.split(pattern).length - 1;

describe('the header', () => {
  it('states the title, author, job, dates and device', () => {
    const measurements = [buildVibration(1, 0.5), buildVibration(8, 0.5)];
    expect(renderText(measurements, [buildReportPoint()])).toMatch(
      /Survey Prepared by Shift B Job Plant 2 Measured 1 Feb 2027 to 8 Feb 2027 .* Device Pixel 8 Issued 20 Feb 2027, 09:30 \(UTC[+-]\d\d:\d\d\)/,
    );
  });

  it('says when the report covers only part of the log', () => {
    const filter = { tool: 'light', fromDate: '2027-02-01' };
    expect(renderText([buildLight(1)], [], { filter })).toContain(
      'Covers Light only · From 1 Feb 2027',
    );
  });
});

describe("users' text", () => {
  const calibration = { key: 'luxFactor', value: 1, setAt: getTakenAt(1), reference: TYPED_TEXT };
  const baselineSnapshot = { name: TYPED_TEXT, rmsMps2: 1, createdAt: getTakenAt(1) };
  const renderPoint = (point) => render([buildVibration(1, 1)], [point]);
  const renderReader = (quantities, overrides) =>
    render(
      [1, 2].map((day) =>
        buildReading(day, quantities, { tool: 'ocr', pointId: 'point-1', ...overrides }),
      ),
      [buildReportPoint({ tool: 'reader' })],
    );

  it.each([
    ['title', () => render([buildLight(1)], [], { title: TYPED_TEXT })],
    ['author', () => render([buildLight(1)], [], { author: TYPED_TEXT })],
    ['search', () => render([buildLight(1)], [], { filter: { search: TYPED_TEXT } })],
    ['note', () => render([buildLight(1, { note: TYPED_TEXT })])],
    ['device model', () => render([buildLight(1, { deviceModel: TYPED_TEXT })])],
    ['reference', () => render([buildLight(1, { calibrationSnapshot: [calibration] })])],
    ['baseline name', () => render([buildVibration(1, 1, { baselineSnapshot })])],
    ['point name', () => renderPoint(buildReportPoint({ name: TYPED_TEXT }))],
    ['mounting note', () => renderPoint(buildReportPoint({ mountingNote: TYPED_TEXT }))],
    ['job name', () => renderPoint({ ...buildReportPoint(), jobName: TYPED_TEXT })],
    ['Reader unit', () => renderReader({ Reading: [1, TYPED_TEXT] })],
    ['Reader value name', () => renderReader({ [TYPED_TEXT]: [1, 'V'] })],
    ['Reader text field', () => renderReader({}, { textFields: { Model: TYPED_TEXT } })],
  ])('prints the %s as typed', (_field, renderHtml) => {
    const html = renderHtml();
    expect(html).not.toMatch(/<b>|"fan"/);
    expect(extractText(html)).toContain(TYPED_TEXT);
  });

  it('cannot end the style element through the page footer', () => {
    const html = render([buildLight(1)], [], { title: '"</style><script>' });
    expect(countMatches(html, '</style>')).toBe(1);
  });
});

describe('the summary', () => {
  const renderLimitedPoint = (measurements, alertLimit = RMS_LIMIT) =>
    renderText(measurements, [buildReportPoint({ alertLimit })]);

  it('lists points over their limit first', () => {
    const points = ['Quiet', 'Loud'].map((name) =>
      buildReportPoint({ id: name, name, alertLimit: RMS_LIMIT }),
    );
    const measurements = [
      buildVibration(1, 0.5, { pointId: 'Quiet' }),
      buildVibration(1, 0.72, { pointId: 'Loud' }),
    ];
    expect(renderText(measurements, points)).toContain(
      'Status Loud 0.720 m/s² 1 Feb 2027 max 0.650 m/s² Over limit Quiet 0.500 m/s²',
    );
  });

  it('judges a point by its latest reading, and counts earlier ones outside the limit', () => {
    expect(renderLimitedPoint([buildVibration(1, 0.9), buildVibration(2, 0.5)])).toContain(
      'Within limit 1 earlier reading outside',
    );
  });

  it('names a reading below a lower limit', () => {
    const lowerLimit = { ...RMS_LIMIT, direction: 'below' };
    expect(renderLimitedPoint([buildVibration(1, 0.5)], lowerLimit)).toContain(
      'min 0.650 m/s² Below minimum',
    );
  });

  it('does not call a reading in another unit within the limit', () => {
    const alertLimit = { valueName: 'Reading', unit: 'bar', value: 6, direction: 'above' };
    const reading = buildReading(1, { Reading: [5, 'MPa'] }, { tool: 'ocr', pointId: 'point-1' });
    expect(renderText([reading], [buildReportPoint({ tool: 'reader', alertLimit })])).toContain(
      'max 6 bar Not comparable',
    );
  });

  it('counts the points that were measured', () => {
    const points = [buildReportPoint(), buildReportPoint({ id: 'other' })];
    expect(renderText([buildVibration(1, 0.5)], points)).toContain('Points measured 1 of 2');
  });
});

describe('the readings', () => {
  it('are numbered oldest first', () => {
    expect(renderText([buildVibration(2, 0.6), buildVibration(1, 0.5)])).toMatch(
      /1 1 Feb 2027, 12:00 0\.500 .* 2 2 Feb 2027, 12:00 0\.600/,
    );
  });

  it('follow the unit system and the decimal separator', () => {
    const preferences = { unitSystem: 'imperial', decimalSeparator: ',' };
    const reading = buildReading(1, { length: [25.4, 'mm'] }, { tool: 'ruler' });
    expect(renderText([reading], [], { preferences })).toMatch(/Length in .* 12:00 1,000/);
  });

  it('never share a column across units', () => {
    const readings = ['bar', 'psi'].map((unit, index) =>
      buildReading(index + 1, { Reading: [6, unit] }, { tool: 'ocr' }),
    );
    expect(renderText(readings)).toMatch(/Reading bar .* 12:00 6 .* Reading psi .* 12:00 6/);
  });

  it("list a nameplate's further values as remarks", () => {
    const quantities = Object.fromEntries([...'ABC'].map((name) => [name, [8, 'V']]));
    expect(renderText([buildReading(1, quantities, { tool: 'ocr' })])).toContain('B 8 V · C 8 V');
  });

  it('state a condition that all of them share once', () => {
    const quantities = { rms: [1, 'm/s²'], sampleRate: [200, 'Hz'] };
    const readings = [1, 2].map((day) => buildReading(day, quantities, { tool: 'vibration' }));
    expect(countMatches(renderText(readings), 'Sample rate 200 Hz')).toBe(1);
  });
});

describe('trend charts', () => {
  const listMarkerYs = (html) =>
    [...html.matchAll(/<circle cx="\d+" cy="(\d+)"/g)].map(([, y]) => +y);

  it('are left out for a single reading', () => {
    expect(render([buildVibration(1, 0.5)], [buildReportPoint()])).not.toContain('<svg');
  });

  it('place a reading at the height of its axis label', () => {
    const html = render([buildVibration(1, 0.4), buildVibration(8, 0.8)], [buildReportPoint()]);
    const labelY = Number(/y="([\d.]+)" text-anchor="end">0\.8</.exec(html)[1]);
    expect(Math.abs(listMarkerYs(html)[1] - labelY)).toBeLessThan(3);
  });

  it('show the baseline and the limit', () => {
    const point = { ...buildReportPoint({ alertLimit: RMS_LIMIT }), baselineRmsMps2: 0.6 };
    const html = render([buildVibration(1, 0.5), buildVibration(8, 0.7)], [point]);
    expect(html).toMatch(/>Baseline<\/text>.*>Limit<\/text>/s);
  });

  it('have finite coordinates for equal values at one instant', () => {
    const readings = ['a', 'b'].map((id) => buildVibration(1, 0, { id }));
    expect(render(readings, [buildReportPoint()])).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('have distinct axis labels for a large meter reading that barely changes', () => {
    const readings = [123456.7, 123456.9].map((value, index) =>
      buildReading(index + 1, { Reading: [value, 'kWh'] }, { tool: 'ocr', pointId: 'point-1' }),
    );
    const html = render(readings, [buildReportPoint({ tool: 'reader' })]);
    const labels = html.match(/(?<=text-anchor="end">)[^<]+/g);
    expect(new Set(labels).size).toBe(labels.length);
  });
});

describe('the supporting sections', () => {
  const buildCalibrated = (day, value, reference) =>
    buildLight(day, {
      calibrationSnapshot: [{ key: 'luxFactor', value, setAt: getTakenAt(1), reference }],
    });

  it('give each calibration with its reference and the readings that used it', () => {
    const readings = [
      buildCalibrated(1, 1.05, 'Meter A'),
      buildCalibrated(2, 1.05, 'Meter A'),
      buildCalibrated(3, 0.9, 'Meter B'),
      buildCalibrated(4, 1.05, 'Meter A'),
    ];
    expect(renderText(readings)).toContain(
      'C1 Lux factor ×1.050 1 Feb 2027 Meter A 1–2, 4 C2 Lux factor ×0.900 1 Feb 2027 Meter B 3',
    );
  });

  it('say when nothing was calibrated', () => {
    expect(renderText([buildLight(1)])).toContain('No calibration was applied to any reading.');
  });

  it('explain each quality flag that occurs', () => {
    expect(renderText([buildLight(1), buildLight(2, { flags: ['manualEntry'] })])).toMatch(
      /Quality flags .* Typed in Light The light level was typed in.* 2 $/,
    );
  });

  it('assign readings to their devices', () => {
    expect(renderText([buildLight(1), buildLight(2, { deviceModel: 'iPhone 15' })])).toContain(
      'Pixel 8 1 iPhone 15 2',
    );
  });

  it('include the accuracy notice', () => {
    expect(renderText([buildLight(1)])).toContain(ACCURACY_NOTICE);
  });
});

it('refers to no resource but its embedded photos', () => {
  const reading = buildLight(1, { photoPath: 'photos/a.jpg' });
  const photoUris = new Map([[reading.id, 'data:image/jpeg;base64,/9j/']]);
  const html = render([reading], [], { photoUris });
  expect(html.match(/(src|href)="[^"]*"|url\(|@import|<script/g)).toEqual([
    'src="data:image/jpeg;base64,/9j/"',
  ]);
});
