import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { upsertCalibrations } from '@/database/calibrations';
import { useJobsStore } from '@/stores/jobs.store';

import { buildJob, buildPoint } from '../support/records';
import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

/** A 1 kHz sine of amplitude 0.1. */
const TONE = { soundSignal: 'tone', soundToneHz: 1000, soundToneDbfs: -23.01 };
const WARM_UP_MS = 900;

/** Opens Sound and waits for its first reading. */
const openSound = async ({ controls = {}, settings = {}, splOffsetDb, route = '/sound' } = {}) => {
  const services = await createTestServices(settings);
  if (splOffsetDb !== undefined) {
    await upsertCalibrations(services.database, [
      { key: 'splOffsetDb', value: splOffsetDb, setAt: '2026-01-05T09:00:00.000Z', reference: '' },
    ]);
  }

  let streamCount = 0;
  const { subscribe } = services.microphone;
  services.microphone.subscribe = (listener) => {
    streamCount++;
    const unsubscribe = subscribe(listener);
    return () => {
      streamCount--;
      unsubscribe();
    };
  };

  const app = await renderApp({ route, services, controls: { ...TONE, ...controls } });
  await advanceTime(WARM_UP_MS);
  return { ...app, getStreamCount: () => streamCount };
};

const changeSignal = async (controls, durationMs) => {
  await changeControls(controls);
  await advanceTime(durationMs);
};

const saveEntry = async (app) => {
  await press('Save');
  return (await app.listMeasurements())[0];
};

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

const openCalibration = async () => {
  await press('Not calibrated');
  await press('Calibrate');
};

const chooseOption = async (name) => {
  await press('Sound options');
  await press(name, 'radio');
  await press('Close');
};

const activatePoint = (id) =>
  act(async () => {
    const point = buildPoint({ id, tool: 'sound' });
    useJobsStore.setState({ activePoint: { job: buildJob(), point, inspectionRoute: null } });
  });

describe('calibration', () => {
  it('acceptance check 8: shows only dBFS, and the estimate after an offset of 94', async () => {
    await openSound();
    expect(screen.getByLabelText('Sound level · relative: −23.0 dBFS')).toBeVisible();
    expect(screen.queryByText(/estimate|SPL|^dB(\(.\))?$/)).toBeNull();

    await openCalibration();
    await press('Type the value', 'radio');
    typeText('Value', '94');
    await press('Save calibration');

    expect(screen.getByLabelText('Sound level · estimate: 71.0 dB SPL')).toBeVisible();
    expect(screen.getByLabelText('Relative: −23.0 dBFS')).toBeVisible();
  });

  it('derives an offset of 117.01 from a reference of 94 dB', async () => {
    const app = await openSound({ route: '/sound?calibrate=1' });
    typeText('Reference meter or calibrator shows', '94');
    await press('Save calibration');
    expect((await saveEntry(app)).calibrationSnapshot[0].value).toBeCloseTo(117.01, 2);
  });

  it('refuses an offset of 141', async () => {
    await openSound({ route: '/sound?calibrate=1' });
    await press('Type the value', 'radio');
    typeText('Value', '141');
    expect(screen.getByText('Enter an offset between 0 and 140 dB.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save calibration' })).toBeDisabled();
  });

  it('derives no offset from a clipped signal', async () => {
    await openSound({ route: '/sound?calibrate=1', controls: { soundSignal: 'clipping' } });
    typeText('Reference meter or calibrator shows', '94');
    expect(screen.getByRole('button', { name: 'Save calibration' })).toBeDisabled();
  });
});

