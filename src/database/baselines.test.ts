import { buildBaseline, buildMeasurement } from '../../test/support/records';
import { createMigratedDatabase } from '../../test/support/testDatabase';
import { deleteBaselineRow, getBaseline, insertBaseline, isBaselineNameInUse } from './baselines';
import { getMeasurement, insertMeasurement } from './measurements';

const baseline = buildBaseline({ name: 'Lüfter 7' });
let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await insertBaseline(database, baseline);
});

it('returns a baseline as it was inserted', async () => {
  expect(await getBaseline(database, baseline.id)).toEqual(baseline);
});

it.each([
  ['LÜFTER  7', true],
  ['Lufter 7', false],
])('reports whether the name "%s" is in use', async (name, expected) => {
  expect(await isBaselineNameInUse(database, name)).toBe(expected);
});

it('does not count the name of the excluded baseline', async () => {
  expect(await isBaselineNameInUse(database, 'Lüfter 7', baseline.id)).toBe(false);
});

it.each([
  ['a name in use', { name: 'lüfter 7' }],
  ['an empty name', { name: '' }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }],
  ['a frequency above half the sample rate', { dominantHz: 101, sampleRateHz: 200 }],
])('rejects %s', async (_title, overrides) => {
  await expect(
    insertBaseline(database, buildBaseline({ id: 'baseline-2', ...overrides })),
  ).rejects.toThrow('constraint failed');
});

it('clears baselineId and keeps the comparison when a baseline is deleted', async () => {
  const { id, spectrum: _spectrum, ...baselineSnapshot } = baseline;
  await insertMeasurement(database, buildMeasurement({ baselineId: id, baselineSnapshot }));

  await deleteBaselineRow(database, id);

  expect(await getMeasurement(database, 'measurement-1')).toMatchObject({
    baselineId: null,
    baselineSnapshot,
  });
});
