export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs any number of statements that take no parameters. */
  runScript(sql: string): Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback` must use its own
   * `executor`: a call on the database waits for the transaction to end, which is a deadlock.
   */
  transaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
}

const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;';

const runTransaction = async <Result>(
  connection: SqlExecutor,
  callback: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> => {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails with a misleading error.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
};

/**
 * Serialises all access on one connection, so that no statement joins another caller's
 * transaction. The first call opens the connection; if that fails, the next call tries again.
 */
export const createDatabase = (openConnection: () => Promise<SqlExecutor>): Database => {
  let openedConnection: SqlExecutor | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  const getConnection = async (): Promise<SqlExecutor> => {
    if (openedConnection) return openedConnection;
    const connection = await openConnection();
    await connection.runScript(CONNECTION_PRAGMAS);
    openedConnection = connection;
    return connection;
  };

  const enqueueTask = <Result>(
    task: (connection: SqlExecutor) => Promise<Result>,
  ): Promise<Result> => {
    const result = queueTail.then(getConnection).then(task);
    queueTail = result.catch(() => undefined);
    return result;
  };

  return {
    run: (sql, parameters) => enqueueTask((connection) => connection.run(sql, parameters)),
    query: (sql, parameters) => enqueueTask((connection) => connection.query(sql, parameters)),
    runScript: (sql) => enqueueTask((connection) => connection.runScript(sql)),
    transaction: (callback) => enqueueTask((connection) => runTransaction(connection, callback)),
  };
};
