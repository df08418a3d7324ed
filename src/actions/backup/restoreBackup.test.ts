import { getBaseline } from '@/database/baselines';
import { getMeasurement, updateMeasurementNote } from '@/database/measurements';
import { readSettings, writeSetting } from '@/database/settings';

import { setControls } from '../../../dev/simulator/controls';
import {
  createBackupBytes,
  inspectBytes,
  restoreBytes,
  SAMPLE_DATA,
  writeUserData,
} from '../../../test/support/backups';
import {
  buildBaseline,
  buildJob,
  buildMeasurement,
  buildPoint,
} from '../../../test/support/records';
import { createStorageServices, readUserData } from '../../../test/support/storageServices';
import { restoreBackup } from './restoreBackup';

let source;
let target;

beforeEach(async () => {
  source = await createStorageServices();
  target = await createStorageServices();
  await writeUserData(source, SAMPLE_DATA);
});

const transferData = async (appliesCalibration?: boolean) =>
  restoreBytes(target, await createBackupBytes(source), appliesCalibration);

describe('merge', () => {
  it('changes nothing the second time', async () => {
    await writeUserData(target, { baselines: [buildBaseline({ id: 'same-name' })] });
    await transferData();
    const expectedData = await readUserData(target);

    await transferData();

    expect(await readUserData(target)).toEqual(expectedData);
  });

  it('keeps a note that was edited after the backup', async () => {
    await transferData();
    await updateMeasurementNote(target.database, 'light-1', 'Edited');

    await transferData();

    expect((await getMeasurement(target.database, 'light-1')).note).toBe('Edited');
  });

  it.each([
    [['pump 7'], 'Pump 7 (restored)'],
    [['Pump 7', 'Pump 7 (restored)'], 'Pump 7 (restored 2)'],
  ])('renames a baseline when %j are in use', async (names, expectedName) => {
    await writeUserData(target, {
      baselines: names.map((name) => buildBaseline({ id: name, name })),
    });

    await transferData();

    expect((await getBaseline(target.database, 'baseline-1')).name).toBe(expectedName);
  });

  it('keeps a renamed baseline within 60 characters', async () => {
    const name = 'x'.repeat(60);
    await writeUserData(source, { baselines: [buildBaseline({ id: 'long', name })] });
    await writeUserData(target, { baselines: [buildBaseline({ id: 'other', name })] });

    await transferData();

    expect((await getBaseline(target.database, 'long')).name).toBe(`${'x'.repeat(49)} (restored)`);
  });

  it('adds a point after those that its job already has', async () => {
    await writeUserData(target, { jobs: [buildJob()], points: [buildPoint({ id: 'local' })] });

    await transferData();

    expect((await readUserData(target)).points).toMatchObject([
      { id: 'local', position: 0 },
      { id: 'point-1', position: 1 },
    ]);
  });

  it('gives a deleted job its history back', async () => {
    await transferData();
    await target.database.run('DELETE FROM jobs');

    await transferData();

    expect(await readUserData(target)).toEqual(SAMPLE_DATA);
  });

  it('does not overwrite the photo of an entry on this phone', async () => {
    await writeUserData(target, {
      measurements: [buildMeasurement({ id: 'local', photoPath: 'photos/ocr-1.jpg' })],
      photos: { 'photos/ocr-1.jpg': 'AQID' },
    });

    await transferData();

    expect((await readUserData(target)).photos['photos/ocr-1.jpg']).toBe('AQID');
  });

  it('restores an entry without the photo that was lost before the backup', async () => {
    await source.files.document.deleteFile('photos/ocr-1.jpg');

    await transferData();

    expect((await getMeasurement(target.database, 'ocr-1')).photoPath).toBeNull();
  });
});

it('never restores the purchase', async () => {
  await writeSetting(source.database, 'adsRemoved', 'true');

  await transferData();

  expect(await readSettings(target.database)).toEqual({});
});

describe('calibration', () => {
  it('is not applied without consent', async () => {
    await transferData(false);

    expect((await readUserData(target)).calibrations).toEqual([]);
  });

  it('does not combine a ruler scale with the screen diagonal of this phone', async () => {
    const rulerScale = { ...SAMPLE_DATA.calibrations[0], key: 'rulerScale' };
    await writeUserData(source, { calibrations: [rulerScale] });
    await writeUserData(target, {
      calibrations: [{ ...rulerScale, key: 'screenDiagonalIn', value: 6 }],
    });

    await transferData();

    expect((await readUserData(target)).calibrations).toEqual([
      SAMPLE_DATA.calibrations[0],
      rulerScale,
    ]);
  });

  it('is not applied on another device model', async () => {
    const bytes = await createBackupBytes(source);
    setControls({ profile: 'iphone' });

    await restoreBytes(target, bytes, true);

    expect((await readUserData(target)).calibrations).toEqual([]);
  });
});

it('leaves no record and no photo when it is aborted at the last photo', async () => {
  const expectedData = await readUserData(target);
  await inspectBytes(target, await createBackupBytes(source));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction === 1 && controller.abort();

  await expect(
    restoreBackup(target, { appliesCalibration: true }, { signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');

  expect(await readUserData(target)).toEqual(expectedData);
});
