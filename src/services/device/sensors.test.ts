import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Accelerometer, Barometer, DeviceMotion, LightSensor, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { getDisplayRotation } from './fieldSensors';
import { createExpoSensors, createMotionPermission } from './sensors';

jest.mock('expo-sensors', () => {
  const createNativeSensor = () => {
    const listeners = new Set();
    return {
      isAvailableAsync: jest.fn(),
      setUpdateInterval: jest.fn(),
      addListener: (listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      getListenerCount: () => listeners.size,
      emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    };
  };
  return {
    Accelerometer: createNativeSensor(),
    Magnetometer: createNativeSensor(),
    LightSensor: createNativeSensor(),
    Barometer: createNativeSensor(),
    DeviceMotion: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
  };
});

jest.mock('expo-screen-orientation', () => ({
  Orientation: {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  },
  getOrientationAsync: jest.fn(),
}));

jest.mock('./fieldSensors', () => ({ getDisplayRotation: jest.fn() }));

const isIos = Platform.OS === 'ios';
const ORIENTATIONS = [
  Orientation.PORTRAIT_UP,
  Orientation.LANDSCAPE_RIGHT,
  Orientation.PORTRAIT_DOWN,
  Orientation.LANDSCAPE_LEFT,
];

let unsubscribe;

const setQuarterTurns = (quarterTurns) => {
  getDisplayRotation.mockReturnValue(isIos ? null : quarterTurns);
  getOrientationAsync.mockResolvedValue(isIos ? ORIENTATIONS[quarterTurns] : Orientation.UNKNOWN);
};

const collectSamples = async (sensorId, rate = 'fastest') => {
  const samples = [];
  unsubscribe = createExpoSensors()[sensorId].subscribe(rate, (sample) => samples.push(sample));
  await jest.advanceTimersByTimeAsync(0);
  return samples;
};

beforeEach(() => {
  jest.useFakeTimers();
  setQuarterTurns(0);
});

afterEach(() => unsubscribe?.());

describe('accelerometer', () => {
  it('gives the same samples for the same motion on iOS and Android', async () => {
    const samples = await collectSamples('accelerometer');
    const event = isIos ? { x: -0.5, y: 0.25, z: -1 } : { x: 0.5, y: -0.25, z: 1 };
    Accelerometer.emitEvent({ ...event, timestamp: 12.5 });
    expect(samples).toEqual([
      { timestampS: 12.5, x: 4.903325, y: -2.4516625, z: 9.80665, screenQuarterTurns: 0 },
    ]);
  });

  it.each([
    ['fastest', isIos ? 1 : -1],
    ['display', 20],
  ])('requests the %s rate with an interval of %p ms', async (rate, intervalMs) => {
    await collectSamples('accelerometer', rate);
    expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(intervalMs);
  });

  it.each([{ x: NaN }, { z: Infinity }, { timestamp: NaN }])('drops %p', async (fields) => {
    const samples = await collectSamples('accelerometer');
    Accelerometer.emitEvent({ x: 0, y: 0, z: 1, timestamp: 1, ...fields });
    expect(samples).toEqual([]);
  });

  it('leaves no listener or timer after unsubscribing', async () => {
    await collectSamples('accelerometer');
    unsubscribe();
    expect([Accelerometer.getListenerCount(), jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('screen rotation', () => {
  const FIELD_EVENT = { x: 10, y: 20, z: -40, timestamp: 1 };

  // After one counter-clockwise turn, the hardware's x axis points to the top of the screen.
  it.each([
    [0, { x: 10, y: 20 }],
    [1, { x: -20, y: 10 }],
    [2, { x: -10, y: -20 }],
    [3, { x: 20, y: -10 }],
  ])('maps the axes after %p quarter turns', async (quarterTurns, expected) => {
    setQuarterTurns(quarterTurns);
    const samples = await collectSamples('magnetometer', 'display');
    Magnetometer.emitEvent(FIELD_EVENT);
    expect(samples).toEqual([
      { timestampS: 1, z: -40, screenQuarterTurns: quarterTurns, ...expected },
    ]);
  });

  it.each([
    ['follows a rotation', 'display', -10],
    ['keeps its first axes', 'fastest', 10],
  ])('%s during a %s subscription', async (_, rate, expectedX) => {
    const samples = await collectSamples('magnetometer', rate);
    setQuarterTurns(2);
    await jest.advanceTimersByTimeAsync(500);
    Magnetometer.emitEvent(FIELD_EVENT);
    expect(samples[0].x).toBe(expectedX);
  });
});

describe('light and barometer', () => {
  it('reports illuminance in lx', async () => {
    const samples = await collectSamples('light');
    LightSensor.emitEvent({ illuminance: 450, timestamp: 3 });
    expect(samples).toEqual([{ timestampS: 3, value: 450 }]);
  });

  it('never throttles the light sensor', async () => {
    await collectSamples('light', 'display');
    expect(LightSensor.setUpdateInterval).toHaveBeenLastCalledWith(isIos ? 1 : -1);
  });

  it('reports pressure in hPa', async () => {
    const samples = await collectSamples('barometer');
    Barometer.emitEvent({ pressure: 1013.25, timestamp: 3 });
    expect(samples).toEqual([{ timestampS: 3, value: 1013.25 }]);
  });

  it('drops a pressure that is not finite', async () => {
    const samples = await collectSamples('barometer');
    Barometer.emitEvent({ pressure: NaN, timestamp: 3 });
    expect(samples).toEqual([]);
  });

  it('reports a missing sensor as unavailable', async () => {
    LightSensor.isAvailableAsync.mockResolvedValue(false);
    expect(await createExpoSensors().light.isAvailable()).toBe(false);
  });
});

describe('motion permission', () => {
  it('follows DeviceMotion on iOS and is granted on Android', async () => {
    const response = { granted: false, status: 'denied', canAskAgain: false };
    DeviceMotion.requestPermissionsAsync.mockResolvedValue(response);
    expect(await createMotionPermission().request()).toBe(isIos ? 'blocked' : 'granted');
  });
});
