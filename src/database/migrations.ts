import type { Database } from '@/services/database';

import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** `MIGRATIONS[n]` takes a database from version n to version n + 1. Append only. */
const MIGRATIONS = [SCHEMA_VERSION_1];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version must be at most ${MIGRATIONS.length}, found ${version}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Opens the database and applies the pending migrations: all of them, or none. */
export const migrateDatabase = (database: Database): Promise<void> =>
  database.transaction(async (executor) => {
    const [{ user_version: version }] = await executor.query<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await executor.runScript(migration);
    await executor.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
