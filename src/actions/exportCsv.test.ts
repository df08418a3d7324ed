import { parse } from 'papaparse';

import { insertMeasurements } from '@/database/measurements';
import { InputError } from '@/domain/errors';

import { buildMeasurement } from '../../test/support/records';
import { createStorageServices } from '../../test/support/storageServices';
import { exportCsv } from './exportCsv';

const CSV_OPTIONS = { separator: ',', unitSystem: 'metric', hasExtraColumns: false };
const IDS = Array.from({ length: 600 }, (_, index) => `id-${index}`);

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 1, 3, 9, 5) });
  services = await createStorageServices();
  await insertMeasurements(
    services.database,
    IDS.map((id) => buildMeasurement({ id })),
  );
});

const readSharedIds = () =>
  parse(Buffer.from(services.sharing.sharedFiles[0].bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data.map((row) => row.id);

it('names the file after the local time', async () => {
  await exportCsv(services, {}, CSV_OPTIONS);

  expect(services.sharing.sharedFiles).toMatchObject([
    { name: 'measurements-20270203-0905.csv', type: 'csv' },
  ]);
});

it('writes every entry once across chunks, newest first', async () => {
  await exportCsv(services, {}, CSV_OPTIONS);

  expect(readSharedIds()).toEqual([...IDS].reverse());
});

it('writes only the selected entries', async () => {
  await exportCsv(services, { ids: ['id-3', 'id-7'] }, CSV_OPTIONS);

  expect(readSharedIds()).toEqual(['id-7', 'id-3']);
});

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await exportCsv(services, {}, CSV_OPTIONS, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([250 / 600, 500 / 600, 1]);
});

it('shares nothing and leaves no file when it is aborted', async () => {
  const controller = new AbortController();
  const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportCsv(services, {}, CSV_OPTIONS, taskOptions)).rejects.toThrow('aborted');

  expect(services.sharing.sharedFiles).toEqual([]);
  expect(await services.files.cache.listFiles('exports')).toEqual([]);
});

it('deletes the file of the previous export', async () => {
  await exportCsv(services, {}, CSV_OPTIONS);
  jest.setSystemTime(new Date(2027, 1, 4, 10, 0));

  await exportCsv(services, {}, CSV_OPTIONS);

  expect(await services.files.cache.listFiles('exports')).toEqual([
    'exports/measurements-20270204-1000.csv',
  ]);
});

it('refuses a filter that matches nothing', async () => {
  await expect(exportCsv(services, { tool: 'sound' }, CSV_OPTIONS)).rejects.toThrow(InputError);
});
