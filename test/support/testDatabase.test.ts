import { getLatestLogEntry } from '@/database/log';
import { insertMeasurement } from '@/database/measurements';

import { buildMeasurement } from './records';
import { createMigratedDatabase } from './testDatabase';

it('reopens the same bytes under fake timers', async () => {
  jest.useFakeTimers();
  const database = await createMigratedDatabase();
  await insertMeasurement(database, buildMeasurement());

  const reopenedDatabase = await createMigratedDatabase(database.exportBytes());

  expect((await getLatestLogEntry(reopenedDatabase))?.measurement).toEqual(buildMeasurement());
});
