import { buildMeasurement } from '../../test/support/records';
import { createMigratedDatabase } from '../../test/support/testDatabase';
import { getMeasurement, insertMeasurement, updateMeasurementNote } from './measurements';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('returns a measurement as it was inserted', async () => {
  const measurement = buildMeasurement({
    values: { pitch: -0.1 - 0.2 },
    units: { pitch: '°' },
    textFields: { model: 'O\'Brien "X"' },
    flags: ['clipping'],
    note: 'Line 1\nLine 2 🔧',
    calibrated: true,
    calibrationSnapshot: [
      { key: 'pitchZero', value: 0.4, setAt: '2027-01-01T00:00:00.000Z', reference: 'Plate' },
    ],
  });

  await insertMeasurement(database, measurement);

  expect(await getMeasurement(database, measurement.id)).toEqual(measurement);
});

it('stores takenAt in UTC', async () => {
  await insertMeasurement(database, buildMeasurement({ takenAt: '2027-02-03T09:05:00+01:00' }));

  expect((await getMeasurement(database, 'measurement-1')).takenAt).toBe(
    '2027-02-03T08:05:00.000Z',
  );
});

it.each([
  ['a note of 501 characters', { note: 'x'.repeat(501) }, 'CHECK'],
  ['an unknown tool', { tool: 'geiger' }, 'CHECK'],
  ['an unknown baseline', { baselineId: 'missing' }, 'FOREIGN KEY'],
  ['an unknown point', { pointId: 'missing' }, 'FOREIGN KEY'],
  ['a value of NaN', { values: { illuminance: NaN } }, 'values.illuminance must be finite'],
])('rejects %s', async (_title, overrides, expectedMessage) => {
  await expect(insertMeasurement(database, buildMeasurement(overrides))).rejects.toThrow(
    expectedMessage,
  );
});

it('rejects a note for a measurement that was deleted', async () => {
  await expect(updateMeasurementNote(database, 'missing', 'Note')).rejects.toThrow(RangeError);
});
