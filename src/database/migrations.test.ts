import { buildMeasurement } from '../../test/support/records';
import { createMigratedDatabase, createTestDatabase } from '../../test/support/testDatabase';
import { countLogEntries } from './log';
import { insertMeasurement } from './measurements';
import { migrateDatabase, NewerDatabaseError } from './migrations';

it('keeps the data of a database that is up to date', async () => {
  const database = await createMigratedDatabase();
  await insertMeasurement(database, buildMeasurement());

  await migrateDatabase(database);

  expect(await countLogEntries(database)).toBe(1);
});

it('refuses a newer database and leaves its bytes unchanged', async () => {
  const database = await createMigratedDatabase();
  await database.runScript('PRAGMA user_version = 99');
  const expectedBytes = database.exportBytes();

  await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(database.exportBytes(), expectedBytes)).toBe(0);
});

it('applies nothing when a statement of a migration fails', async () => {
  const database = await createTestDatabase();
  await database.runScript('CREATE TABLE measurements (id TEXT)');

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'measurements' },
  ]);
});

it('rejects a file that is not a database', async () => {
  const database = await createTestDatabase(new Uint8Array(4096).fill(7));

  await expect(migrateDatabase(database)).rejects.toThrow('not a database');
});
