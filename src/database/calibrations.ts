import type { Calibration, CalibrationKey } from '@/domain/measurements/measurement';
import type { SqlExecutor } from '@/services/database';

import { IN_JSON_ARRAY } from './rows';

export const listCalibrations = (executor: SqlExecutor): Promise<Calibration[]> =>
  executor.query('SELECT key, value, setAt, reference FROM calibrations ORDER BY key');

/** Writes all of `calibrations` or none, replacing any with the same key. */
export const upsertCalibrations = async (
  executor: SqlExecutor,
  calibrations: Calibration[],
): Promise<void> => {
  if (calibrations.length === 0) return;
  await executor.run(
    `INSERT OR REPLACE INTO calibrations (key, value, setAt, reference)
     VALUES ${calibrations.map(() => '(?, ?, ?, ?)').join(', ')}`,
    calibrations.flatMap(({ key, value, setAt, reference }) => [key, value, setAt, reference]),
  );
};

export const deleteCalibrations = async (
  executor: SqlExecutor,
  keys: readonly CalibrationKey[],
): Promise<void> => {
  await executor.run(`DELETE FROM calibrations WHERE key ${IN_JSON_ARRAY}`, [JSON.stringify(keys)]);
};
