import type { Page } from '@playwright/test';

import { getButton, loadRoute, setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';
import { recordVibration, setAsBaseline, setWindowS } from '../support/vibration';

const showView = (page: Page, name: string) => page.getByRole('radio', { name }).click();

defineScene('vibration recording', { route: '/vibration' }, async (page, capture) => {
  await page.getByText(/Reads up to/).waitFor();
  await capture('vibration-ready');
  await tap(page, 'Compare');
  await capture('vibration-compare-empty');
  await tap(page, 'Close');
  await tap(page, 'Record');
  await capture('vibration-countdown');
  await page.getByText('s left').waitFor();
  await capture('vibration-recording');
  await getButton(page, 'Again').waitFor();
  await capture('vibration-spectrum');
  await showView(page, 'Waveform');
  await capture('vibration-waveform');
  await showView(page, 'Details');
  await capture('vibration-details');
});

defineScene('vibration baselines', { route: '/baselines' }, async (page, capture) => {
  await capture('vibration-baselines-empty');
  await loadRoute(page, '/vibration', { vibrationAmplitude: 0.8, vibrationHz: 24.2 });
  await setWindowS(page, 4);
  await recordVibration(page);
  await setAsBaseline(page, 'Cooling tower 2, fan gearbox, horizontal at the input shaft');
  await tap(page, 'Again');
  await recordVibration(page);
  await setAsBaseline(page, 'Pump 7, drive end');

  await loadRoute(page, '/vibration', { vibrationAmplitude: 0.96 });
  await recordVibration(page);
  await tap(page, 'Compare');
  await capture('vibration-compare');
  await page.getByRole('radio', { name: /Pump 7/ }).click();
  await capture('vibration-compared');
  await tap(page, 'Save');
  await capture('vibration-saved');
  await tap(page, 'Set as baseline');
  await page.getByLabel('Baseline name').fill('pump 7, drive end');
  await tap(page, 'Save baseline');
  await capture('vibration-name-in-use');

  await loadRoute(page, '/baselines');
  await page.getByText('Pump 7, drive end').waitFor();
  await capture('vibration-baselines');
  await tap(page, /Pump 7/);
  await tap(page, /Delete/);
  await capture('vibration-baseline-delete');
});

const FAULTY_SIGNAL = { profile: 'iphone', locale: 'de', vibrationDropouts: 8, vibrationHz: 44.5 };

defineScene(
  'vibration faults',
  { route: '/vibration', controls: FAULTY_SIGNAL, isImperial: true },
  async (page, capture) => {
    await setWindowS(page, 4);
    await recordVibration(page);
    await capture('vibration-warnings');

    await loadRoute(page, '/vibration', { vibrationAmplitude: 0, vibrationNoise: 0.01 });
    await recordVibration(page);
    await capture('vibration-at-rest');

    await loadRoute(page, '/vibration');
    await setWindowS(page, 30);
    await tap(page, 'Record');
    await page.getByLabel('Recording: 27 s left').waitFor();
    await setSimulatorControl(page, 'Device', 'App in foreground (off: a call)', false);
    await capture('vibration-interrupted');

    await loadRoute(page, '/vibration', { stall: 'accelerometer' });
    await page.getByText('Sensor not responding').waitFor();
    await capture('vibration-not-responding');
  },
);
