import { requireOptionalNativeModule } from 'expo';
import * as Device from 'expo-device';
import { Dimensions, Platform } from 'react-native';

import { deviceHumiditySensor, deviceTemperatureSensor, excludeFromBackup } from './fieldSensors';
import { deviceScreenDensity } from './screenDensity';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-device', () => ({ __esModule: true, modelId: null }));

/** Has the functions that modules/field-sensors defines on the platform under test. */
const createNativeModule = () => {
  const listeners = { temperature: new Set(), humidity: new Set() };
  return {
    addListener: (eventName, listener) => {
      listeners[eventName].add(listener);
      return { remove: () => listeners[eventName].delete(listener) };
    },
    emit: (eventName, event) => listeners[eventName].forEach((listener) => listener(event)),
    ...Platform.select({
      android: {
        isSensorAvailableAsync: async (sensorName) => sensorName === 'temperature',
        getScreenDpi: () => ({ xdpi: 515.154, ydpi: 511.277 }),
      },
      ios: { excludeFromBackupAsync: jest.fn() },
    }),
  };
};

const getDpPerInch = (screen) => {
  Dimensions.set({ window: screen, screen });
  return deviceScreenDensity.getMetrics().dpPerInch;
};

let nativeModule;

beforeEach(() => {
  nativeModule = createNativeModule();
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'FieldSensors' ? nativeModule : null,
  );
});

it('reports a sensor as unavailable in a build without the module', async () => {
  nativeModule = null;
  await expect(deviceTemperatureSensor.isAvailable()).resolves.toBe(false);
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('probes each ambient sensor by name', async () => {
      const probes = [deviceTemperatureSensor.isAvailable(), deviceHumiditySensor.isAvailable()];
      await expect(Promise.all(probes)).resolves.toEqual([true, false]);
    });

    it('delivers only the samples of the subscribed sensor', () => {
      const listener = jest.fn();
      deviceHumiditySensor.subscribe('display', listener);
      nativeModule.emit('temperature', { timestampS: 1, value: 21.5 });
      nativeModule.emit('humidity', { timestampS: 2, value: 45 });
      expect(listener.mock.calls).toEqual([[{ timestampS: 2, value: 45 }]]);
    });

    it('delivers nothing after unsubscribing', () => {
      const listener = jest.fn();
      deviceTemperatureSensor.subscribe('display', listener)();
      nativeModule.emit('temperature', { timestampS: 1, value: 21.5 });
      expect(listener).not.toHaveBeenCalled();
    });

    it('resolves excludeFromBackup without a native function', async () => {
      await expect(excludeFromBackup('file:///data/files/')).resolves.toBeUndefined();
    });

    it.each([
      [3.5, 575.1],
      [3, 671.0],
    ])('at logical density %d gives %d dp for 100 mm', (scale, expectedDp) => {
      const dpPerInch = getDpPerInch({ width: 1440 / scale, height: 3120 / scale, scale });
      expect((100 / 25.4) * dpPerInch).toBeCloseTo(expectedDp, 1);
    });
  });
} else {
  describe('on iOS', () => {
    it('has no ambient sensor', async () => {
      await expect(deviceTemperatureSensor.isAvailable()).resolves.toBe(false);
    });

    it('excludes a directory from backup', async () => {
      await excludeFromBackup('file:///Documents/');
      expect(nativeModule.excludeFromBackupAsync).toHaveBeenCalledWith('file:///Documents/');
    });

    it.each([
      ['an iPhone 15', 'iPhone15,4', 393, 852, 153.33],
      ['an iPhone 15 with Display Zoom', 'iPhone15,4', 320, 693, 124.85],
      ['an iPhone 13 mini, which downsamples', 'iPhone14,4', 375, 812, 165.28],
      ['an iPad in landscape', 'iPad13,18', 1180, 820, 132],
    ])('gives the points per inch of %s', (_title, modelId, width, height, expected) => {
      Device.modelId = modelId;
      expect(getDpPerInch({ width, height, scale: 3 })).toBeCloseTo(expected, 2);
    });

    it('has no density for an unknown model', () => {
      Device.modelId = 'iPhone99,1';
      expect(getDpPerInch({ width: 393, height: 852, scale: 3 })).toBeNull();
    });
  });
}
