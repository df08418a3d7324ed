import { buildJob, buildMeasurement, buildPoint } from '../../test/support/records';
import { createMigratedDatabase } from '../../test/support/testDatabase';
import { insertJobs } from './jobs';
import {
  getMeasurement,
  insertMeasurement,
  updateMeasurementNote,
  updateMeasurementPoint,
} from './measurements';
import { insertPoints } from './points';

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

it('reopens the route step of a measurement that moves to another point', async () => {
  await insertJobs(database, [buildJob()]);
  await insertPoints(database, [buildPoint(), buildPoint({ id: 'point-2' })]);
  await insertMeasurement(database, buildMeasurement({ pointId: 'point-1' }));
  await database.runScript(`
    INSERT INTO inspectionRoutes VALUES ('job-1', '2027-02-03T08:00:00.000Z');
    INSERT INTO inspectionRouteSteps VALUES ('job-1', 'point-1', 'saved', 'measurement-1');`);

  await updateMeasurementPoint(database, 'measurement-1', 'point-2');

  expect(await database.query('SELECT * FROM inspectionRouteSteps')).toEqual([]);
});

it('rejects a note for a measurement that was deleted', async () => {
  await expect(updateMeasurementNote(database, 'missing', 'Note')).rejects.toThrow(RangeError);
});
