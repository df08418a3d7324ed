import type { SqlExecutor, SqlValue } from '@/services/database';

/** SQLite accepts 32,766 parameters in one statement. */
const MAX_ROWS_PER_INSERT = 500;

/** Inserts rows that all have the same keys, which are the table's column names. */
export const insertRows = async (
  executor: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> => {
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + MAX_ROWS_PER_INSERT);
    const columns = Object.keys(batch[0]);
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    await executor.run(
      `INSERT INTO ${table} ("${columns.join('", "')}")
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
};

/** Follows a column name, and takes a JSON array of any length as its one parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
