import { listCalibrations } from '@/database/calibrations';
import { useCalibrationStore } from '@/stores/calibration.store';

import { checkEveryFault } from '../../test/support/faults';
import { createStorageServices } from '../../test/support/storageServices';
import { resetCalibrations, setCalibrations } from './calibration';

const createServices = async () => {
  const services = await createStorageServices();
  await setCalibrations(services, { pitchZero: 1, rollZero: 2, rulerScale: 1.1 }, 'Initial');
  return services;
};

const readValues = async ({ database }) =>
  Object.fromEntries((await listCalibrations(database)).map(({ key, value }) => [key, value]));

describe('setCalibrations', () => {
  it('updates the store with the value and the trimmed reference', async () => {
    await setCalibrations(await createServices(), { luxFactor: 1.25 }, ' Lux meter ');
    expect(useCalibrationStore.getState().calibrations.luxFactor).toMatchObject({
      value: 1.25,
      reference: 'Lux meter',
    });
  });

  it.each([16, NaN])('stores neither value when one of two is %d', async (rollZero) => {
    const services = await createServices();
    await expect(setCalibrations(services, { pitchZero: 3, rollZero }, '')).rejects.toThrow(
      `rollZero must be in [-15, 15], received ${rollZero}`,
    );
    expect(await readValues(services)).toMatchObject({ pitchZero: 1, rollZero: 2 });
  });

  it('counts an emoji in the reference as one character, as the form does', async () => {
    const reference = '🔧'.repeat(200);
    await setCalibrations(await createServices(), { luxFactor: 1.2 }, reference);
    expect(useCalibrationStore.getState().calibrations.luxFactor.reference).toBe(reference);
  });

  it('rejects a reference of 201 characters', async () => {
    await expect(
      setCalibrations(await createServices(), { luxFactor: 1 }, 'x'.repeat(201)),
    ).rejects.toThrow('reference must have at most 200 characters');
  });

  it('removes the ruler scale when the screen diagonal changes', async () => {
    const services = await createServices();
    await setCalibrations(services, { screenDiagonalIn: 6.1 }, '');
    expect(await readValues(services)).not.toHaveProperty('rulerScale');
  });

  it('is undone with the previous dates and references', async () => {
    const services = await createServices();
    const expected = await listCalibrations(services.database);
    const undoChange = await setCalibrations(
      services,
      { pitchZero: 5, screenDiagonalIn: 6 },
      'New',
    );
    await undoChange();
    expect(await listCalibrations(services.database)).toEqual(expected);
  });
});

it.each([
  ['setCalibrations', (services) => setCalibrations(services, { pitchZero: 3, rollZero: 4 }, '')],
  ['resetCalibrations', (services) => resetCalibrations(services, ['pitchZero', 'rollZero'])],
])('%s reports each database fault and is never half applied', async (_name, runAction) => {
  expect(await checkEveryFault({ createServices, runAction, readState: readValues })).toEqual([]);
});
