import { act, screen } from '@testing-library/react-native';

import { useJobsStore } from '@/stores/jobs.store';

import { getButton, waitForFirstReading, waitForSmoothing } from '../support/readings';
import { buildJob, buildPoint } from '../support/records';
import { advanceTime, changeControls, press, renderApp, typeText } from '../support/renderApp';

const openLight = async (controls = {}, settings = {}, route = '/light') => {
  const app = await renderApp({ route, controls, settings });
  await waitForFirstReading();
  return app;
};

const changeLux = async (lux) => {
  await changeControls({ lux });
  await waitForSmoothing();
};

const addSpots = async (luxValues) => {
  await press('Survey', 'radio');
  for (const lux of luxValues) {
    await changeLux(lux);
    await press('Add spot');
  }
};

const calibrateTo = async (referenceText) => {
  await press('Calibrate');
  typeText('Reference meter shows', referenceText);
  await press('Save calibration');
};

describe('the Light tool', () => {
  it('acceptance check 4: shows EV100 0.0 at 2.5 lx', async () => {
    await openLight({ lux: 2.5 });
    expect(screen.getByLabelText('EV100: 0.0')).toBeVisible();
  });

  it('stays live for 10 s after a single event', async () => {
    await openLight({ lux: 480 });
    await advanceTime(10_000);
    expect(screen.getByLabelText('Illuminance: 480 lx')).toBeVisible();
  });

  it('disables Save when no event arrives for 3 s', async () => {
    await openLight({ stall: 'light' });
    await advanceTime(3000);
    expect(screen.getByText('Sensor not responding')).toBeVisible();
    expect(getButton('Save')).toBeDisabled();
  });

  it('clamps 250,000 lx and flags it on screen and in the log', async () => {
    const app = await openLight({ lux: 250_000 });
    expect(screen.getByLabelText('Illuminance: 200 000 lx')).toBeVisible();
    expect(getButton('Clamped')).toBeVisible();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { values: { illuminance: 200_000 }, flags: ['clamped'] },
    ]);
  });

  it('flags suspected saturation', async () => {
    await openLight({ lux: 65_535 });
    expect(getButton('May be saturated')).toBeVisible();
  });

  it('shows "too dark" at 0 lx', async () => {
    await openLight({ lux: 0 });
    expect(screen.getByLabelText('EV100: too dark')).toBeVisible();
  });

  it('shows foot-candles and stores lux in the imperial system', async () => {
    const app = await openLight({ lux: 500, locale: 'de' }, { unitSystem: 'imperial' });
    expect(screen.getByLabelText('Illuminance: 46,5 fc')).toBeVisible();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { tool: 'light', values: { illuminance: 500 }, units: { illuminance: 'lx' } },
    ]);
  });

  it('saves the held reading', async () => {
    const app = await openLight({ lux: 500 });
    await press('Hold');
    await changeLux(20);
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ values: { illuminance: 500 } }]);
  });

  it('keeps the maximum until Reset', async () => {
    await openLight({ lux: 500 });
    await changeLux(200);
    expect(screen.getByLabelText('Maximum: 500 lx')).toBeVisible();
    await press('Reset');
    await waitForFirstReading();
    expect(screen.getByLabelText('Maximum: 200 lx')).toBeVisible();
  });

  it('explains a missing sensor', async () => {
    await openLight({ profile: 'iphone' });
    expect(screen.getByText('Light sensor not fitted')).toBeVisible();
  });

  it('commits at most 15 times a second with 200 events a second', async () => {
    const app = await openLight({ luxVariationPercent: 20, luxRateHz: 200 });
    const initialCount = app.getCommitCount();
    await advanceTime(2000);
    expect((app.getCommitCount() - initialCount) / 2).toBeLessThanOrEqual(15);
  });
});

