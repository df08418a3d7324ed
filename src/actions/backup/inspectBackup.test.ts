import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  inspectBytes,
  restoreBytes,
  SAMPLE_DATA,
  writeUserData,
} from '../../../test/support/backups';
import { buildBaseline } from '../../../test/support/records';
import { createStorageServices, readUserData } from '../../../test/support/storageServices';
import { inspectBackup } from './inspectBackup';

const MEASUREMENTS_PATH = 'measurements/000000.json';

let backup;
let target;

beforeEach(async () => {
  const source = await createStorageServices();
  await writeUserData(source, SAMPLE_DATA);
  backup = await createBackupBytes(source);
  target = await createStorageServices();
});

const addEntry = (path, content = strToU8('x')) =>
  zipSync({ ...unzipSync(backup), [path]: content }, { level: 1 });

const removeEntry = (path) => {
  const { [path]: _removed, ...entries } = unzipSync(backup);
  return zipSync(entries);
};

const editJson = (path, editValue) =>
  addEntry(
    path,
    strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(unzipSync(backup)[path]))))),
  );

const editManifest = (fields) => editJson('manifest.json', (value) => ({ ...value, ...fields }));

const editMeasurement = (fields) =>
  editJson(MEASUREMENTS_PATH, ([first, ...others]) => [{ ...first, ...fields }, ...others]);

const flipPhotoByte = () => {
  const bytes = Buffer.from(backup);
  bytes[bytes.indexOf(SAMPLE_DATA.photos['photos/ocr-1.jpg'], 0, 'base64')] ^= 1;
  return bytes;
};

const understateManifestSize = () => {
  const bytes = Buffer.from(backup);
  bytes.writeUInt32LE(10, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
};

describe('refusal', () => {
  it.each([
    ['an empty file', 'notBackup', () => new Uint8Array()],
    ['a CSV file', 'notBackup', () => strToU8('id,tool,takenAt,value name,value,unit,note\r\n')],
    ['a zip file without a manifest', 'notBackup', () => removeEntry('manifest.json')],
    ['the manifest of another app', 'notBackup', () => editManifest({ format: 'other' })],
    ['the first half of a backup', 'truncated', () => backup.slice(0, backup.length / 2)],
    ['a backup without its last byte', 'truncated', () => backup.slice(0, -1)],
    ['a newer version', 'newer', () => editManifest({ version: 2, recordCounts: 'changed' })],
    ['an entry of 33 MB', 'oversized', () => addEntry('photos/big.jpg', new Uint8Array(33e6))],
    ['an entry in the parent directory', 'unsafePath', () => addEntry('photos/../../x.jpg')],
    ['an entry with an absolute path', 'unsafePath', () => addEntry('/data/x.jpg')],
    ['an entry with a Windows parent path', 'unsafePath', () => addEntry('..\\x.jpg')],
    ['a photoPath outside photos', 'damaged', () => editMeasurement({ photoPath: 'SQLite/a.db' })],
    ['a photo with one wrong bit', 'damaged', flipPhotoByte],
    ['an entry that expands past its stated size', 'damaged', understateManifestSize],
    ['a missing batch', 'damaged', () => removeEntry(MEASUREMENTS_PATH)],
    ['a batch that is not JSON', 'damaged', () => addEntry(MEASUREMENTS_PATH)],
    ['a value that is text', 'damaged', () => editMeasurement({ values: { illuminance: '1' } })],
    ['a value without a unit', 'damaged', () => editMeasurement({ units: {} })],
    ['a note of 501 characters', 'damaged', () => editMeasurement({ note: 'x'.repeat(501) })],
    ['a repeated id', 'damaged', () => editMeasurement({ id: 'ocr-1' })],
    ['an unknown point', 'damaged', () => editMeasurement({ pointId: 'missing' })],
    [
      'a calibration out of range',
      'damaged',
      () => editManifest({ calibrations: [{ ...SAMPLE_DATA.calibrations[0], value: 9 }] }),
    ],
  ])('refuses %s as %s and changes nothing', async (_title, reason, createBytes) => {
    const expectedData = await readUserData(target);

    await expect(inspectBytes(target, createBytes())).rejects.toMatchObject({ reason });

    expect(await readUserData(target)).toEqual(expectedData);
    expect(await target.files.cache.listFiles('backup')).toEqual([]);
  });

  it('refuses a file of 5 GB without copying it', async () => {
    const importFile = jest.spyOn(target.files.cache, 'importFile');

    await expect(inspectBackup(target, { uri: '', sizeBytes: 5e9 })).rejects.toMatchObject({
      reason: 'oversized',
    });

    expect(importFile).not.toHaveBeenCalled();
  });
});

describe('preview', () => {
  it('counts what a restore would add', async () => {
    await writeUserData(target, {
      baselines: [buildBaseline({ id: 'other', name: 'PUMP 7' })],
      measurements: [SAMPLE_DATA.measurements[0]],
    });

    expect(await inspectBytes(target, backup)).toMatchObject({
      newCounts: { baselines: 1, jobs: 1, points: 1, measurements: 2 },
      newPhotoCount: 1,
      missingPhotoCount: 0,
      renamedBaselineCount: 1,
      canApplyCalibration: true,
    });
  });

  it('counts a photo that the backup lacks', async () => {
    expect(await inspectBytes(target, removeEntry('photos/ocr-1.jpg'))).toMatchObject({
      newPhotoCount: 0,
      missingPhotoCount: 1,
    });
  });
});

it.each([
  ['Finder', (path) => [`backup/${path}`, `__MACOSX/backup/${path.replace(/[^/]+$/, '._$&')}`]],
  ['PowerShell', (path) => [`backup\\${path.replace('/', '\\')}`]],
])('accepts a backup that was unpacked and zipped again by %s', async (_tool, listPaths) => {
  const entries = Object.entries(unzipSync(backup)).flatMap(([path, content]) =>
    listPaths(path).map((newPath) => [newPath, content]),
  );

  await restoreBytes(target, zipSync(Object.fromEntries(entries)));

  expect(await readUserData(target)).toEqual(SAMPLE_DATA);
});
