import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from '@/services/database';

const DATABASE_NAME = 'plumbline.db';

export const createDeviceDatabase = (): Database =>
  createDatabase(async () => {
    const connection = await openDatabaseAsync(DATABASE_NAME);
    return {
      run: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
      query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      runScript: (sql) => connection.execAsync(sql),
    };
  });
