import { getInspectionRoute } from '@/database/inspectionRoutes';
import { useJobsStore } from '@/stores/jobs.store';

import { LIGHT_DRAFT, seedJob } from '../../test/support/jobs';
import { createStorageServices } from '../../test/support/storageServices';
import { deleteMeasurements } from './deleteMeasurements';
import { endRoute, skipRoutePoint, startOrResumeRoute } from './inspectionRoute';
import { setActivePoint, updatePoint } from './points';
import { saveMeasurement } from './saveMeasurement';
import { undoSave } from './undoSave';

const startRoute = async () => {
  const services = await createStorageServices();
  const { job, points } = await seedJob(services, { A: 'light', B: 'light', C: 'light' });
  await startOrResumeRoute(services, job.id);
  const listStatuses = async () =>
    (await getInspectionRoute(services.database, job.id)).steps.map(({ status }) => status);
  return { services, job, points, listStatuses };
};

const getActivePointName = () => useJobsStore.getState().activePoint?.point.name ?? null;

it('starts at the first point', async () => {
  await startRoute();
  expect(getActivePointName()).toBe('A');
});

it('attaches a save to the point that was active', async () => {
  const { services, points } = await startRoute();
  expect((await saveMeasurement(services, LIGHT_DRAFT)).pointId).toBe(points[0].id);
});

it('moves on after a save', async () => {
  const { services } = await startRoute();
  await saveMeasurement(services, LIGHT_DRAFT);
  expect(getActivePointName()).toBe('B');
});

it('stays at the point after a save from another tool', async () => {
  const { services } = await startRoute();
  await saveMeasurement(services, {
    tool: 'ruler',
    values: { length: 5 },
    units: { length: 'mm' },
  });
  expect(getActivePointName()).toBe('A');
});

it('records a skipped point', async () => {
  const { services, points, listStatuses } = await startRoute();
  await skipRoutePoint(services, points[0]);
  expect(await listStatuses()).toEqual(['skipped', 'pending', 'pending']);
});

it('marks a skipped point as saved when it is measured later', async () => {
  const { services, points, listStatuses } = await startRoute();
  await skipRoutePoint(services, points[0]);
  await setActivePoint(services, points[0].id);
  await saveMeasurement(services, LIGHT_DRAFT);
  expect(await listStatuses()).toEqual(['saved', 'pending', 'pending']);
});

it('returns to earlier pending points after the last one', async () => {
  const { services, points } = await startRoute();
  await setActivePoint(services, points[2].id);
  await saveMeasurement(services, LIGHT_DRAFT);
  expect(getActivePointName()).toBe('A');
});

it('leaves out an archived point', async () => {
  const { services, points } = await startRoute();
  await updatePoint(services, points[1].id, { archivedAt: '2027-01-05T00:00:00.000Z' });
  await saveMeasurement(services, LIGHT_DRAFT);
  expect(getActivePointName()).toBe('C');
});

it('has no active point once every point is done', async () => {
  const { services, points } = await startRoute();
  for (const point of points) await skipRoutePoint(services, point);
  expect(getActivePointName()).toBeNull();
});

it('starts a new round after a complete one', async () => {
  const { services, job, points, listStatuses } = await startRoute();
  for (const point of points) await skipRoutePoint(services, point);
  await startOrResumeRoute(services, job.id);
  expect(await listStatuses()).toEqual(['pending', 'pending', 'pending']);
});

it('resumes at the first pending point', async () => {
  const { services, job } = await startRoute();
  await saveMeasurement(services, LIGHT_DRAFT);
  await setActivePoint(services, null);
  expect((await startOrResumeRoute(services, job.id)).name).toBe('B');
});

it('goes back to the point when its save is undone', async () => {
  const { services, listStatuses } = await startRoute();
  await undoSave(services, await saveMeasurement(services, LIGHT_DRAFT), true);
  expect([getActivePointName(), (await listStatuses())[0]]).toEqual(['A', 'pending']);
});

it('makes a point pending again when its measurement is deleted', async () => {
  const { services, listStatuses } = await startRoute();
  const measurement = await saveMeasurement(services, LIGHT_DRAFT);
  await deleteMeasurements(services, [measurement.id]);
  expect((await listStatuses())[0]).toBe('pending');
});

it('releases the active point when the route is ended', async () => {
  const { services, job } = await startRoute();
  await endRoute(services, job.id);
  expect(getActivePointName()).toBeNull();
});

it('refuses to start in a job without points', async () => {
  const services = await createStorageServices();
  const { job } = await seedJob(services, {});
  await expect(startOrResumeRoute(services, job.id)).rejects.toThrow('has no points');
});
