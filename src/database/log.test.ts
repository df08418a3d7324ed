import { buildJob, buildMeasurement, buildPoint } from '../../test/support/records';
import { createMigratedDatabase } from '../../test/support/testDatabase';
import { insertJobs } from './jobs';
import { countLogEntries, getLatestLogEntry, getLogPage } from './log';
import { insertMeasurements, updateMeasurementNote } from './measurements';
import { insertPoints } from './points';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

const insertEntries = (overridesById) =>
  insertMeasurements(
    database,
    Object.entries(overridesById).map(([id, overrides]) => buildMeasurement({ id, ...overrides })),
  );

/** Reads every page, two entries at a time. */
const listIds = async (filter = {}) => {
  const ids = [];
  let cursor = null;
  do {
    const page = await getLogPage(database, filter, cursor, 2);
    ids.push(...page.entries.map((entry) => entry.measurement.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
};

describe('order', () => {
  it('follows takenAt, also after the clock was set back', async () => {
    await insertEntries({
      a: { takenAt: '2027-02-03T10:00:00.000Z' },
      b: { takenAt: '2027-02-03T12:00:00.000Z' },
      c: { takenAt: '2027-02-03T11:00:00.000Z' },
    });

    expect(await listIds()).toEqual(['b', 'c', 'a']);
  });

  it('pages through entries with the same takenAt, last inserted first', async () => {
    await insertEntries({ c: {}, a: {}, e: {}, b: {}, d: {} });

    expect(await listIds()).toEqual(['d', 'b', 'e', 'a', 'c']);
  });

  it('gives no cursor when the last page is exactly full', async () => {
    await insertEntries({ a: {}, b: {} });

    expect((await getLogPage(database, {}, null, 2)).nextCursor).toBeNull();
  });
});

describe('filter', () => {
  it('includes both whole local days at the ends of a date range', async () => {
    await insertEntries({
      before: { takenAt: new Date(2027, 1, 2, 23, 59, 59, 999).toISOString() },
      first: { takenAt: new Date(2027, 1, 3).toISOString() },
      middle: { takenAt: new Date(2027, 1, 4, 12).toISOString() },
      last: { takenAt: new Date(2027, 1, 5, 23, 59, 59, 999).toISOString() },
      after: { takenAt: new Date(2027, 1, 6).toISOString() },
    });

    expect(await listIds({ fromDate: '2027-02-03', toDate: '2027-02-05' })).toEqual([
      'last',
      'middle',
      'first',
    ]);
  });

  it.each([
    [{ tool: 'sound' }, ['b']],
    [{ isFlagged: true }, ['c']],
    [{ ids: ['a', 'c'] }, ['c', 'a']],
    [{ ids: [] }, []],
    [{ jobId: 'job-1' }, ['b', 'a']],
    [{ pointId: 'point-2' }, ['b']],
    [{ jobId: 'job-1', tool: 'light' }, ['a']],
  ])('lists and counts the entries that match %j', async (filter, expectedIds) => {
    await insertJobs(database, [buildJob()]);
    await insertPoints(database, [buildPoint(), buildPoint({ id: 'point-2' })]);
    await insertEntries({
      a: { pointId: 'point-1' },
      b: { pointId: 'point-2', tool: 'sound' },
      c: { flags: ['clamped'] },
    });

    expect(await listIds(filter)).toEqual(expectedIds);
    expect(await countLogEntries(database, filter)).toBe(expectedIds.length);
  });
});

describe('note search', () => {
  it.each([
    ['überlast', 'ÜBERLAST', true],
    ['u\u0308berlast', 'Überlast', true],
    ['uberlast', 'Überlast', true],
    ['strasse', 'Hauptstraße 4', true],
    ['οδος', 'ΟΔΟΣΤΡΩΜΑ', true],
    [' drive  end ', 'Drive\nend', true],
    ["operator's", 'Operator’s side', true],
    ['50%', 'At 50% load', true],
    ['50%', '500', false],
    ['a_c', 'abc', false],
    ["' OR 1=1 --", 'Any note', false],
  ])('for %j in %j gives %s', async (search, note, isMatch) => {
    await insertEntries({ a: { note } });

    expect(await listIds({ search })).toEqual(isMatch ? ['a'] : []);
  });

  it('follows an edited note', async () => {
    await insertEntries({ a: { note: 'Cold' } });

    await updateMeasurementNote(database, 'a', 'Warm');

    expect(await listIds({ search: 'warm' })).toEqual(['a']);
    expect(await listIds({ search: 'cold' })).toEqual([]);
  });
});

it('gives an entry the names of its point and job', async () => {
  await insertJobs(database, [buildJob({ name: 'Plant 2' })]);
  await insertPoints(database, [buildPoint({ name: 'Pump 7' })]);
  await insertEntries({ a: { pointId: 'point-1' } });

  expect(await getLatestLogEntry(database)).toMatchObject({
    pointName: 'Pump 7',
    jobName: 'Plant 2',
  });
});
