import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { migrateDatabase } from '@/database/migrations';
import {
  createDatabase,
  type Database,
  type SqlExecutor,
  type SqlValue,
} from '@/services/database';

export interface TestDatabase extends Database {
  /** The database file as it is on disk. Pass it to `createTestDatabase` to simulate a restart. */
  exportBytes(): Uint8Array;
}

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

const createConnection = (sqlite: SqlJsDatabase): SqlExecutor => ({
  run: async (sql, parameters = []) => sqlite.run(sql, parameters).getRowsModified(),
  query: async <Row>(sql: string, parameters: SqlValue[] = []) => {
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  },
  runScript: async (sql) => {
    sqlite.exec(sql);
  },
});

/** Real SQLite in memory, without migrations. Later calls need no timer and no I/O. */
export const createTestDatabase = async (bytes?: Uint8Array): Promise<TestDatabase> => {
  sqlJs ??= initSqlJs();
  // sql.js writes into the array that it is given.
  const sqlite = new (await sqlJs).Database(bytes && new Uint8Array(bytes));
  return {
    ...createDatabase(async () => createConnection(sqlite)),
    exportBytes: () => {
      const exportedBytes = sqlite.export();
      // export() reopens the connection, which resets its PRAGMAs.
      sqlite.exec('PRAGMA foreign_keys = ON');
      return exportedBytes;
    },
  };
};

export const createMigratedDatabase = async (bytes?: Uint8Array): Promise<TestDatabase> => {
  const database = await createTestDatabase(bytes);
  await migrateDatabase(database);
  return database;
};
