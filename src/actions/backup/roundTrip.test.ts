import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { POINT_TOOLS } from '@/domain/jobs/job';
import { MEASUREMENT_TOOLS } from '@/domain/measurements/measurement';

import {
  createBackupBytes,
  restoreBytes,
  SAMPLE_DATA,
  writeUserData,
} from '../../../test/support/backups';
import { buildBaseline, buildMeasurement } from '../../../test/support/records';
import { createStorageServices, readUserData } from '../../../test/support/storageServices';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x07\x08'];

const text = (maxLength, minLength = 0) =>
  fc.string({ unit: 'grapheme-composite', minLength, maxLength: Math.floor(maxLength / 8) });
// JSON has no -0.
const finiteNumber = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const photo = fc
  .array(fc.oneof(fc.uint8Array(), fc.constantFrom(...ZIP_SIGNATURES)))
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))).toString('base64'));

const records = (prefix, fields, options = {}) =>
  fc
    .array(fc.record(fields, { noNullPrototype: true }), options)
    .map((items) => items.map((item, index) => ({ ...item, id: `${prefix}-${index}` })));

const userData = fc
  .record({
    baselines: records(
      'baseline',
      {
        createdAt: timestamp,
        dominantHz: fc.option(fc.double({ min: 1, max: 100, noNaN: true })),
        spectrum: fc.record({ stepHz: fc.constant(0.1), amplitudesMps2: fc.array(finiteNumber) }),
      },
      { minLength: 1, maxLength: 12, size: 'max' },
    ),
    jobs: records(
      'job',
      { name: text(60, 1), createdAt: timestamp, archivedAt: fc.option(timestamp) },
      { minLength: 1 },
    ),
    points: records(
      'point',
      {
        jobId: fc.constant('job-0'),
        name: text(60, 1),
        position: fc.nat(100),
        tool: fc.constantFrom(...POINT_TOOLS),
        mountingNote: text(500),
        baselineId: fc.option(fc.constant('baseline-0')),
        alertLimit: fc.option(fc.constant(SAMPLE_DATA.points[0].alertLimit)),
        archivedAt: fc.option(timestamp),
      },
      { minLength: 1 },
    ),
    measurements: records(
      'measurement',
      {
        tool: fc.constantFrom(...MEASUREMENT_TOOLS),
        takenAt: timestamp,
        values: fc.record({ illuminance: finiteNumber }),
        textFields: fc.record({ model: text(100) }),
        flags: fc.subarray(['clipping', 'gaps']),
        note: text(500),
        calibrated: fc.boolean(),
        baselineId: fc.option(fc.constant('baseline-0')),
        pointId: fc.option(fc.constant('point-0')),
        photo: fc.option(photo),
      },
      { maxLength: 220, size: 'max' },
    ),
    calibrations: fc.subarray(SAMPLE_DATA.calibrations),
  })
  .map((data) => ({
    ...data,
    baselines: data.baselines.map((baseline) => buildBaseline({ ...baseline, name: baseline.id })),
    measurements: data.measurements.map(({ photo, ...fields }) =>
      buildMeasurement({ ...fields, photoPath: photo === null ? null : `photos/${fields.id}.jpg` }),
    ),
    photos: Object.fromEntries(
      data.measurements
        .filter(({ photo }) => photo !== null)
        .map(({ id, photo }) => [`photos/${id}.jpg`, photo]),
    ),
  }));

it('restores equal data and identical photo bytes into an empty app', async () => {
  await fc.assert(
    fc.asyncProperty(userData, async (data) => {
      const source = await createStorageServices();
      const target = await createStorageServices();
      await writeUserData(source, data);

      await restoreBytes(target, await createBackupBytes(source));

      expect(await readUserData(target)).toEqual(data);
    }),
    { seed: 20270203, numRuns: 25 },
  );
});

it('writes a standard zip file with the documented entries', async () => {
  const services = await createStorageServices();
  await writeUserData(services, SAMPLE_DATA);

  const entries = unzipSync(await createBackupBytes(services));

  expect(Object.keys(entries)).toEqual([
    'manifest.json',
    'baselines/000000.json',
    'jobs/000000.json',
    'points/000000.json',
    'measurements/000000.json',
    'photos/ocr-1-thumbnail.jpg',
    'photos/ocr-1.jpg',
  ]);
});
