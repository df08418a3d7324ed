import { getBaseline, insertBaseline, listBaselines } from '@/database/baselines';
import { insertJobs } from '@/database/jobs';
import { getMeasurement, insertMeasurement } from '@/database/measurements';
import { getPoint, insertPoints } from '@/database/points';
import { analyzeVibration } from '@/domain/vibration/analysis';
import { createVibrationDraft } from '@/domain/vibration/draft';

import { checkEveryFault } from '../../test/support/faults';
import { buildBaseline, buildJob, buildMeasurement, buildPoint } from '../../test/support/records';
import { createStorageServices, readUserData } from '../../test/support/storageServices';
import { buildRecording } from '../../test/support/vibrationRecording';
import { createBaseline, deleteBaseline, renameBaseline } from './baselines';

const analysis = analyzeVibration(buildRecording());
const existingBaseline = buildBaseline({ id: 'existing', name: 'Pump 7' });
const comparedEntry = buildMeasurement(createVibrationDraft(analysis, existingBaseline));

const createServices = async () => {
  const services = await createStorageServices();
  await insertBaseline(services.database, existingBaseline);
  await insertMeasurement(services.database, comparedEntry);
  await insertJobs(services.database, [buildJob()]);
  await insertPoints(services.database, [buildPoint({ id: 'point' })]);
  return { ...services, system: { createId: () => 'new' } };
};

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createServices();
});

describe('createBaseline', () => {
  it('stores the figures and the spectrum under the trimmed name', async () => {
    await createBaseline(services, '  Fan   2 ', analysis, null);
    expect(await getBaseline(services.database, 'new')).toMatchObject({
      name: 'Fan 2',
      rmsMps2: expect.closeTo(0.707, 3),
      dominantHz: expect.closeTo(25, 3),
      spectrum: analysis.spectrum,
    });
  });

  it('attaches the baseline to a point', async () => {
    await createBaseline(services, 'Fan 2', analysis, 'point');
    expect((await getPoint(services.database, 'point')).baselineId).toBe('new');
  });

  it.each([
    ['in use', 'pump  7', 'already exists'],
    ['empty', '  ', 'Enter a name'],
    ['of 61 characters', 'x'.repeat(61), 'at most 60'],
  ])('refuses a name that is %s, with the reason', async (_, name, reason) => {
    await expect(createBaseline(services, name, analysis, null)).rejects.toMatchObject({
      userMessage: expect.stringContaining(reason),
    });
  });

  it('refuses an interrupted recording', async () => {
    const interrupted = { ...analysis, warnings: ['interrupted'] };
    await expect(createBaseline(services, 'Fan 2', interrupted, null)).rejects.toThrow(
      'interrupted',
    );
  });
});

describe('renameBaseline', () => {
  it('accepts a change of case in the baseline’s own name', async () => {
    await renameBaseline(services, 'existing', 'PUMP 7');
    expect((await getBaseline(services.database, 'existing')).name).toBe('PUMP 7');
  });

  it('refuses another baseline’s name', async () => {
    await createBaseline(services, 'Fan 2', analysis, null);
    await expect(renameBaseline(services, 'new', 'Pump 7')).rejects.toThrow('must be unique');
  });
});

describe('deleteBaseline', () => {
  it('removes the baseline', async () => {
    await deleteBaseline(services, 'existing');
    expect(await listBaselines(services.database)).toEqual([]);
  });

  it('clears baselineId on its measurements, which keep their comparison', async () => {
    await deleteBaseline(services, 'existing');
    expect(await getMeasurement(services.database, comparedEntry.id)).toEqual({
      ...comparedEntry,
      baselineId: null,
    });
  });
});

it.each([
  ['create', (faultyServices) => createBaseline(faultyServices, 'Fan 2', analysis, 'point')],
  ['rename', (faultyServices) => renameBaseline(faultyServices, 'existing', 'Pump 8')],
  ['delete', (faultyServices) => deleteBaseline(faultyServices, 'existing')],
])('reports every fault in %s and changes nothing', async (_, runAction) => {
  expect(await checkEveryFault({ createServices, runAction, readState: readUserData })).toEqual([]);
});
