import { deleteCalibrations, listCalibrations, upsertCalibrations } from '@/database/calibrations';
import type { CalibrationValues } from '@/domain/calibration/calibrations';
import {
  CALIBRATION_DEFINITIONS,
  findOutOfRangeValue,
  formatCalibrationRange,
  MAX_REFERENCE_LENGTH,
} from '@/domain/calibration/definitions';
import { InputError } from '@/domain/errors';
import {
  type Calibration,
  CALIBRATION_KEYS,
  type CalibrationKey,
} from '@/domain/measurements/measurement';
import { assertMaxLength } from '@/domain/text/length';
import type { Services } from '@/services/services';
import { useCalibrationStore } from '@/stores/calibration.store';
import { markDataChanged } from '@/stores/data.store';

type CalibrationServices = Pick<Services, 'database' | 'system'>;

/** Puts back the calibrations that a change replaced, with their dates and references. */
export type UndoCalibrationChange = () => Promise<void>;

export const cacheCalibrations = (calibrations: Calibration[]): void =>
  useCalibrationStore.setState({
    calibrations: Object.fromEntries(calibrations.map((entry) => [entry.key, entry])),
  });

export const loadCalibrations = async ({ database }: Pick<Services, 'database'>): Promise<void> =>
  cacheCalibrations(await listCalibrations(database));

/** Atomically removes `keys` and writes `replacements`. Returns the removed calibrations. */
const replaceCalibrations = async (
  { database }: Pick<Services, 'database'>,
  keys: readonly CalibrationKey[],
  replacements: Calibration[],
): Promise<Calibration[]> => {
  const [previous, current] = await database.transaction(async (executor) => {
    const stored = await listCalibrations(executor);
    await deleteCalibrations(executor, keys);
    await upsertCalibrations(executor, replacements);
    return [stored, await listCalibrations(executor)];
  });
  cacheCalibrations(current);
  markDataChanged();
  return previous.filter(({ key }) => keys.includes(key));
};

const changeCalibrations = async (
  services: Pick<Services, 'database'>,
  keys: readonly CalibrationKey[],
  replacements: Calibration[],
): Promise<UndoCalibrationChange> => {
  // The ruler scale corrects one density, so it is invalid once the diagonal changes that density.
  const affectedKeys = keys.includes('screenDiagonalIn') ? [...keys, 'rulerScale' as const] : keys;
  const removed = await replaceCalibrations(services, affectedKeys, replacements);
  return async () => {
    await replaceCalibrations(services, affectedKeys, removed);
  };
};

/** Sets all of `values` or none. `referenceText` names what they were calibrated against. */
export const setCalibrations = async (
  services: CalibrationServices,
  values: CalibrationValues,
  referenceText: string,
): Promise<UndoCalibrationChange> => {
  const outOfRange = findOutOfRangeValue(values);
  if (outOfRange) {
    const { key, value } = outOfRange;
    const { label, min, max } = CALIBRATION_DEFINITIONS[key];
    throw new InputError(
      `${key} must be in [${min}, ${max}], received ${value}`,
      `${label} must be ${formatCalibrationRange(key, services.system.getDecimalSeparator())}.`,
    );
  }
  const reference = referenceText.trim();
  assertMaxLength('reference', reference, MAX_REFERENCE_LENGTH);
  const setAt = new Date().toISOString();
  const calibrations = CALIBRATION_KEYS.flatMap((key) => {
    const value = values[key];
    return value === undefined ? [] : { key, value, setAt, reference };
  });
  const keys = calibrations.map(({ key }) => key);
  return changeCalibrations(services, keys, calibrations);
};

export const resetCalibrations = (
  services: Pick<Services, 'database'>,
  keys: readonly CalibrationKey[],
): Promise<UndoCalibrationChange> => changeCalibrations(services, keys, []);
