import { act, fireEvent, screen } from '@testing-library/react-native';

import { EXPOSURE_SCALES } from '@/domain/exposure/scales';

import { getButton, waitForFirstReading } from '../support/readings';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const EV_15_LUX = 81_920;

const openExposure = async (controls, { iso = 100, aperture = 16 } = {}) => {
  const indexes = {
    iso: EXPOSURE_SCALES.iso.nominalValues.indexOf(iso),
    aperture: EXPOSURE_SCALES.aperture.nominalValues.indexOf(aperture),
    shutter: 0,
  };
  const settings = { exposureSettings: { solveFor: 'shutter', indexes } };
  const app = await renderApp({ route: '/exposure', controls, settings });
  await waitForFirstReading();
  return app;
};

const typeLight = async (quantity, text) => {
  await press('Enter lux');
  await press(quantity, 'radio');
  typeText('Value', text);
  await press('Use this value');
};

const getScale = (name) => screen.getByRole('slider', { name });

const adjustScale = (name, actionName) =>
  act(async () =>
    fireEvent(getScale(name), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

describe('the Exposure tool', () => {
  it('acceptance check 5: gives 1/125 s at EV100 15, ISO 100 and f/16', async () => {
    await openExposure({ lux: EV_15_LUX });
    expect(screen.getByLabelText('EV100: 15.0')).toBeVisible();
    expect(screen.getByLabelText('Shutter speed: 1/125 s')).toBeVisible();
  });

  it.each([
    ['9', 400, 2, '1/500 s'],
    ['13', 100, 1, '1/8000 s'],
    ['5', 100, 32, '30 s'],
    ['15', 102_400, 1, 'out of range'],
  ])(
    'on an iPhone, for EV100 %s, ISO %d and f/%d shows "%s"',
    async (ev100, iso, aperture, text) => {
      await openExposure({ profile: 'iphone' }, { iso, aperture });
      await typeLight('EV100', ev100);
      expect(screen.getByLabelText(`Shutter speed: ${text}`)).toBeVisible();
    },
  );

  it('says how far a solution is out of range', async () => {
    await openExposure({ lux: EV_15_LUX }, { iso: 100, aperture: 1 });
    expect(screen.getByText(/^2 stops overexposed at 1\/8000 s/)).toBeVisible();
  });

  it('shows "too dark" at 0 lx', async () => {
    await openExposure({ lux: 0 });
    expect(screen.getByLabelText('Shutter speed: too dark')).toBeVisible();
  });

  it('disables Save until there is a light level', async () => {
    await openExposure({ profile: 'iphone' });
    expect(getButton('Save')).toBeDisabled();
  });

  it('offers typing when the sensor does not respond', async () => {
    await openExposure({ stall: 'light' });
    await advanceTime(3000);
    expect(screen.getByText('Sensor not responding')).toBeVisible();
    expect(getButton('Type the light level or EV')).toBeVisible();
  });

  it('moves a scale by a third of a stop for a screen reader', async () => {
    await openExposure({ lux: EV_15_LUX });
    await adjustScale('ISO', 'increment');
    expect(screen.getByLabelText('Shutter speed: 1/160 s')).toBeVisible();
  });

  it('stops a scale at its end', async () => {
    await openExposure({ lux: EV_15_LUX }, { iso: 25 });
    await adjustScale('ISO', 'decrement');
    expect(getScale('ISO')).toHaveAccessibilityValue({ text: '25' });
  });

  it('keeps the exposure when the solved value changes', async () => {
    await openExposure({ lux: EV_15_LUX });
    await press('Aperture', 'radio');
    expect(getScale('Shutter speed')).toHaveAccessibilityValue({ text: '1/125 s' });
    expect(screen.getByLabelText('Aperture: f/16')).toBeVisible();
  });

  it('remembers the settings after a restart', async () => {
    const app = await openExposure({ lux: EV_15_LUX });
    await adjustScale('Aperture', 'decrement');
    await app.restart('/exposure');
    expect(getScale('Aperture')).toHaveAccessibilityValue({ text: 'f/14' });
  });

  it('saves the light level with the three settings', async () => {
    const app = await openExposure({ lux: EV_15_LUX });
    await press('Save');
    const values = {
      illuminance: EV_15_LUX,
      ev100: 15,
      iso: 100,
      fNumber: 16,
      shutterSpeed: 0.008,
    };
    expect(await app.listMeasurements()).toMatchObject([{ tool: 'light', values, flags: [] }]);
  });

  it('saves a typed value without the lux factor', async () => {
    const app = await openExposure({ lux: 400 });
    await press('Calibrate');
    typeText('Reference meter shows', '800');
    await press('Save calibration');
    await typeLight('Illuminance', '1 280');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { values: { illuminance: 1280, ev100: 9 }, calibrated: false, flags: ['manualEntry'] },
    ]);
  });

  it('returns from a typed value to the sensor', async () => {
    await openExposure({ lux: EV_15_LUX });
    await typeLight('EV100', '3');
    await press('Use sensor');
    await waitForFirstReading();
    expect(screen.getByLabelText('EV100: 15.0')).toBeVisible();
  });

  it('commits at most 15 times a second with 200 events a second', async () => {
    const app = await openExposure({ luxVariationPercent: 60, luxRateHz: 200 });
    const initialCount = app.getCommitCount();
    await advanceTime(2000);
    expect((app.getCommitCount() - initialCount) / 2).toBeLessThanOrEqual(15);
  });
});
