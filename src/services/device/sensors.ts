import type { DeviceSensor } from 'expo-sensors';
import { Accelerometer, Barometer, DeviceMotion, LightSensor, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { rotateToScreenAxes } from '@/domain/screenAxes';
import type { ScalarSample, VectorSample } from '@/domain/sensors';
import type { Vector3 } from '@/domain/vector';
import { STANDARD_GRAVITY_MPS2 } from '@/domain/vector';
import type { Permission } from '@/services/permission';
import type { Sensor, SensorRate, Sensors } from '@/services/sensors';

import { createPermission } from './permission';
import { subscribeToScreenRotation } from './screenRotation';

interface TimedEvent {
  timestamp: number;
}

type UpdateIntervals = Record<SensorRate, number>;

const DISPLAY_INTERVAL_MS = 20;

// Android drops an event unless `now - last > interval` in whole milliseconds, so even 0 drops some.
const ANDROID_UNTHROTTLED_INTERVAL_MS = -1;

// iOS limits the interval to what the hardware supports, which is about 10 ms.
const IOS_FASTEST_INTERVAL_MS = 1;

const subscribeToEvents = <Event extends TimedEvent>(
  nativeSensor: DeviceSensor<Event>,
  intervalMs: number,
  listener: (event: Event) => void,
): (() => void) => {
  // All listeners of a sensor share one interval, so each subscription sets it.
  nativeSensor.setUpdateInterval(intervalMs);
  const subscription = nativeSensor.addListener((event) => {
    if (Number.isFinite(event.timestamp)) listener(event);
  });
  return () => subscription.remove();
};

const createScalarSensor = <Event extends TimedEvent>(
  nativeSensor: DeviceSensor<Event>,
  intervalsMs: UpdateIntervals,
  getValue: (event: Event) => number,
): Sensor<ScalarSample> => ({
  isAvailable: () => nativeSensor.isAvailableAsync(),
  subscribe: (rate, listener) =>
    subscribeToEvents(nativeSensor, intervalsMs[rate], (event) => {
      const value = getValue(event);
      if (Number.isFinite(value)) listener({ timestampS: event.timestamp, value });
    }),
});

const createVectorSensor = (
  nativeSensor: DeviceSensor<Vector3 & TimedEvent>,
  intervalsMs: UpdateIntervals,
  scale: number,
): Sensor<VectorSample> => ({
  isAvailable: () => nativeSensor.isAvailableAsync(),
  subscribe: (rate, listener) => {
    let quarterTurns: number | null = null;
    const unsubscribeRotation = subscribeToScreenRotation((currentTurns) => {
      // A recording keeps its first axes: swapping them would put a step of gravity in the signal.
      if (quarterTurns === null || rate === 'display') quarterTurns = currentTurns;
    });
    const unsubscribeEvents = subscribeToEvents(nativeSensor, intervalsMs[rate], (event) => {
      if (quarterTurns === null || !Number.isFinite(event.x + event.y + event.z)) return;
      const { x, y, z } = rotateToScreenAxes(event, quarterTurns);
      listener({
        timestampS: event.timestamp,
        x: x * scale,
        y: y * scale,
        z: z * scale,
        screenQuarterTurns: quarterTurns,
      });
    });
    return () => {
      unsubscribeRotation();
      unsubscribeEvents();
    };
  },
});

export const createExpoSensors = (): Omit<Sensors, 'temperature' | 'humidity'> => {
  const isIos = Platform.OS === 'ios';
  const fastest = isIos ? IOS_FASTEST_INTERVAL_MS : ANDROID_UNTHROTTLED_INTERVAL_MS;
  const continuousIntervals = { fastest, display: DISPLAY_INTERVAL_MS };
  // An on-change sensor never repeats an event, so throttling could drop its latest value.
  const onChangeIntervals = { fastest, display: fastest };
  // Both platforms report g, and all three iOS axes are opposite to Android's.
  const accelerationScale = isIos ? -STANDARD_GRAVITY_MPS2 : STANDARD_GRAVITY_MPS2;

  return {
    accelerometer: createVectorSensor(Accelerometer, continuousIntervals, accelerationScale),
    magnetometer: createVectorSensor(Magnetometer, continuousIntervals, 1),
    light: createScalarSensor(LightSensor, onChangeIntervals, (event) => event.illuminance),
    barometer: createScalarSensor(Barometer, continuousIntervals, (event) => event.pressure),
  };
};

/** The barometer needs this on iOS, where its own permission calls always answer granted. */
export const createMotionPermission = (): Permission =>
  Platform.OS === 'ios'
    ? createPermission(
        () => DeviceMotion.getPermissionsAsync(),
        () => DeviceMotion.requestPermissionsAsync(),
      )
    : { getStatus: async () => 'granted', request: async () => 'granted' };
