import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, changeControls, press, renderApp, typeText } from '../support/renderApp';

/** The smoothing window and one display tick. */
const SMOOTHING_MS = 620;
/** The smoothing and stability windows, and two display ticks. */
const SETTLING_MS = 1720;

const openLevel = async (controls = {}, options = {}) => {
  const app = await renderApp({ route: '/level', controls, ...options });
  await advanceTime(200);
  return app;
};

const movePhone = async (controls, durationMs = SMOOTHING_MS) => {
  await changeControls(controls);
  await advanceTime(durationMs);
};

const setZero = async () => {
  await press('Zero');
  await advanceTime(SETTLING_MS);
};

const measurePosition = async (positionNumber) => {
  await press(`Measure position ${positionNumber}`);
  await advanceTime(SETTLING_MS);
};

const expectValues = (...labels) =>
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());

describe('reading', () => {
  it('shows pitch, slope, roll, heading and fall', async () => {
    await openLevel({ pitchDeg: 1.146, rollDeg: -0.3, headingDeg: 128 });
    expectValues(
      'Pitch: +1.1 °',
      'Slope: 2.00 %',
      'Roll: −0.3 °',
      'Heading: 128° SE',
      'Fall ratio: 1:50',
    );
  });

  it('describes the gauge in text, with total tilt and the fall in imperial units', async () => {
    await openLevel({ pitchDeg: 1.193, rollDeg: 0 }, { settings: { unitSystem: 'imperial' } });
    expectValues('Bubble level, Top edge high, Total tilt 1.2°, Fall 0.25 in/ft');
  });

  it('shows a heading of 359.6° as 0°', async () => {
    await openLevel({ headingDeg: 359.6 });
    expectValues('Heading: 0° N');
  });

  it('shows degrees from plumb and no percentage at a pitch of 90°', async () => {
    await openLevel({ pitchDeg: 90, rollDeg: 0 });
    expectValues('From plumb: 0.0 °');
    expect(screen.queryByLabelText(/^Slope/)).toBeNull();
  });

  it('shows a tube level on the long edge', async () => {
    await openLevel({ pose: 'leftEdge', pitchDeg: -2, rollDeg: 5 });
    expectValues('Edge angle: −2.0 °', 'Lean: +5.0 °', /^Tube level, Left end high/);
  });

  it('measures a steep pitch while the pose is locked to flat', async () => {
    await openLevel({ pitchDeg: 78, rollDeg: 0 });
    await press('Level options');
    await press('Flat', 'radio');
    await press('Close');
    await advanceTime(200);
    expectValues('Pitch: +78.0 °');
  });

  it('commits at most 15 times a second while the phone moves', async () => {
    const app = await openLevel({ tremorDeg: 5 });
    const initialCount = app.getCommitCount();
    await advanceTime(2000);
    const commitsPerSecond = (app.getCommitCount() - initialCount) / 2;
    expect(commitsPerSecond).toBeGreaterThanOrEqual(5);
    expect(commitsPerSecond).toBeLessThanOrEqual(15);
  });
});

describe('sensor states', () => {
  it.each([
    [120, 1],
    [48, 0],
  ])('in a field of %d µT shows %d figure-eight prompt', async (fieldUt, expectedCount) => {
    await openLevel({ fieldUt });
    await advanceTime(SMOOTHING_MS);
    expect(screen.queryAllByText(/figure eight/)).toHaveLength(expectedCount);
  });

  it('works without a magnetometer, and marks the heading as not fitted', async () => {
    await openLevel({ profile: 'androidFew' });
    expectValues('Heading: not fitted', 'Pitch: +1.1 °');
  });

  it('drops only the heading when the magnetometer stalls', async () => {
    await openLevel();
    await movePhone({ stall: 'magnetometer' }, 3200);
    expectValues('Heading: no signal', 'Pitch: +1.1 °');
  });

  it('shows no number and disables Save when the accelerometer stalls', async () => {
    await openLevel();
    await movePhone({ stall: 'accelerometer' }, 3200);
    expect(screen.getByText('Sensor not responding')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Pitch/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('explains a missing accelerometer', async () => {
    await openLevel({ missingSensor: 'accelerometer' });
    expect(screen.getByText('Accelerometer not fitted')).toBeOnTheScreen();
  });
});

describe('Save and Hold', () => {
  it('saves the reading to the log', async () => {
    const app = await openLevel({ pitchDeg: 1.146, rollDeg: 0.3 });
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      {
        tool: 'level',
        values: {
          pitch: expect.closeTo(1.146, 6),
          roll: expect.closeTo(0.3, 6),
          slope: expect.closeTo(2, 2),
          heading: 128,
        },
        units: { pitch: '°', slope: '%', fall: 'mm/m' },
        flags: [],
        calibrated: false,
      },
    ]);
  });

  it('flags a heading that was saved in a disturbed field', async () => {
    const app = await openLevel({ fieldUt: 120 });
    await advanceTime(SMOOTHING_MS);
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ flags: ['fieldDisturbed'] }]);
  });

  it('saves the held values after the phone has moved', async () => {
    const app = await openLevel({ pitchDeg: 3 });
    await press('Hold');
    await movePhone({ pitchDeg: 20 });
    await press('Save');
    expectValues('Pitch · held: +3.0 °');
    expect(await app.listMeasurements()).toMatchObject([
      { values: { pitch: expect.closeTo(3, 6) } },
    ]);
  });

  it('holds with a haptic signal once the phone is steady, and not before', async () => {
    const { services } = await openLevel({ tremorDeg: 2 }, { settings: { holdWhenSteady: true } });
    await press('Auto hold');
    await advanceTime(3500);
    expect(services.system.record.hapticCount).toBe(0);
    await movePhone({ tremorDeg: 0, pitchDeg: 7 }, SETTLING_MS);
    expectValues('Pitch · held: +7.0 °');
    expect(services.system.record.hapticCount).toBe(1);
  });
});

