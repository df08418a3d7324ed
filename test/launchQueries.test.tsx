import { screen } from '@testing-library/react-native';

import { startOrResumeRoute } from '@/actions/inspectionRoute';
import { saveMeasurement } from '@/actions/saveMeasurement';
import { createDatabase } from '@/services/database';

import { LIGHT_DRAFT, seedJob } from './support/jobs';
import { createTestServices, renderApp } from './support/renderApp';

// A scan in the order of the time index stops at its LIMIT; any other scan reads the whole table.
const FULL_SCAN_PATTERN = /^SCAN (measurements|points|baselines)\b(?!.*measurementsByTime)/;

it('reaches Home without a full scan of the measurements, points or baselines', async () => {
  const services = await createTestServices();
  const { database } = services;
  const { job } = await seedJob(services, { Bench: 'light', Desk: 'light' });
  await startOrResumeRoute(services, job.id);
  await saveMeasurement(services, LIGHT_DRAFT);

  const planSteps = [];
  const queryWithPlan = async (sql, parameters) => {
    const plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    planSteps.push(...plan.map(({ detail }) => detail));
    return database.query(sql, parameters);
  };
  services.database = createDatabase(async () => ({ ...database, query: queryWithPlan }));
  await renderApp({ services });

  expect(screen.getByText('Next: Desk')).toBeVisible();
  expect(planSteps.filter((step) => FULL_SCAN_PATTERN.test(step))).toEqual([]);
});
