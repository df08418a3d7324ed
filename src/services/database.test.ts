import { createTestDatabase } from '../../test/support/testDatabase';
import { createDatabase } from './database';

const createNumbersDatabase = async () => {
  const database = await createTestDatabase();
  await database.runScript('CREATE TABLE numbers (value INTEGER)');
  return database;
};

describe('transaction', () => {
  it('commits and returns the result of its callback', async () => {
    const database = await createNumbersDatabase();

    const rowCount = await database.transaction((executor) =>
      executor.run('INSERT INTO numbers VALUES (1), (2)'),
    );

    expect(rowCount).toBe(2);
    expect(await database.query('SELECT value FROM numbers')).toEqual([{ value: 1 }, { value: 2 }]);
  });

  it('rolls back its own statements and keeps a concurrent one', async () => {
    const database = await createNumbersDatabase();
    let concurrentInsert;

    const transaction = database.transaction(async (executor) => {
      concurrentInsert = database.run('INSERT INTO numbers VALUES (2)');
      await executor.run('INSERT INTO numbers VALUES (1)');
      throw new Error('callback failed');
    });

    await expect(transaction).rejects.toThrow('callback failed');
    await concurrentInsert;
    expect(await database.query('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
  });

  it('reports a full disk rather than the failed ROLLBACK that follows it', async () => {
    const database = await createNumbersDatabase();
    await database.runScript('PRAGMA max_page_count = 3');

    const transaction = database.transaction((executor) =>
      executor.run('INSERT INTO numbers VALUES (zeroblob(100000))'),
    );

    await expect(transaction).rejects.toThrow('disk is full');
  });
});

it('opens the connection again after a failure to open', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('unable to open database file'))
    .mockResolvedValue(await createTestDatabase());
  const database = createDatabase(openConnection);

  await expect(database.query('SELECT 1 AS value')).rejects.toThrow('unable to open');
  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
