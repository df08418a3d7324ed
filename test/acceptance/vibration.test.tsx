import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { startOrResumeRoute } from '@/actions/inspectionRoute';
import { setActivePoint } from '@/actions/points';
import { insertBaseline, listBaselines } from '@/database/baselines';
import { insertJobs } from '@/database/jobs';
import { getPoint, insertPoints } from '@/database/points';

import { loadAccelerometerReplay } from '../../dev/fakes/accelerometer';
import { buildBaseline, buildJob, buildPoint } from '../support/records';
import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildRecording } from '../support/vibrationRecording';

const COUNTDOWN_MS = 3000;
const PURE_TONE = { vibrationHz: 25, vibrationHarmonics: 0, vibrationNoise: 0 };

// 1.2 m/s² RMS at 27 Hz, against a baseline of 1.0 m/s² at 25 Hz.
const WORN_MACHINE = { vibrationHz: 27, vibrationAmplitude: 1.2 * Math.SQRT2 };
const BASELINE = buildBaseline({ name: 'Pump 7', rmsMps2: 1, dominantHz: 25 });

const openVibration = async ({
  controls = {},
  windowS = 2,
  baselines = [],
  points = [],
  route = '/vibration',
} = {}) => {
  const services = await createTestServices({ vibrationWindowS: windowS });
  for (const baseline of baselines) await insertBaseline(services.database, baseline);
  if (points.length > 0) {
    await insertJobs(services.database, [buildJob()]);
    await insertPoints(services.database, points);
    await startOrResumeRoute(services, points[0].jobId);
  }
  return renderApp({ route, services, controls: { ...PURE_TONE, ...controls } });
};

/** One step, for where the number of commits does not matter. */
const skipTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const startRecording = async () => {
  await press('Record');
  await skipTime(COUNTDOWN_MS);
};

const record = async (durationS = 2) => {
  await startRecording();
  await skipTime(1000 * durationS + 100);
};

const getButton = (name) => screen.getByRole('button', { name });

const compareWith = async (name) => {
  await press('Compare');
  await press(name, 'radio');
};

const setAsBaseline = async (name) => {
  await press('Set as baseline');
  typeText('Baseline name', name);
  await press('Save baseline');
};

describe('a recording', () => {
  it('acceptance check 6: reads 50 Hz and 0.707 m/s² RMS from a 50 Hz sine of 1 m/s²', async () => {
    await openVibration({ controls: { vibrationHz: 50 }, windowS: 10 });
    await record(10);
    expect(screen.getByLabelText('Dominant: 50.0 Hz')).toBeVisible();
    expect(screen.getByLabelText('RMS: 0.707 m/s²')).toBeVisible();
  });

  it('labels the velocity with its band', async () => {
    await openVibration();
    await record();
    expect(screen.getByLabelText('10–80 Hz: 4.50 mm/s')).toBeVisible();
  });

  it('lists the RMS of each axis and the crest factor under Details', async () => {
    await openVibration();
    await record();
    await press('Details', 'radio');
    expect(screen.getByLabelText('RMS x: 0.707 m/s²')).toBeVisible();
    expect(screen.getByLabelText('Crest factor: 1.41')).toBeVisible();
  });

  it('leaves out what happens during the countdown', async () => {
    await openVibration({ controls: { vibrationAmplitude: 9 } });
    await press('Record');
    await skipTime(COUNTDOWN_MS - 100);
    await changeControls({ vibrationAmplitude: 1 });
    await advanceTime(2200);
    expect(screen.getByLabelText('Peak: 1.00 m/s²')).toBeVisible();
  });

  it('lasts as long as the slider says', async () => {
    const app = await openVibration();
    fireEvent(screen.getByLabelText('Recording length'), 'valueChange', 5);
    await advanceTime(40);
    await record(5);
    await press('Save');
    expect((await app.listMeasurements())[0].values.duration).toBeCloseTo(5, 1);
  });

  it('keeps the screen awake until it ends', async () => {
    const { services } = await openVibration();
    await startRecording();
    expect(services.system.record.wakeLockCount).toBe(1);
    await skipTime(2100);
    expect(services.system.record.wakeLockCount).toBe(0);
  });

  it('gives no haptic signal while it runs', async () => {
    const { services } = await openVibration();
    await startRecording();
    await skipTime(1900);
    expect(services.system.record.hapticCount).toBe(0);
  });

  it('is discarded by Cancel', async () => {
    await openVibration();
    await startRecording();
    await press('Cancel');
    await skipTime(3000);
    expect(getButton('Record')).toBeVisible();
  });

  it('is cancelled by Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openVibration();
    await startRecording();
    act(() => void addListener.mock.lastCall[1]());
    expect(getButton('Record')).toBeVisible();
  });

  it('asks before Back discards an unsaved result', async () => {
    await openVibration();
    await record();
    await press('Back');
    expect(screen.getByText('Discard this recording?')).toBeVisible();
  });

  it('lets Back leave at once when the result is saved', async () => {
    const app = await openVibration();
    await record();
    await press('Save');
    await press('Back');
    expect(app.getPathname()).toBe('/');
  });

  it('leaves no subscription or wake lock when the screen closes', async () => {
    const { services } = await openVibration({ route: '/' });
    const { accelerometer } = services.sensors;
    const { subscribe } = accelerometer;
    const subscriptions = new Set();
    accelerometer.subscribe = (rate, listener) => {
      const unsubscribe = subscribe(rate, listener);
      subscriptions.add(unsubscribe);
      return () => subscriptions.delete(unsubscribe) && unsubscribe();
    };
    await press('Vibration');
    await startRecording();
    expect(subscriptions.size).toBe(1);

    await press('Back');

    expect([subscriptions.size, services.system.record.wakeLockCount]).toEqual([0, 0]);
  });

  it.each([100, 500, 2000])('commits at most 15 times a second at %p Hz', async (rateHz) => {
    const app = await openVibration({ controls: { vibrationRateHz: rateHz }, windowS: 10 });
    await startRecording();
    const initialCount = app.getCommitCount();
    await advanceTime(2000);
    const commitsPerSecond = (app.getCommitCount() - initialCount) / 2;
    expect(commitsPerSecond).toBeGreaterThanOrEqual(9);
    expect(commitsPerSecond).toBeLessThanOrEqual(15);
  });
});

