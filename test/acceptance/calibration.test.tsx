import { screen } from 'expo-router/testing-library';

import { listCalibrations } from '@/database/calibrations';

import { press, renderApp, typeText } from '../support/renderApp';

const openCalibration = (controls = {}) => renderApp({ route: '/calibration', controls });

const enterValue = async (label, text) => {
  await press(new RegExp(`^${label}`));
  typeText('Value', text);
};

const saveLuxFactor = async (text) => {
  await enterValue('Lux factor', text);
  typeText('Reference used', 'Lux meter 540');
  await press('Save calibration');
};

it('lists a value with its date and reference after a restart', async () => {
  const app = await openCalibration();
  jest.setSystemTime(new Date(2027, 2, 5, 12));
  await saveLuxFactor('1.25');
  await app.restart('/calibration');
  expect(screen.getByText('×1.250')).toBeOnTheScreen();
  expect(screen.getByText('Set 5 Mar 2027 · Lux meter 540')).toBeOnTheScreen();
});

it.each([
  ['Ruler scale', '1.21', 'Enter a scale between 0.8 and 1.2.'],
  ['Lux factor', '0.1', 'Enter a factor between 0.2 and 5.'],
  ['SPL offset', '141', 'Enter an offset between 0 and 140 dB.'],
  ['Pitch zero', '16', 'Enter an angle between −15 and 15°.'],
])('refuses %s %s with the allowed range', async (label, text, expectedMessage) => {
  await openCalibration();
  await enterValue(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save calibration' })).toBeDisabled();
});

it('accepts and shows a decimal comma in a German locale', async () => {
  await openCalibration({ locale: 'de' });
  await saveLuxFactor('1,25');
  expect(screen.getByText('×1,250')).toBeOnTheScreen();
});

it('refuses a reference of more than 200 characters', async () => {
  await openCalibration();
  await enterValue('Lux factor', '1');
  typeText('Reference used', 'x'.repeat(201));
  expect(screen.getByText('Use at most 200 characters. This has 201.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save calibration' })).toBeDisabled();
});

it('resets a value', async () => {
  const { services } = await openCalibration();
  await saveLuxFactor('1.25');
  await press(/^Lux factor/);
  await press('Reset');
  expect(await listCalibrations(services.database)).toEqual([]);
});

it('undoes a reset', async () => {
  await openCalibration();
  await saveLuxFactor('1.25');
  await press(/^Lux factor/);
  await press('Reset');
  await press('Undo');
  expect(screen.getByText('×1.250')).toBeOnTheScreen();
});

it('keeps the typed value and shows the failure when the database rejects the write', async () => {
  const { services } = await openCalibration();
  jest.spyOn(services.database, 'transaction').mockRejectedValueOnce(new Error('disk I/O error'));
  await saveLuxFactor('1.25');
  expect(screen.getByText(/The calibration was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('1.25');
});

it('opens the guided calibration of a tool', async () => {
  await openCalibration();
  await press('Calibrate by reversal');
  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});
