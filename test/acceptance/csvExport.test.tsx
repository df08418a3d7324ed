import { fireEvent, screen } from 'expo-router/testing-library';

import { SAMPLE_DATA } from '../support/backups';
import { EMPTY_LOG_TITLE, readSharedLines, renderWithData } from '../support/logScreen';
import { advanceTime, changeControls, press } from '../support/renderApp';

const exportCsv = async () => {
  await press('Export');
  await press('Export CSV');
};

it('acceptance check 9: two saved measurements export as a header and value rows, and the share sheet opens', async () => {
  const app = await renderWithData('/ruler', {});
  for (let saveCount = 0; saveCount < 2; saveCount++) {
    await advanceTime(1500);
    await press('Save');
  }
  const [newer, older] = await app.listMeasurements();
  await press('Back');
  await press('Log');

  await exportCsv();

  const [header, ...rows] = readSharedLines(app);
  expect(header).toBe('id,tool,takenAt,value name,value,unit,note,calibrated');
  expect(rows.map((row) => row.split(',').slice(0, 4))).toEqual([
    [newer.id, 'ruler', newer.takenAt, 'length'],
    [older.id, 'ruler', older.takenAt, 'length'],
  ]);
});

it('disables export in an empty log', async () => {
  await renderWithData('/log', {});

  expect(screen.getByText(EMPTY_LOG_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('exports the current filter, and says how many entries that is', async () => {
  const app = await renderWithData('/log?tool=vibration', SAMPLE_DATA);

  await press('Export');
  expect(screen.getByText('Export 1 entry')).toBeOnTheScreen();
  await press('Export CSV');

  expect(readSharedLines(app).slice(1)).toEqual([expect.stringMatching(/^vibration-1,/)]);
});

it('exports the selection in place of the filter', async () => {
  const app = await renderWithData('/log', SAMPLE_DATA);
  await press('Select entries');
  await press(/^Light/, 'checkbox');

  await exportCsv();

  expect(readSharedLines(app).slice(1)).toEqual([expect.stringMatching(/^light-1,/)]);
});

it('follows the separator and unit settings', async () => {
  const settings = { csvSeparator: ';', unitSystem: 'imperial' };
  const app = await renderWithData('/log?tool=light', SAMPLE_DATA, settings);

  await exportCsv();

  // 450 lx × 0.09290304 m²/ft²
  expect(readSharedLines(app)[1]).toContain(';illuminance;41,806368;fc;');
});

it('warns that flags are left out until the extra columns are on', async () => {
  const app = await renderWithData('/log?tool=vibration', SAMPLE_DATA);
  await press('Export');
  expect(screen.getByText(/leave out the quality flags of 1 entry/)).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Extra columns'), 'valueChange', true);
  await advanceTime(40);
  expect(screen.queryByText(/quality flags/)).toBeNull();
  await press('Export CSV');

  expect(readSharedLines(app)[1]).toMatch(/,clipping,.*,Plant 2,"Pump 7, drive end"$/);
});

it('opens one share sheet for a double tap', async () => {
  const app = await renderWithData('/log', SAMPLE_DATA);
  await press('Export');
  const button = screen.getByRole('button', { name: 'Export CSV' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(40);

  expect(app.services.sharing.sharedFiles).toHaveLength(1);
});

it('shares nothing and shows no error after Cancel', async () => {
  const { services } = await renderWithData('/log', SAMPLE_DATA);
  jest
    .spyOn(services.files.cache, 'listFiles')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100, [])));
  await exportCsv();

  await press('Cancel');
  await advanceTime(100);

  expect(services.sharing.sharedFiles).toEqual([]);
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
  expect(screen.queryByText(/not exported/)).toBeNull();
});

it('names a full disk as the reason for a failure', async () => {
  await renderWithData('/log', SAMPLE_DATA);
  await changeControls({ diskFull: true });

  await exportCsv();

  expect(screen.getByText(/not exported. The phone’s storage is full/)).toBeOnTheScreen();
});
