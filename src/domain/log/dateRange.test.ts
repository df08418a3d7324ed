import { describeDateRange, listDatePresets, setRangeEnd } from './dateRange';

const NOW = new Date(2027, 1, 3, 9, 5);

it('counts today as one of the last 7 days', () => {
  expect(listDatePresets(NOW)).toContainEqual({
    label: 'Last 7 days',
    shortLabel: '7 days',
    range: { fromDate: '2027-01-28', toDate: '2027-02-03' },
  });
});

it.each([
  [{}, 'Any date'],
  [{ fromDate: '2027-02-03', toDate: '2027-02-03' }, 'Today'],
  [{ fromDate: '2027-01-08', toDate: '2027-01-08' }, '8 Jan'],
  [{ fromDate: '2026-12-28', toDate: '2027-01-08' }, '28 Dec 2026 – 8 Jan'],
  [{ fromDate: '2027-01-08' }, 'From 8 Jan'],
  [{ toDate: '2027-01-08' }, 'Until 8 Jan'],
])('describes %j as "%s"', (range, expected) => {
  expect(describeDateRange(range, NOW)).toBe(expected);
});

it.each([
  ['fromDate', '2027-01-05', { fromDate: '2027-01-05', toDate: '2027-01-20' }],
  ['fromDate', '2027-01-25', { fromDate: '2027-01-25', toDate: '2027-01-25' }],
  ['toDate', '2027-01-05', { fromDate: '2027-01-05', toDate: '2027-01-05' }],
])('keeps the ends in order when %s becomes %s', (end, day, expected) => {
  expect(setRangeEnd({ fromDate: '2027-01-10', toDate: '2027-01-20' }, end, day)).toEqual(expected);
});