describe('a faulty recording', () => {
  it('warns of a 5 Hz rate and gives no velocity', async () => {
    await openVibration({ controls: { vibrationRateHz: 5, vibrationHz: 1 }, windowS: 10 });
    await record(10);
    expect(getButton('Low sample rate')).toBeVisible();
    expect(screen.getByLabelText('Velocity: rate too low')).toBeVisible();
  });

  it('warns of uneven timing and gives no velocity', async () => {
    const { timestampsS, x, y, z } = buildRecording({
      durationS: 3,
      dropFraction: 0.03,
      deliveryDelayPeriods: 3,
    });
    const rows = Array.from(timestampsS, (timeS, index) => [timeS, x[index], y[index], z[index]]);
    await openVibration();
    act(() => loadAccelerometerReplay(['time_s,x_mps2,y_mps2,z_mps2', ...rows].join('\n')));
    await record();
    expect(getButton('Uneven timing')).toBeVisible();
    expect(screen.getByLabelText('Velocity: unreliable')).toBeVisible();
  });

  it('claims no dominant frequency for a phone at rest', async () => {
    await openVibration({ controls: { vibrationAmplitude: 0, vibrationNoise: 0.02 } });
    await record();
    expect(screen.getByLabelText('Dominant: none')).toBeVisible();
  });

  it.each([
    ['Clipping', { vibrationHz: 12.3, vibrationAmplitude: 25, vibrationClipping: 19.6 }],
    ['Impact', { vibrationImpact: true }],
    ['Gaps', { vibrationDropouts: 10 }],
    ['Peak near limit', { profile: 'iphone', vibrationHz: 47 }],
  ])('warns of "%s"', async (label, controls) => {
    await openVibration({ controls });
    await record();
    expect(getButton(label)).toBeVisible();
  });

  it('ends with "Sensor not responding" and no number after 3 s without a sample', async () => {
    await openVibration({ windowS: 10 });
    await startRecording();
    await skipTime(2000);
    await changeControls({ stall: 'accelerometer' });
    await skipTime(3100);
    expect(screen.getByText('Sensor not responding')).toBeVisible();
    expect(screen.queryByLabelText(/RMS/)).toBeNull();
  });

  it('gives no result when a 2 s window has no sample', async () => {
    await openVibration({ controls: { stall: 'accelerometer' } });
    await record();
    expect(screen.getByText('Sensor not responding')).toBeVisible();
  });

  const interruptAfter = async (durationMs) => {
    const app = await openVibration({ windowS: 10 });
    await startRecording();
    await skipTime(durationMs);
    await changeControls({ foreground: false });
    await changeControls({ foreground: true });
    return app;
  };

  it('is saved as interrupted when the app goes to the background', async () => {
    const app = await interruptAfter(2000);
    await press('Save');
    expect((await app.listMeasurements())[0].flags).toEqual(['interrupted']);
  });

  it('cannot become a baseline when it was interrupted', async () => {
    await interruptAfter(2000);
    expect(getButton('Set as baseline')).toBeDisabled();
  });

  it('gives no result when it was interrupted within a second', async () => {
    await interruptAfter(500);
    expect(screen.getByText('Recording interrupted')).toBeVisible();
  });
});

