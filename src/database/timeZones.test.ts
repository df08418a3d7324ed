import { runInThisContext } from 'node:vm';

import { formatCsvEntries } from '@/domain/csv/measurementCsv';
import { insertDayHeadings } from '@/domain/log/dayGroups';

import { buildMeasurement } from '../../test/support/records';
import { createMigratedDatabase } from '../../test/support/testDatabase';
import { getLogPage } from './log';
import { insertMeasurements } from './measurements';

// Jest gives a test a copy of `process.env`, and `Date` follows only the original.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

const setTimeZone = (timeZone) => {
  environment.TZ = timeZone;
};

afterEach(() => setTimeZone(initialTimeZone));

/** Saves one entry per timestamp in Berlin, then reads the log in `timeZone`. */
const listEntries = async (timestamps, timeZone, filter = {}) => {
  setTimeZone('Europe/Berlin');
  const database = await createMigratedDatabase();
  await insertMeasurements(
    database,
    timestamps.map((takenAt) => buildMeasurement({ id: takenAt, takenAt })),
  );
  setTimeZone(timeZone);
  return (await getLogPage(database, filter)).entries;
};

describe.each([
  ['Pacific/Auckland', '2027-02-04', '2027-02-04 01:30:00', 'Thursday 4 February'],
  ['Pacific/Honolulu', '2027-02-03', '2027-02-03 02:30:00', 'Wednesday 3 February'],
])('after a change of time zone to %s', (timeZone, localDay, localTime, heading) => {
  const TAKEN_AT = '2027-02-03T12:30:00.000Z';

  it('finds an entry on its new local day', async () => {
    const filter = { fromDate: localDay, toDate: localDay };
    expect(await listEntries([TAKEN_AT], timeZone, filter)).toHaveLength(1);
  });

  it('lists an entry under its new local day', async () => {
    const entries = await listEntries([TAKEN_AT], timeZone);
    expect(insertDayHeadings(entries, new Date('2027-06-01T00:00:00Z'))[0].title).toBe(heading);
  });

  it('exports the same UTC time beside the new local time', async () => {
    const options = { separator: ',', unitSystem: 'metric', hasExtraColumns: true };
    const csv = formatCsvEntries(await listEntries([TAKEN_AT], timeZone), options);
    expect(csv.split(',')).toEqual(expect.arrayContaining([TAKEN_AT, localTime]));
  });
});

it('filters all 25 hours of the day on which summer time ends', async () => {
  const [firstOfDay, lastOfDay] = ['2027-10-30T22:00:00.000Z', '2027-10-31T22:59:59.999Z'];
  const entries = await listEntries(
    ['2027-10-30T21:59:59.999Z', firstOfDay, lastOfDay, '2027-10-31T23:00:00.000Z'],
    'Europe/Berlin',
    { fromDate: '2027-10-31', toDate: '2027-10-31' },
  );
  expect(entries.map(({ measurement }) => measurement.takenAt)).toEqual([lastOfDay, firstOfDay]);
});