describe('Zero', () => {
  it('makes the surface read level, also after a restart', async () => {
    const app = await openLevel({ pitchDeg: 4, rollDeg: -2 });
    await setZero();
    await app.restart('/level');
    await advanceTime(200);
    expectValues('Pitch: 0.0 °', 'Roll: 0.0 °', 'Calibrated');
  });

  it('is refused at 16°, with the reason', async () => {
    await openLevel({ pitchDeg: 16 });
    await setZero();
    expect(
      screen.getByText('The phone is tilted 16.0°. Zero works within ±15° of level.'),
    ).toBeOnTheScreen();
    expectValues('Pitch: +16.0 °', 'Not calibrated');
  });

  it('is not set while the phone keeps moving', async () => {
    await openLevel({ tremorDeg: 2 });
    await press('Zero');
    await advanceTime(8200);
    expect(screen.getByText(/Zero was not set/)).toBeOnTheScreen();
    expectValues('Not calibrated');
  });

  it('is cancelled when the app goes to the background', async () => {
    await openLevel();
    await press('Zero');
    await movePhone({ foreground: false }, 100);
    await movePhone({ foreground: true }, SETTLING_MS);
    expectValues('Not calibrated');
  });

  it('applies only to the pose in which it was set', async () => {
    await openLevel({ pose: 'leftEdge', pitchDeg: 2 });
    await setZero();
    expectValues('Edge angle: 0.0 °');
    await movePhone({ pose: 'rightEdge' });
    expectValues('Edge angle: +2.0 °', 'Not calibrated');
  });

  it('is reset from its status indicator', async () => {
    await openLevel({ pitchDeg: 4 });
    await setZero();
    await press('Calibrated');
    await press('Reset');
    expectValues('Pitch: +4.0 °', 'Not calibrated');
  });

  it('is recorded in a saved measurement', async () => {
    const app = await openLevel({ pitchDeg: 4 });
    await setZero();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      {
        calibrated: true,
        calibrationSnapshot: [
          { key: 'pitchZero', value: expect.closeTo(4, 6) },
          { key: 'rollZero' },
        ],
      },
    ]);
  });
});

describe('guided calibration', () => {
  it('removes a bias of 0.4° by reversal on a 1.1° surface', async () => {
    await openLevel(
      { sensorBiasDeg: 0.4, pitchDeg: 1.1, rollDeg: 0 },
      { route: '/level?calibrate=1' },
    );
    await measurePosition(1);
    await changeControls({ pitchDeg: -1.1, headingDeg: 308 });
    await measurePosition(2);
    expect(screen.getByText('+0.40°')).toBeOnTheScreen();
    expect(screen.getByText('+1.10°')).toBeOnTheScreen();
    await press('Save calibration');
    expectValues('Pitch: −1.1 °', 'Calibrated');
  });

  it('refuses a reversal in which the phone was not turned', async () => {
    await openLevel({}, { route: '/level?calibrate=1' });
    await measurePosition(1);
    await measurePosition(2);
    expect(screen.getByText(/has not been turned/)).toBeOnTheScreen();
  });

  it('derives the zero from what a reference level shows', async () => {
    await openLevel({ pitchDeg: 2.5 });
    await press('Level options');
    await press(/^Match a reference level/);
    typeText('Reference level shows', '2.1');
    await press('Save calibration');
    expectValues('Pitch: +2.1 °');
  });

  it('keeps "Hold when steady" after a restart', async () => {
    const app = await openLevel();
    await press('Level options');
    fireEvent(screen.getByLabelText('Hold when steady'), 'valueChange', true);
    await advanceTime(40);
    await app.restart('/level');
    expect(screen.getByRole('button', { name: 'Auto hold' })).toBeOnTheScreen();
  });
});
