import { foldCase } from '@/domain/text/fold';
import type { Baseline } from '@/domain/vibration/baseline';
import type { SqlExecutor } from '@/services/database';

import { insertRows } from './rows';

type BaselineRow = Omit<Baseline, 'spectrum'> & { spectrum: string };

export const SELECT_BASELINES = `
  SELECT id, name, createdAt, rms AS rmsMps2, peak AS peakMps2, dominantHz, sampleRateHz,
    durationS, spectrum
  FROM baselines`;

export const parseBaselineRow = (row: BaselineRow): Baseline => ({
  ...row,
  spectrum: JSON.parse(row.spectrum),
});

export const insertBaseline = (executor: SqlExecutor, baseline: Baseline): Promise<void> =>
  insertRows(executor, 'baselines', [
    {
      id: baseline.id,
      name: baseline.name,
      foldedName: foldCase(baseline.name),
      createdAt: baseline.createdAt,
      rms: baseline.rmsMps2,
      peak: baseline.peakMps2,
      dominantHz: baseline.dominantHz,
      sampleRateHz: baseline.sampleRateHz,
      durationS: baseline.durationS,
      spectrum: JSON.stringify(baseline.spectrum),
    },
  ]);

export const getBaseline = async (executor: SqlExecutor, id: string): Promise<Baseline | null> => {
  const rows = await executor.query<BaselineRow>(`${SELECT_BASELINES} WHERE id = ?`, [id]);
  return rows.length === 0 ? null : parseBaselineRow(rows[0]);
};

/** Newest first. */
export const listBaselines = async (executor: SqlExecutor): Promise<Baseline[]> => {
  const rows = await executor.query<BaselineRow>(
    `${SELECT_BASELINES} ORDER BY createdAt DESC, rowid DESC`,
  );
  return rows.map(parseBaselineRow);
};

/** Ignores case and spacing. When renaming, pass the baseline's own id as `excludedId`. */
export const isBaselineNameInUse = async (
  executor: SqlExecutor,
  name: string,
  excludedId: string | null = null,
): Promise<boolean> => {
  const rows = await executor.query(
    'SELECT 1 FROM baselines WHERE foldedName = ? AND id IS NOT ?',
    [foldCase(name), excludedId],
  );
  return rows.length > 0;
};

export const updateBaselineName = async (
  executor: SqlExecutor,
  id: string,
  name: string,
): Promise<void> => {
  await executor.run('UPDATE baselines SET name = ?, foldedName = ? WHERE id = ?', [
    name,
    foldCase(name),
    id,
  ]);
};

/** The foreign keys clear `baselineId` on its measurements and points in the same statement. */
export const deleteBaselineRow = async (executor: SqlExecutor, id: string): Promise<void> => {
  await executor.run('DELETE FROM baselines WHERE id = ?', [id]);
};
