import type { SqlExecutor } from '@/services/database';

export const readSettings = async (executor: SqlExecutor): Promise<Record<string, string>> => {
  const rows = await executor.query<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
};

export const writeSetting = async (
  executor: SqlExecutor,
  key: string,
  value: string,
): Promise<void> => {
  await executor.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [key, value]);
};
