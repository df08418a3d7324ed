import '../support/flashList';

import { FlashList } from '@shopify/flash-list';
import { subDays } from 'date-fns';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SAMPLE_DATA } from '../support/backups';
import { EMPTY_LOG_TITLE, listRowTools, renderWithData } from '../support/logScreen';
import { buildMeasurement } from '../support/records';
import { advanceTime, press, typeText } from '../support/renderApp';

const SEARCH_DELAY_MS = 260;

const searchNotes = async (text) => {
  typeText('Search notes', text);
  await advanceTime(SEARCH_DELAY_MS);
};

it('acceptance check 10: an edited note persists, and deleting the entry shows the empty state', async () => {
  const app = await renderWithData('/log', { measurements: [buildMeasurement({ note: 'Bench' })] });

  await press(/^Light, 450 lx/);
  await press(/Edit note/);
  typeText('Note', 'Workshop bench');
  await press('Save note');
  await app.restart('/log');
  await press(/^Light, 450 lx, Workshop bench/);
  await press('Delete entry');
  await press('Delete');

  expect(screen.getByText(EMPTY_LOG_TITLE)).toBeOnTheScreen();
});

describe('filters', () => {
  it('finds "ÜBERLAST" by "überlast"', async () => {
    await renderWithData('/log', {
      measurements: [buildMeasurement({ id: 'a', note: 'ÜBERLAST' }), SAMPLE_DATA.measurements[2]],
    });

    await searchNotes('überlast');

    expect(listRowTools()).toEqual(['Light']);
  });

  it('offers to clear a search with no match', async () => {
    await renderWithData('/log', { measurements: [buildMeasurement({ note: '500' })] });

    await searchNotes('50%');
    expect(screen.getByText('No entries match')).toBeOnTheScreen();
    await press('Clear filters');

    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
    expect(listRowTools()).toEqual(['Light']);
  });

  it('runs one query for a burst of typing', async () => {
    const { services } = await renderWithData('/log', SAMPLE_DATA);
    const query = jest.spyOn(services.database, 'query');

    for (const text of ['ü', 'üb', 'übe']) {
      typeText('Search notes', text);
      await advanceTime(60);
    }
    await advanceTime(SEARCH_DELAY_MS);

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('filters by tool', async () => {
    await renderWithData('/log', SAMPLE_DATA);

    await press('Tool: All tools');
    await press('Reader', 'radio');

    expect(listRowTools()).toEqual(['Reader']);
  });

  it('filters by a date preset', async () => {
    await renderWithData('/log', {
      measurements: [
        { ...SAMPLE_DATA.measurements[0], takenAt: subDays(Date.now(), 6).toISOString() },
        { ...SAMPLE_DATA.measurements[2], takenAt: subDays(Date.now(), 7).toISOString() },
      ],
    });

    await press('Date: Any date');
    await press('7 days', 'radio');

    expect(listRowTools()).toEqual(['Light']);
  });

  it('filters by a day from the date picker', async () => {
    await renderWithData('/log?toDate=2026-03-20', {
      measurements: [
        { ...SAMPLE_DATA.measurements[0], takenAt: new Date(2026, 2, 9, 23, 59).toISOString() },
        { ...SAMPLE_DATA.measurements[2], takenAt: new Date(2026, 2, 10).toISOString() },
      ],
    });

    await press(/^Date: /);
    await press(/^From/);
    await press('10 March 2026');
    await press('Apply');

    expect(listRowTools()).toEqual(['Reader']);
  });

  it('shows no job filter to a user without a job', async () => {
    await renderWithData('/log', { measurements: [buildMeasurement()] });

    expect(screen.queryByRole('button', { name: /^Job/ })).toBeNull();
  });

  it('filters by job', async () => {
    await renderWithData('/log', SAMPLE_DATA);

    await press('Job: All jobs');
    await press('Plant 2', 'radio');

    expect(listRowTools()).toEqual(['Vibration']);
  });

  it('opens on the point of its link, and names the job of that point', async () => {
    await renderWithData('/log?pointId=point-1', SAMPLE_DATA);

    expect(listRowTools()).toEqual(['Vibration']);
    expect(screen.getByRole('button', { name: 'Job: Plant 2' })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('deletes the selected entries after a confirmation', async () => {
    await renderWithData('/log', SAMPLE_DATA);

    fireEvent(screen.getByRole('button', { name: /^Light/ }), 'longPress');
    await press(/^Reader/, 'checkbox');
    await press('Delete selected entries');
    expect(screen.getByText('Delete 2 entries?')).toBeOnTheScreen();
    await press('Delete');

    expect(listRowTools()).toEqual(['Vibration']);
  });

  it('ends when the filter changes', async () => {
    await renderWithData('/log', SAMPLE_DATA);
    await press('Select entries');
    await press(/^Light/, 'checkbox');

    await searchNotes('überlast');

    expect(screen.queryByRole('button', { name: 'Delete selected entries' })).toBeNull();
  });

  it('shows a failed deletion and keeps the entries', async () => {
    const app = await renderWithData('/log', SAMPLE_DATA);
    await press('Select entries');
    await press(/^Light/, 'checkbox');
    await press('Delete selected entries');
    jest.spyOn(app.services.database, 'transaction').mockRejectedValueOnce(new Error('I/O error'));

    await press('Delete');

    expect(screen.getByText('Nothing was deleted. Try again.')).toBeOnTheScreen();
    expect(await app.listMeasurements()).toHaveLength(3);
  });
});

it('loads older entries at the end of the list, and keeps them after a visit to an entry', async () => {
  const measurements = Array.from({ length: 120 }, (_, index) =>
    buildMeasurement({ id: `${index}` }),
  );
  await renderWithData('/log', { measurements });
  const getList = () => screen.UNSAFE_getByType(FlashList).props;
  const countEntries = () => getList().data.filter((item) => item.type === 'entry').length;
  expect(countEntries()).toBe(50);

  await act(async () => getList().onEndReached());
  fireEvent.press(screen.getAllByRole('button', { name: /^Light/ })[0]);
  await advanceTime(40);
  await press('Back');

  expect(countEntries()).toBe(100);
});

describe('entry', () => {
  it('shows the flags and the baseline of a vibration', async () => {
    await renderWithData('/log/vibration-1', SAMPLE_DATA);

    expect(screen.getByLabelText('RMS: 1.20 m/s²')).toBeOnTheScreen();
    for (const text of ['Clipping', 'Pump 7', '1.00 m/s²', '25.0 Hz', 'Plant 2']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the calibration that was applied, with its reference', async () => {
    await renderWithData('/log/light-1', SAMPLE_DATA);

    expect(screen.getByText('×1.050')).toBeOnTheScreen();
    expect(screen.getByText(/Lux meter 4711/)).toBeOnTheScreen();
  });

  it('shows the text fields and the photo of a reading', async () => {
    await renderWithData('/log/ocr-1', SAMPLE_DATA);

    expect(screen.getByText('EM-24')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  });

  it('moves to another point', async () => {
    const app = await renderWithData('/log/light-1', SAMPLE_DATA);

    await press(/No point/);
    await press('Pump 7, drive end', 'radio');

    expect(await app.listMeasurements()).toContainEqual(
      expect.objectContaining({ id: 'light-1', pointId: 'point-1' }),
    );
  });

  it('says so when it does not exist', async () => {
    await renderWithData('/log/missing', {});

    expect(screen.getByText('This entry is no longer in the log')).toBeOnTheScreen();
  });
});