describe('saving', () => {
  it('stores the note with the recording', async () => {
    const app = await openVibration();
    await record();
    await press('Note');
    fireEvent.changeText(screen.getByPlaceholderText(/Where, what/), 'Warm bearing');
    await press('Save note');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { tool: 'vibration', note: 'Warm bearing', values: { rms: expect.closeTo(0.707, 2) } },
    ]);
  });

  it('stores a recording once', async () => {
    await openVibration();
    await record();
    await press('Save');
    expect(getButton('Saved')).toBeDisabled();
  });

  it('is possible again after Undo', async () => {
    await openVibration();
    await record();
    await press('Save');
    await press('Undo');
    expect(getButton('Save')).toBeEnabled();
  });

  it('keeps the note through Undo', async () => {
    const app = await openVibration();
    await record();
    await press('Note');
    fireEvent.changeText(screen.getByPlaceholderText(/Where, what/), 'Warm bearing');
    await press('Save note');
    await press('Save');
    await press('Undo');
    await advanceTime(1000);
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ note: 'Warm bearing' }]);
  });

  it('keeps the result for a retry when it fails', async () => {
    const app = await openVibration();
    await record();
    jest.spyOn(app.services.database, 'transaction').mockRejectedValueOnce(new Error('I/O error'));
    await press('Save');
    await press('Save');
    expect(await app.listMeasurements()).toHaveLength(1);
  });
});

describe('baselines', () => {
  it('acceptance check 7: shows +20% for RMS 1.2 against a baseline of RMS 1.0', async () => {
    await openVibration({ controls: { vibrationAmplitude: Math.SQRT2 } });
    await record();
    await setAsBaseline('Pump 7');
    await press('Again');
    await changeControls(WORN_MACHINE);
    await record();

    await compareWith(/Pump 7/);

    expect(screen.getByLabelText('Against baseline: +20%')).toBeVisible();
    expect(screen.getByText('Shift +2 Hz')).toBeVisible();
  });

  it('warns when the baseline has another sample rate', async () => {
    await openVibration({ controls: { profile: 'iphone' }, baselines: [BASELINE] });
    await record();
    await compareWith(/Pump 7/);
    expect(getButton('Baseline rate differs')).toBeVisible();
  });

  it('refuses a name in use, with the reason', async () => {
    await openVibration({ baselines: [BASELINE] });
    await record();
    await setAsBaseline('pump 7');
    expect(screen.getByText(/A baseline named “pump 7” already exists/)).toBeVisible();
  });

  it('renames a baseline in the list', async () => {
    await openVibration({ route: '/baselines', baselines: [BASELINE] });
    await press(/Pump 7/);
    await press(/Rename/);
    typeText('Baseline name', 'Pump 8');
    await press('Save baseline');
    expect(screen.getByText('Pump 8')).toBeVisible();
  });

  it('deletes a baseline from the list after confirmation', async () => {
    const { services } = await openVibration({ route: '/baselines', baselines: [BASELINE] });
    await press(/Pump 7/);
    await press(/Delete/);
    await press('Delete baseline');
    expect(await listBaselines(services.database)).toEqual([]);
    expect(screen.getByText('No baselines yet')).toBeVisible();
  });
});

describe('at a point of a route', () => {
  const firstPoint = buildPoint({ id: 'first', name: 'Drive end', baselineId: BASELINE.id });
  const secondPoint = buildPoint({ id: 'second', name: 'Fan end', position: 1 });
  const openRoute = (points) =>
    openVibration({ controls: WORN_MACHINE, baselines: [BASELINE], points });

  it('saves the comparison with its baseline in two taps', async () => {
    const app = await openRoute([firstPoint, secondPoint]);
    await record();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { pointId: 'first', baselineId: BASELINE.id, values: { rmsChange: expect.closeTo(20, 0) } },
    ]);
  });

  it('discards the recording when the point changes', async () => {
    const { services } = await openRoute([firstPoint, secondPoint]);
    await record();
    await act(() => setActivePoint(services, 'second'));
    expect(getButton('Record')).toBeVisible();
  });

  it("prefers the point's baseline to one that was chosen before the point", async () => {
    const other = buildBaseline({ id: 'other', name: 'Fan 2' });
    const point = buildPoint({ tool: 'vibration', baselineId: BASELINE.id });
    const app = await openVibration({ baselines: [BASELINE, other], points: [point] });
    await act(() => setActivePoint(app.services, null));
    await press('Compare');
    await press(/Fan 2/, 'radio');
    await act(() => setActivePoint(app.services, point.id));
    await record();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ baselineId: BASELINE.id }]);
  });

  it('attaches a new baseline to a point without one', async () => {
    const { services } = await openRoute([secondPoint]);
    await record();
    await setAsBaseline('Fan end');
    const [newBaseline] = await listBaselines(services.database);
    expect((await getPoint(services.database, 'second')).baselineId).toBe(newBaseline.id);
  });

  it('does not compare a recording with the baseline made from it', async () => {
    await openRoute([secondPoint]);
    await record();
    await setAsBaseline('Fan end');
    expect(screen.queryByText('Against baseline')).toBeNull();
  });

  it('keeps the baseline of a point that has one', async () => {
    const { services } = await openRoute([firstPoint]);
    await record();
    await setAsBaseline('After repair');
    expect((await getPoint(services.database, 'first')).baselineId).toBe(BASELINE.id);
  });
});
