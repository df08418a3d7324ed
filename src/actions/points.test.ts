import { getMeasurement } from '@/database/measurements';
import { getPoint, listPoints } from '@/database/points';
import { useJobsStore } from '@/stores/jobs.store';

import { LIGHT_DRAFT, seedJob } from '../../test/support/jobs';
import { createStorageServices } from '../../test/support/storageServices';
import { createJob, deleteJob, setJobArchived } from './jobs';
import { addPoints, deletePoint, movePoint, setActivePoint, updatePoint } from './points';
import { saveMeasurement } from './saveMeasurement';
import { undoSave } from './undoSave';

const createJobWithPoints = async () => {
  const services = await createStorageServices();
  const { job, points } = await seedJob(services, { A: 'light', B: 'light', C: 'light' });
  await setActivePoint(services, points[0].id);
  const listNames = async () => (await listPoints(services.database)).map(({ name }) => name);
  return { services, job, points, listNames };
};

it('adds no point of a list in which one name is in use', async () => {
  const { services, job, listNames } = await createJobWithPoints();
  await expect(addPoints(services, job.id, ['D', 'a'], 'light')).rejects.toThrow('unique');
  expect(await listNames()).toEqual(['A', 'B', 'C']);
});

it.each([
  [0, 1, ['B', 'A', 'C']],
  [2, 1, ['A', 'C', 'B']],
  [2, 0, ['C', 'A', 'B']],
])('moves the point at index %d to index %d', async (index, targetIndex, expected) => {
  const { services, points, listNames } = await createJobWithPoints();
  await movePoint(services, points[index], points[targetIndex].id);
  expect(await listNames()).toEqual(expected);
});

it('clears the alert limit when the tool changes', async () => {
  const { services, points } = await createJobWithPoints();
  const alertLimit = { valueName: 'illuminance', unit: 'lx', value: 300, direction: 'below' };
  await updatePoint(services, points[0].id, { alertLimit });
  await updatePoint(services, points[0].id, { tool: 'sound' });
  expect((await getPoint(services.database, points[0].id)).alertLimit).toBeNull();
});

it.each([
  ['point', ({ services, points }) => deletePoint(services, points[0].id)],
  ['job', ({ services, job }) => deleteJob(services, job.id)],
])('keeps the measurements of a deleted %s', async (_title, deleteRecord) => {
  const context = await createJobWithPoints();
  const measurement = await saveMeasurement(context.services, LIGHT_DRAFT);
  await deleteRecord(context);
  expect(await getMeasurement(context.services.database, measurement.id)).toEqual({
    ...measurement,
    pointId: null,
  });
});

it('saves without a point after the active point was deleted', async () => {
  const { services, points } = await createJobWithPoints();
  await deletePoint(services, points[0].id);
  expect((await saveMeasurement(services, LIGHT_DRAFT)).pointId).toBeNull();
});

it('keeps a newly chosen point when a save outside a route is undone', async () => {
  const { services, points } = await createJobWithPoints();
  const measurement = await saveMeasurement(services, LIGHT_DRAFT);
  await setActivePoint(services, points[1].id);
  await undoSave(services, measurement, false);
  expect(useJobsStore.getState().activePoint.point.name).toBe('B');
});

it('hides every job element once the only job is archived', async () => {
  const { services, job } = await createJobWithPoints();
  await setJobArchived(services, job, true);
  expect(useJobsStore.getState()).toEqual({ activePoint: null, currentJob: null });
});

it('refuses a job name that is in use', async () => {
  const { services } = await createJobWithPoints();
  await expect(createJob(services, ' plant  2 ')).rejects.toThrow('unique');
});