describe('readings', () => {
  it('shows the right frequency and weighting when 44.1 kHz is delivered', async () => {
    await openSound({
      controls: { soundSampleRateHz: 44_100, soundToneHz: 100, soundToneDbfs: -20.86 },
      settings: { soundFrequencyWeighting: 'A' },
    });
    expect(screen.getByLabelText('Dominant: 100 Hz')).toBeVisible();
    expect(screen.getByLabelText('LAeq: −40.0 dBFS')).toBeVisible();
  });

  it('keeps the measurement when the weighting changes', async () => {
    await openSound();
    await changeSignal({ soundToneDbfs: -60 }, 1000);
    await chooseOption('C');
    expect(screen.getByLabelText('LCFmax: −23.0 dBFS')).toBeVisible();
  });

  it('forgets the maximum on Reset', async () => {
    await openSound();
    await changeControls({ soundToneDbfs: -60 });
    await press('Reset');
    await advanceTime(WARM_UP_MS);
    expect(screen.getByLabelText('LZFmax: −60.0 dBFS')).toBeVisible();
  });

  it('writes a decimal comma in a German locale', async () => {
    await openSound({ controls: { locale: 'de' } });
    expect(screen.getByLabelText('Sound level · relative: −23,0 dBFS')).toBeVisible();
  });

  it('commits at most 10 times a second', async () => {
    const app = await openSound();
    const initialCommitCount = app.getCommitCount();
    await advanceTime(2000);
    expect(app.getCommitCount() - initialCommitCount).toBeLessThanOrEqual(20);
  });
});

describe('saving', () => {
  it('stores nothing that reads as SPL without an offset', async () => {
    const entry = await saveEntry(await openSound());
    expect(entry).toMatchObject({
      calibrated: false,
      values: { relativeLZF: expect.closeTo(-23.01), dominantFrequency: expect.closeTo(1000, 1) },
    });
    expect(new Set(Object.values(entry.units))).toEqual(new Set(['dBFS', 'Hz', 's']));
  });

  it('stores the estimate under the name of its weighting', async () => {
    const settings = { soundFrequencyWeighting: 'A', soundTimeWeighting: 'slow' };
    expect(await saveEntry(await openSound({ splOffsetDb: 100, settings }))).toMatchObject({
      calibrated: true,
      values: { estimatedLAeq: expect.closeTo(76.99), estimatedLASmax: expect.closeTo(76.99) },
      units: { estimatedLAeq: 'dB(A)' },
    });
  });

  it('stores the held values', async () => {
    const app = await openSound();
    await press('Hold');
    await changeSignal({ soundToneDbfs: -10 }, 500);
    expect((await saveEntry(app)).values.relativeLZF).toBeCloseTo(-23.01);
  });

  it('lists the level that was on screen, whatever the sound was before it', async () => {
    await openSound();
    await changeControls({ soundToneDbfs: -40 });
    await advanceTime(2000);
    await press('Save');
    await act(async () => router.replace('/log'));
    await advanceTime(100);
    expect(screen.getByText('−40.0 dBFS')).toBeVisible();
  });

  it('starts a new measurement at the next point', async () => {
    await openSound();
    await activatePoint('first');
    await changeControls({ soundToneDbfs: -60 });
    await activatePoint('second');
    await advanceTime(WARM_UP_MS);
    expect(screen.getByLabelText('LZFmax: −60.0 dBFS')).toBeVisible();
  });

  it('keeps the measurement when the first point is chosen', async () => {
    await openSound();
    await changeControls({ soundToneDbfs: -60 });
    await activatePoint('first');
    await advanceTime(WARM_UP_MS);
    expect(screen.getByLabelText('LZFmax: −23.0 dBFS')).toBeVisible();
  });
});

describe('a timed measurement', () => {
  const startTimer = async () => {
    const app = await openSound({ settings: { soundDurationS: 10 } });
    await press('Start 10 s');
    return app;
  };

  it('ends after its duration, releases the microphone and saves its Leq', async () => {
    const app = await startTimer();
    await advanceTime(10_000 + WARM_UP_MS);

    expect(screen.getByLabelText('Average over 0:10 · relative: −23.0 dBFS')).toBeVisible();
    expect(app.getStreamCount()).toBe(0);
    expect((await saveEntry(app)).values).toMatchObject({
      relativeLZeq: expect.closeTo(-23.01),
      duration: 10,
    });
  });

  it('keeps what it has measured when it is stopped early', async () => {
    const app = await startTimer();
    await advanceTime(1600);
    await press('Stop');
    expect((await saveEntry(app)).values.duration).toBeCloseTo(1, 0);
  });

  it('can be stopped and saved during a call', async () => {
    const app = await startTimer();
    await advanceTime(1600);
    await changeSignal({ microphoneStream: 'call' }, 300);
    await press('Stop');
    expect((await saveEntry(app)).values.relativeLZeq).toBeCloseTo(-23.01);
  });
});

