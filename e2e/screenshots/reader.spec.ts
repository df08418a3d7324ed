import { getButton, runSimulatorCommand, tap } from '../support/app';
import { defineScene } from '../support/scenes';

const route = '/reader';

defineScene('reader: display', { route }, async (page, capture) => {
  await getButton(page, 'Capture').waitFor();
  await capture('reader-camera');
  await tap(page, 'Capture');
  await getButton(page, 'Check reading').waitFor();
  await capture('reader-display');
  await tap(page, 'Check reading');
  await capture('reader-display-sheet');
  await tap(page, 'Confirm');
  await capture('reader-display-confirmed');
  await tap(page, 'Enlarge photo');
  await capture('reader-photo');
  await tap(page, 'Close');
  await tap(page, 'Save');
  await getButton(page, 'Open the last saved photo').waitFor();
  await capture('reader-saved');
});

defineScene(
  'reader: nameplate',
  { route, controls: { scene: 'nameplate', locale: 'de' } },
  async (page, capture) => {
    await page.getByRole('radio', { name: 'Nameplate' }).click();
    await tap(page, 'Torch off');
    await capture('reader-nameplate-camera');
    await tap(page, 'Capture');
    await page.getByRole('checkbox', { name: 'Include Efficiency class IE3' }).click();
    await capture('reader-nameplate');
    await page.getByRole('checkbox', { name: 'Include Power 7,5 kW' }).click();
    await page.getByRole('checkbox', { name: 'Include Current' }).click();
    await capture('reader-nameplate-list');
    await tap(page, /^Altitude/);
    await capture('reader-nameplate-ambiguous');
    await tap(page, 'Close');
    await tap(page, /^Serial number/);
    await capture('reader-nameplate-text');
  },
);

defineScene(
  'reader: meter point',
  { route: '/', controls: { displayReading: '451.2' } },
  async (page, capture) => {
    await runSimulatorCommand(page, 'Load sample data');
    await tap(page, /^Open Plant 2/);
    await tap(page, /^Main meter/);
    await tap(page, 'Measure now');
    await tap(page, 'Capture');
    await tap(page, 'Check reading');
    await capture('reader-point-sheet');
    await tap(page, 'Confirm');
    await capture('reader-point');
    await tap(page, 'Save');
    await capture('reader-point-lower');
  },
);

defineScene('reader: nothing', { route, controls: { scene: 'blank' } }, async (page, capture) => {
  await tap(page, 'Capture');
  await page.getByText('Nothing recognised').waitFor();
  await capture('reader-state-nothing');
  await tap(page, 'Type a reading');
  await capture('reader-state-typing');
});

for (const [name, recognition, text] of [
  ['failed', 'fails', 'Reading the text failed'],
  ['running', 'hangs', 'Reading the text…'],
]) {
  const controls = { scene: 'led', displayReading: '230.4', recognition };
  defineScene(`reader: recognition ${name}`, { route, controls }, async (page, capture) => {
    await tap(page, 'Capture');
    await page.getByText(text).waitFor();
    await capture(`reader-state-${name}`);
  });
}

for (const [name, controls, title] of [
  ['permission', { cameraPermission: 'undetermined' }, 'Camera access needed'],
  ['denied', { cameraPermission: 'denied' }, 'Camera access is off'],
  ['camera-failed', { camera: 'startFails' }, 'The camera did not start'],
]) {
  defineScene(`reader: ${name}`, { route, controls }, async (page, capture) => {
    await page.getByText(title).waitFor();
    await capture(`reader-state-${name}`);
  });
}
