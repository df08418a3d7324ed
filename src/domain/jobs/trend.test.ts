import { buildMeasurement, buildPoint } from '../../../test/support/records';
import { buildTrends, getTrendDomains, isOverLimit } from './trend';

const buildReading = (tool, name, value, unit, day = 1) =>
  buildMeasurement({
    tool,
    values: { [name]: value },
    units: { [name]: unit },
    takenAt: `2027-01-0${day}T09:00:00.000Z`,
  });

const listValues = (trends) => trends.map(({ samples }) => samples.map(({ value }) => value));

describe('buildTrends', () => {
  it('orders samples from oldest to newest', () => {
    const measurements = [3, 2, 1].map((day) => buildReading('vibration', 'rms', day, 'm/s²', day));
    expect(listValues(buildTrends(buildPoint(), measurements, null, 'metric'))).toEqual([
      [1, 2, 3],
    ]);
  });

  it('separates different units', () => {
    const measurements = [
      buildReading('ocr', 'Reading', 4.5, 'MWh', 2),
      buildReading('ocr', 'Reading', 4400, 'kWh', 1),
    ];
    const trends = buildTrends(buildPoint({ tool: 'reader' }), measurements, null, 'metric');
    expect(listValues(trends)).toEqual([[4.5], [4400]]);
  });

  it('separates different weightings in the same unit', () => {
    const measurements = [
      buildReading('sound', 'relativeLAeq', -40, 'dBFS', 2),
      buildReading('sound', 'relativeLZeq', -30, 'dBFS', 1),
    ];
    const trends = buildTrends(buildPoint({ tool: 'sound' }), measurements, null, 'metric');
    expect(listValues(trends)).toEqual([[-40], [-30]]);
  });

  it('leaves out the measurements of another tool', () => {
    const measurements = [buildReading('light', 'illuminance', 450, 'lx')];
    expect(buildTrends(buildPoint(), measurements, null, 'metric')).toEqual([]);
  });

  it('converts samples and the limit to imperial units', () => {
    const alertLimit = { valueName: 'length', unit: 'mm', value: 50.8, direction: 'above' };
    const point = buildPoint({ tool: 'ruler', alertLimit });
    const [trend] = buildTrends(
      point,
      [buildReading('ruler', 'length', 25.4, 'mm')],
      null,
      'imperial',
    );
    expect([trend.samples[0].value, trend.referenceLines[0].value, trend.displayUnit]).toEqual([
      1,
      2,
      'in',
    ]);
  });

  it('keeps a meter reading in the unit that the user confirmed', () => {
    const measurements = [buildReading('ocr', 'Reading', 12, 'mm')];
    const [trend] = buildTrends(buildPoint({ tool: 'reader' }), measurements, null, 'imperial');
    expect([trend.samples[0].value, trend.displayUnit]).toEqual([12, 'mm']);
  });
});

describe('isOverLimit', () => {
  it.each([
    ['above', 401, 'lx', true],
    ['above', 400, 'lx', false],
    ['below', 399, 'lx', true],
    ['below', 400, 'lx', false],
    ['above', 401, 'klx', false],
  ])('for a limit %s 400 lx and %d %s is %s', (direction, value, unit, expected) => {
    const limit = { valueName: 'illuminance', unit: 'lx', value: 400, direction };
    expect(isOverLimit(buildReading('light', 'illuminance', value, unit), limit)).toBe(expected);
  });
});

it('gives a single sample axes that are not empty', () => {
  const [trend] = buildTrends(
    buildPoint(),
    [buildReading('vibration', 'rms', 0, 'm/s²')],
    null,
    'metric',
  );
  const { timeDomainMs, valueDomain } = getTrendDomains(trend);
  expect(timeDomainMs[1]).toBeGreaterThan(timeDomainMs[0]);
  expect(valueDomain[1]).toBeGreaterThan(valueDomain[0]);
});