describe('signal faults', () => {
  it('flags clipping on screen and in the log', async () => {
    const app = await openSound({ controls: { soundSignal: 'clipping' } });
    expect(screen.getByRole('button', { name: 'Clipping' })).toBeVisible();
    expect((await saveEntry(app)).flags).toEqual(['clipping']);
  });

  it('shows digital silence as the lower limit, with no frequency and no estimate', async () => {
    await openSound({ controls: { soundSignal: 'silence' }, splOffsetDb: 94 });
    expect(screen.getByLabelText('Sound level · relative: −120.0 dBFS')).toBeVisible();
    expect(screen.getByLabelText('Dominant: no reading')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('shows "sensor not responding" and disables Save when the stream stops', async () => {
    await openSound();
    await changeSignal({ microphoneStream: 'stall' }, 3100);
    expect(screen.getByText(/sensor not responding/i)).toBeVisible();
    expect(screen.queryByText('dBFS')).toBeNull();
    expect(getSaveButton()).toBeDisabled();
  });

  it('explains a call and disables Save', async () => {
    await openSound();
    await changeSignal({ microphoneStream: 'call' }, 300);
    expect(screen.getByText('Microphone in use')).toBeVisible();
    expect(getSaveButton()).toBeDisabled();
  });

  it('continues after a call, flagged as interrupted', async () => {
    const app = await openSound();
    await changeSignal({ microphoneStream: 'call' }, 300);
    await changeSignal({ microphoneStream: 'running' }, WARM_UP_MS);
    expect((await saveEntry(app)).flags).toEqual(['interrupted']);
  });
});

describe('the permission', () => {
  it('is explained before the microphone opens', async () => {
    const app = await openSound({ controls: { microphonePermission: 'undetermined' } });
    expect(screen.getByText('Microphone access needed')).toBeVisible();
    expect(app.getStreamCount()).toBe(0);
  });

  it('starts the meter once it is granted', async () => {
    await openSound({ controls: { microphonePermission: 'undetermined' } });
    await press('Continue');
    await advanceTime(WARM_UP_MS);
    expect(getSaveButton()).toBeEnabled();
  });

  it('offers the system settings when it is denied', async () => {
    const app = await openSound({ controls: { microphonePermission: 'blocked' } });
    await press('Open settings');
    expect(app.services.system.record.settingsOpenCount).toBe(1);
  });

  it('works on return from the system settings', async () => {
    await openSound({ controls: { microphonePermission: 'blocked' } });
    await changeControls({ foreground: false, microphonePermission: 'granted' });
    await changeSignal({ foreground: true }, WARM_UP_MS);
    expect(getSaveButton()).toBeEnabled();
  });

  it('stops the meter when it was revoked in the background', async () => {
    const app = await openSound();
    await changeControls({ foreground: false, microphonePermission: 'blocked' });
    await changeSignal({ foreground: true }, 200);
    expect(screen.getByText('Microphone access is off')).toBeVisible();
    expect(app.getStreamCount()).toBe(0);
  });
});

describe('the microphone and the wake lock', () => {
  it.each([
    ['in the background', () => changeControls({ foreground: false })],
    ['under another screen', () => act(async () => router.push('/settings'))],
    ['on leaving', () => press('Back')],
  ])('are released %s', async (_, leaveScreen) => {
    const app = await openSound();
    const countResources = () => [app.getStreamCount(), app.services.system.record.wakeLockCount];
    expect(countResources()).toEqual([1, 1]);
    await leaveScreen();
    expect(countResources()).toEqual([0, 0]);
  });
});
