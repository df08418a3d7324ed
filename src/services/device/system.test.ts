import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceSystem } from './system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const system = createDeviceSystem();

it.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
  [null, '.'],
])('maps the locale separator %p to %p', (decimalSeparator, expected) => {
  getLocales.mockReturnValue([{ decimalSeparator }]);
  expect(system.getDecimalSeparator()).toBe(expected);
});

it.each([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('in app state %s reports isActive as %s', (state, expected) => {
  AppState.currentState = state;
  expect(system.appActivity.isActive()).toBe(expected);
});

it('releases only the wake lock that it is asked to', () => {
  system.acquireWakeLock();
  system.acquireWakeLock()();
  const [, [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[secondTag]]);
});

it('rejects when the clipboard refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(system.copyText('1.5')).rejects.toThrow('returned false');
});
