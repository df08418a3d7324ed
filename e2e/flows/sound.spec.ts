import { expect } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { createSine } from '../../dev/signals/audio';
import { openApp, runSimulatorCommand, tap, test } from '../support/app';

const TONE = { soundSignal: 'tone', soundToneHz: 1000, soundToneDbfs: -23.01 };

test('calibrates against a reference and saves an estimate', async ({ page }) => {
  await openApp(page, '/sound', TONE);
  await expect(page.getByLabel('Sound level · relative: −23.0 dBFS')).toBeVisible();

  await tap(page, 'Sound options');
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await tap(page, 'Calibrate');
  await page.getByLabel('Reference meter or calibrator shows').fill('94');
  await tap(page, 'Save calibration');
  await expect(page.getByLabel('Sound level · estimate: 94.0 dB(A)')).toBeVisible();

  await tap(page, 'Save');
  await expect(page.getByText('Saved to the log')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('94.0 dB(A)')).toBeVisible();
});

test('replays a WAV file through the screen', async ({ page }) => {
  const tone = createSine({ frequencyHz: 440, amplitude: 0.5, sampleRateHz: 44_100, durationS: 1 });
  const wav = new WaveFile();
  wav.fromScratch(1, 44_100, '32f', tone);
  await openApp(page, '/sound');

  await runSimulatorCommand(page, 'Replay a WAV file', {
    name: 'tone.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from(wav.toBuffer()),
  });

  await expect(page.getByLabel('Dominant: 440 Hz')).toBeVisible();
  await expect(page.getByLabel('LZeq: −9.0 dBFS')).toBeVisible();
});
