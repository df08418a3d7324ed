import { CALIBRATION_DEFINITIONS } from '@/domain/calibration/definitions';
import { CALIBRATION_KEYS } from '@/domain/measurements/measurement';

import { createMigratedDatabase } from '../../test/support/testDatabase';
import { listCalibrations, upsertCalibrations } from './calibrations';

const buildCalibration = (key, value, reference = '') => ({
  key,
  value,
  reference,
  setAt: '2027-01-01T00:00:00.000Z',
});

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it.each(CALIBRATION_KEYS)('accepts %s at both ends of its range', async (key) => {
  const { min, max } = CALIBRATION_DEFINITIONS[key];

  await upsertCalibrations(database, [buildCalibration(key, min)]);
  await upsertCalibrations(database, [buildCalibration(key, max)]);

  expect(await listCalibrations(database)).toEqual([buildCalibration(key, max)]);
});

it.each([
  ['luxFactor', 5.1],
  ['splOffsetDb', -1],
  ['rulerScale', 0.79],
  ['pitchZero', 15.1],
  ['unknownKey', 1],
])('writes nothing when %s is %d', async (key, value) => {
  const calibrations = [buildCalibration('rollZero', 1), buildCalibration(key, value)];

  await expect(upsertCalibrations(database, calibrations)).rejects.toThrow('calibrationInRange');

  expect(await listCalibrations(database)).toEqual([]);
});

it('rejects a reference of 201 characters', async () => {
  await expect(
    upsertCalibrations(database, [buildCalibration('luxFactor', 1, 'x'.repeat(201))]),
  ).rejects.toThrow('CHECK');
});
