import { buildMeasurement } from '../../../test/support/records';
import { insertDayHeadings } from './dayGroups';

it('puts one heading before the entries of each local day', () => {
  const dates = {
    a: new Date(2027, 0, 10, 9),
    b: new Date(2027, 0, 10, 0, 0),
    c: new Date(2027, 0, 9, 23, 59),
    d: new Date(2027, 0, 8, 12),
    e: new Date(2026, 11, 31, 12),
  };
  const entries = Object.entries(dates).map(([id, date]) => ({
    measurement: buildMeasurement({ id, takenAt: date.toISOString() }),
  }));

  const items = insertDayHeadings(entries, new Date(2027, 0, 10, 12));

  expect(items.map((item) => item.title ?? item.key)).toEqual([
    ...['Today', 'a', 'b'],
    ...['Yesterday', 'c'],
    ...['Friday 8 January', 'd'],
    ...['Thursday 31 December 2026', 'e'],
  ]);
});
