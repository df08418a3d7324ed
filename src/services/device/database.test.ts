import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = {
  execAsync: jest.fn(),
  runAsync: jest.fn(async () => ({ changes: 3, lastInsertRowId: 9 })),
  getAllAsync: jest.fn(async () => []),
};

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(connection);
});

it('opens one connection, with foreign keys and WAL on', async () => {
  const database = createDeviceDatabase();

  await Promise.all([database.query('SELECT 1'), database.query('SELECT 2')]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(connection.execAsync.mock.calls).toEqual([
    ['PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;'],
  ]);
});

it('binds the parameters and returns the number of changed rows', async () => {
  const rowCount = await createDeviceDatabase().run('DELETE FROM jobs WHERE name = ?', ['A']);

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM jobs WHERE name = ?', ['A']);
  expect(rowCount).toBe(3);
});
