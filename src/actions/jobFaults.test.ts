import { getActivePoint } from '@/database/activePoint';
import { getInspectionRoute } from '@/database/inspectionRoutes';
import { analyzeVibration } from '@/domain/vibration/analysis';

import { checkEveryFault } from '../../test/support/faults';
import { LIGHT_DRAFT, seedJob } from '../../test/support/jobs';
import { buildJob, buildMeasurement, buildPoint } from '../../test/support/records';
import { createStorageServices, readUserData } from '../../test/support/storageServices';
import { buildRecording } from '../../test/support/vibrationRecording';
import { createBaseline, deleteBaseline, renameBaseline } from './baselines';
import { resetCalibrations, setCalibrations } from './calibration';
import { endRoute, skipRoutePoint, startOrResumeRoute } from './inspectionRoute';
import { createJob, deleteJob, renameJob, setJobArchived } from './jobs';
import { addPoints, deletePoint, movePoint, updatePoint } from './points';
import { saveMeasurement } from './saveMeasurement';
import { undoSave } from './undoSave';

const ANALYSIS = analyzeVibration(buildRecording({ durationS: 2 }));

// The ids that `createServices` gives its records, in order of creation.
const JOB = buildJob({ id: 'id-0' });
const FIRST_POINT = buildPoint({ id: 'id-1', jobId: JOB.id });
const SECOND_POINT = buildPoint({ id: 'id-2', jobId: JOB.id });
const BASELINE_ID = 'id-4';
const MEASUREMENT = buildMeasurement({ id: 'id-5', pointId: FIRST_POINT.id });

/** A route whose first point is saved. */
const createServices = async () => {
  const services = await createStorageServices();
  let idCount = 0;
  services.system.createId = () => `id-${idCount++}`;
  await seedJob(services, { A: 'light', B: 'light', C: 'vibration' });
  await createBaseline(services, 'Pump', ANALYSIS, 'id-3');
  await setCalibrations(services, { pitchZero: 1, rollZero: 1 }, '');
  await startOrResumeRoute(services, JOB.id);
  await saveMeasurement(services, LIGHT_DRAFT);
  return services;
};

const readState = async (services) => ({
  data: await readUserData(services),
  activePoint: await getActivePoint(services.database),
  inspectionRoute: await getInspectionRoute(services.database, JOB.id),
});

beforeEach(() => jest.useFakeTimers());

it.each([
  ['save', (services) => saveMeasurement(services, LIGHT_DRAFT)],
  ['undo', (services) => undoSave(services, MEASUREMENT, true)],
  ['baseline creation', (services) => createBaseline(services, 'Fan', ANALYSIS, 'id-3')],
  ['baseline renaming', (services) => renameBaseline(services, BASELINE_ID, 'Fan')],
  ['baseline deletion', (services) => deleteBaseline(services, BASELINE_ID)],
  ['calibration', (services) => setCalibrations(services, { pitchZero: 2, rollZero: 3 }, '')],
  ['calibration reset', (services) => resetCalibrations(services, ['pitchZero', 'rollZero'])],
  ['job creation', (services) => createJob(services, 'Plant 3')],
  ['job renaming', (services) => renameJob(services, JOB, 'Plant 3')],
  ['job archiving', (services) => setJobArchived(services, JOB, true)],
  ['job deletion', (services) => deleteJob(services, JOB.id)],
  ['point creation', (services) => addPoints(services, JOB.id, ['D', 'E'], 'sound')],
  ['point editing', (services) => updatePoint(services, FIRST_POINT.id, { name: 'Z' })],
  ['point reordering', (services) => movePoint(services, FIRST_POINT, SECOND_POINT.id)],
  ['point deletion', (services) => deletePoint(services, FIRST_POINT.id)],
  ['skipping a point', (services) => skipRoutePoint(services, SECOND_POINT)],
  ['ending a route', (services) => endRoute(services, JOB.id)],
])('reports every fault in %s and changes nothing', async (_title, runAction) => {
  expect(await checkEveryFault({ createServices, runAction, readState })).toEqual([]);
});
