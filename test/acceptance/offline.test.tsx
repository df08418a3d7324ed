import { screen } from '@testing-library/react-native';

import { confirmDisplayReading, layOutPanels } from '../support/reader';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const SETTLING_TIME_MS = 1_200;
/** The countdown and a 2 s recording. */
const RECORDING_TIME_MS = 6_000;

const waitForReading = () => advanceTime(SETTLING_TIME_MS);

const recordVibration = async () => {
  await press('Record');
  await advanceTime(RECORDING_TIME_MS);
};

const readDisplay = async () => {
  await press('Capture');
  await layOutPanels();
  await confirmDisplayReading();
};

const openToolOffline = async (title) => {
  const app = await renderApp({ controls: { online: false }, settings: { vibrationWindowS: 2 } });
  await press(title);
  await layOutPanels();
  return app;
};

describe('acceptance check 3: in airplane mode', () => {
  it.each([
    ['Light', 'light', waitForReading],
    ['Exposure', 'light', waitForReading],
    ['Level', 'level', waitForReading],
    ['Vibration', 'vibration', recordVibration],
    ['Sound', 'sound', waitForReading],
    ['Environment', 'environment', waitForReading],
    ['Reader', 'ocr', readDisplay],
    ['Ruler', 'ruler', waitForReading],
  ])('%s measures and saves', async (title, expectedTool, takeReading) => {
    const app = await openToolOffline(title);
    await takeReading();
    await press('Save');
    expect((await app.listMeasurements()).map(({ tool }) => tool)).toEqual([expectedTool]);
  });

  it('Converter converts', async () => {
    await openToolOffline('Converter');
    await press('Temperature', 'radio');
    typeText('Value', '100');
    expect(screen.getByRole('button', { name: /212 °F/ })).toBeVisible();
  });

  it('Home has no ad slot', async () => {
    await renderApp({ controls: { online: false } });
    await advanceTime(SETTLING_TIME_MS);
    expect(screen.getByRole('button', { name: 'Converter' })).toBeVisible();
    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});