describe('the lux factor', () => {
  it('is derived from a reference meter and saved with the reading', async () => {
    const app = await openLight({ lux: 400 });
    await calibrateTo('500');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      {
        values: { illuminance: 500 },
        calibrated: true,
        calibrationSnapshot: [{ key: 'luxFactor', value: 1.25 }],
      },
    ]);
  });

  it('is derived from the raw reading when a factor is already set', async () => {
    await openLight({ lux: 400 });
    await calibrateTo('800');
    await calibrateTo('600');
    expect(screen.getByLabelText('Illuminance: 600 lx')).toBeVisible();
  });

  it('takes the reference in foot-candles in the imperial system', async () => {
    await openLight({ lux: 400 }, { unitSystem: 'imperial' });
    await calibrateTo('50');
    expect(screen.getByLabelText('Illuminance: 50.0 fc')).toBeVisible();
  });

  it.each([
    [0, /Too dark to calibrate/],
    [65_535, /Calibrate in dimmer light/],
  ])('is not derived at %d lx', async (lux, message) => {
    await openLight({ lux }, {}, '/light?calibrate=1');
    typeText('Reference meter shows', '50000');
    expect(screen.getByText(message)).toBeVisible();
    expect(getButton('Save calibration')).toBeDisabled();
  });
});

describe('a light survey', () => {
  it('saves the mean, minimum and uniformity of its spots', async () => {
    const app = await openLight();
    await addSpots([520, 480, 310, 450, 500, 440]);
    expect(screen.getByLabelText('Uniformity: 0.689')).toBeVisible();
    await press('Save');
    const [{ values }] = await app.listMeasurements();
    expect(values).toMatchObject({
      meanIlluminance: 450,
      minimumIlluminance: 310,
      uniformity: expect.closeTo(0.689, 3),
    });
  });

  it('needs two spots to be saved', async () => {
    await openLight();
    await addSpots([500]);
    expect(getButton('Save')).toBeDisabled();
  });

  it('drops the last spot on request', async () => {
    await openLight();
    await addSpots([500, 100]);
    await press('Remove last');
    expect(screen.getByLabelText('Mean: 500 lx')).toBeVisible();
  });

  it.each(['Save', 'Clear spots'])('empties on %s and returns on Undo', async (name) => {
    await openLight();
    await addSpots([500, 100]);
    await press(name);
    expect(screen.getByText('No spots yet')).toBeVisible();
    await press('Undo');
    expect(screen.getByLabelText('Mean: 300 lx')).toBeVisible();
  });

  it('keeps its spots when the save fails', async () => {
    const app = await openLight();
    await addSpots([500, 100]);
    await app.services.database.runScript('PRAGMA query_only = ON');
    await press('Save');
    expect(screen.getByText(/The reading was not saved/)).toBeVisible();
    expect(getButton('2 spots')).toBeVisible();
  });

  it('keeps its spots when the user leaves the screen', async () => {
    await openLight();
    await addSpots([500]);
    await press('Back');
    await press('Light');
    expect(getButton('1 spot')).toBeVisible();
  });
});

describe('a change of the active point', () => {
  const activatePoint = (id) => {
    const activePoint = {
      point: buildPoint({ id, tool: 'light' }),
      job: buildJob(),
      inspectionRoute: null,
    };
    return act(async () => useJobsStore.setState({ activePoint }));
  };

  it('restarts the maximum', async () => {
    await openLight({ lux: 500 });
    await activatePoint('first');
    await changeLux(200);
    await activatePoint('second');
    await waitForFirstReading();
    expect(screen.getByLabelText('Maximum: 200 lx')).toBeVisible();
  });

  it('starts a new survey', async () => {
    await openLight();
    await activatePoint('first');
    await addSpots([500]);
    await activatePoint('second');
    expect(getButton('0 spots')).toBeVisible();
  });

  it('keeps a survey that was started without a point', async () => {
    await openLight();
    await addSpots([500]);
    await activatePoint('first');
    expect(getButton('1 spot')).toBeVisible();
  });
});
