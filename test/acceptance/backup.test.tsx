import { fireEvent, screen } from 'expo-router/testing-library';

import { useCalibrationStore } from '@/stores/calibration.store';
import { useJobsStore } from '@/stores/jobs.store';

import { encodeDataUri } from '../../dev/fakes/files';
import { createBackupBytes, SAMPLE_DATA, writeUserData } from '../support/backups';
import { renderWithData } from '../support/logScreen';
import { changeControls, press } from '../support/renderApp';
import { createStorageServices, readUserData } from '../support/storageServices';

let backupBytes;

beforeEach(async () => {
  const source = await createStorageServices();
  await writeUserData(source, SAMPLE_DATA);
  backupBytes = await createBackupBytes(source);
});

const chooseFile = async ({ services }, bytes) => {
  const file = { uri: encodeDataUri(bytes, 'application/zip'), sizeBytes: bytes.length };
  jest.spyOn(services.files, 'pickFile').mockResolvedValueOnce(file);
  await press('Choose backup file');
};

it('opens the share sheet on a new backup', async () => {
  const { services } = await renderWithData('/backup', SAMPLE_DATA);

  await press('Create backup');

  expect(services.sharing.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^plumbline-backup-\d{8}-\d{4}\.zip$/), type: 'zip' },
  ]);
});

it('shows what a backup would add before it changes anything', async () => {
  const app = await renderWithData('/backup', { measurements: [SAMPLE_DATA.measurements[0]] });

  await chooseFile(app, backupBytes);

  expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
  expect(await app.listMeasurements()).toHaveLength(1);
});

it('restores everything but the calibration by default', async () => {
  const app = await renderWithData('/backup', {});
  await chooseFile(app, backupBytes);

  await press('Restore');

  expect(screen.getByText('Backup restored: 3 entries added')).toBeOnTheScreen();
  expect(await readUserData(app.services)).toEqual({ ...SAMPLE_DATA, calibrations: [] });
  expect(useJobsStore.getState().currentJob.name).toBe('Plant 2');
});

it('puts the calibration in force with consent', async () => {
  await chooseFile(await renderWithData('/backup', {}), backupBytes);

  fireEvent(screen.getByLabelText('Apply its calibration'), 'valueChange', true);
  await press('Restore');

  expect(useCalibrationStore.getState().calibrations.luxFactor.value).toBe(1.05);
});

it('does not offer the calibration of another phone model', async () => {
  const app = await renderWithData('/backup', {});
  await changeControls({ profile: 'iphone' });

  await chooseFile(app, backupBytes);

  expect(screen.queryByLabelText('Apply its calibration')).toBeNull();
});

it('has nothing to restore from a backup of the same data', async () => {
  await chooseFile(await renderWithData('/backup', SAMPLE_DATA), backupBytes);

  expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

it('deletes its copy of the file when the preview closes', async () => {
  const app = await renderWithData('/backup', {});
  await chooseFile(app, backupBytes);

  await press('Close');

  expect(await app.services.files.cache.listFiles('backup')).toEqual([]);
});

it('says why it refuses a truncated file', async () => {
  await chooseFile(await renderWithData('/backup', {}), backupBytes.slice(0, 500));

  expect(screen.getByText(/This backup is incomplete/)).toBeOnTheScreen();
});

it('can retry a restore that failed on a full disk', async () => {
  const app = await renderWithData('/backup', {});
  await chooseFile(app, backupBytes);
  await changeControls({ diskFull: true });
  await press('Restore');
  expect(screen.getByText(/nothing has changed. The phone’s storage is full/)).toBeOnTheScreen();

  await changeControls({ diskFull: false });
  await press('Restore');

  expect(await app.listMeasurements()).toHaveLength(3);
});
