import type { Page } from '@playwright/test';

import { getButton, loadRoute, setSimulatorControl, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

const waitForReading = (page: Page) => page.getByLabel(/^Elapsed: \d/).waitFor();

const setOffset = async (page: Page, offsetText: string) => {
  await choose(page, 'Type the value');
  await page.getByLabel('Value', { exact: true }).fill(offsetText);
  await tap(page, 'Save calibration');
  await page.getByText('Calibration saved').waitFor();
};

defineScene('sound live', { route: '/sound' }, async (page, capture) => {
  await waitForReading(page);
  await capture('sound-relative');
  await tap(page, 'Sound options');
  await choose(page, 'A');
  await capture('sound-options');
  await tap(page, 'Calibrate');
  await page.getByLabel('Reference meter or calibrator shows').fill('78');
  await capture('sound-calibration');
  await tap(page, 'Save calibration');
  await page.getByText('Calibration saved').waitFor();
  await page.getByText('Calibration saved').waitFor({ state: 'hidden' });
  await capture('sound-bands');
  await choose(page, 'Spectrum');
  await capture('sound-spectrum');
  await setSimulatorControl(page, 'Microphone', 'Signal', 'noise');
  await choose(page, 'History');
  await page.waitForTimeout(2000);
  await tap(page, 'Hold');
  await capture('sound-history-held');
});

defineScene('sound timed', { route: '/sound' }, async (page, capture) => {
  await tap(page, 'Sound options');
  await choose(page, '10 s');
  await tap(page, 'Close');
  await waitForReading(page);
  await capture('sound-timed-ready');
  await tap(page, 'Start 10 s');
  await page.getByLabel(/^Elapsed: 0:0[2-9]/).waitFor();
  await capture('sound-timed-running');
  await getButton(page, 'Save').waitFor();
  await capture('sound-timed-complete');
});

defineScene('sound faults', { route: '/sound?calibrate=1' }, async (page, capture) => {
  await setOffset(page, '120');
  const states = [
    ['clipping-german', { soundSignal: 'clipping', locale: 'de' }, 'Too loud'],
    ['limited-band', { soundSampleRateHz: 16_000 }, 'misses high-pitched sound'],
    ['silence', { soundSignal: 'silence' }, 'No signal'],
    ['call', { microphoneStream: 'call' }, 'Microphone in use'],
    ['not-responding', { microphoneStream: 'stall' }, 'Sensor not responding'],
    ['permission', { microphonePermission: 'undetermined' }, 'Microphone access needed'],
    ['denied', { microphonePermission: 'denied' }, 'Microphone access is off'],
  ] as const;
  for (const [name, controls, text] of states) {
    await loadRoute(page, '/sound', controls);
    await page.getByText(text).waitFor();
    await capture(`sound-${name}`);
  }
});
