import { unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { configureDevice } from './configureDevice';
import { excludeFromBackup } from './fieldSensors';

let mockDeviceType;

jest.mock('expo-device', () => ({
  DeviceType: { UNKNOWN: 0, PHONE: 1, TABLET: 2 },
  get deviceType() {
    return mockDeviceType;
  },
}));
jest.mock('expo-file-system', () => ({ Paths: { document: { uri: 'file:///Documents/' } } }));
jest.mock('expo-screen-orientation', () => ({ unlockAsync: jest.fn() }));
jest.mock('./fieldSensors', () => ({ excludeFromBackup: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockDeviceType = 1;
});

it('excludes the document directory from backup', async () => {
  await configureDevice();
  expect(excludeFromBackup).toHaveBeenCalledWith('file:///Documents/');
});

it('leaves a phone locked to portrait', async () => {
  await configureDevice();
  expect(unlockAsync).not.toHaveBeenCalled();
});

it('unlocks rotation on an Android tablet only', async () => {
  mockDeviceType = 2;
  await configureDevice();
  expect(unlockAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
