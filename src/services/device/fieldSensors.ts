import { type NativeModule, requireOptionalNativeModule } from 'expo';

import type { ScalarSample } from '@/domain/sensors';
import type { Sensor } from '@/services/sensors';

type AmbientSensorName = 'temperature' | 'humidity';

type FieldSensorsEvents = Record<AmbientSensorName, (sample: ScalarSample) => void>;

interface ScreenDpi {
  xdpi: number;
  ydpi: number;
}

/** modules/field-sensors. Each function exists on one platform only. */
declare class FieldSensorsModule extends NativeModule<FieldSensorsEvents> {
  /** Android */
  isSensorAvailableAsync?(name: AmbientSensorName): Promise<boolean>;
  /** Android */
  getScreenDpi?(): ScreenDpi;
  /** Android */
  getDisplayRotation?(): number;
  /** iOS */
  excludeFromBackupAsync?(directoryUri: string): Promise<void>;
}

const getNativeModule = (): FieldSensorsModule | null =>
  requireOptionalNativeModule<FieldSensorsModule>('FieldSensors');

const createAmbientSensor = (name: AmbientSensorName): Sensor<ScalarSample> => ({
  isAvailable: async () => (await getNativeModule()?.isSensorAvailableAsync?.(name)) ?? false,
  subscribe: (_rate, listener) => {
    const subscription = getNativeModule()?.addListener(name, listener);
    return () => subscription?.remove();
  },
});

export const deviceTemperatureSensor = createAmbientSensor('temperature');

export const deviceHumiditySensor = createAmbientSensor('humidity');

/** Physical pixels per inch as Android reports them; null on iOS. */
export const getScreenDpi = (): ScreenDpi | null => getNativeModule()?.getScreenDpi?.() ?? null;

/** Android's Surface.ROTATION_* of the default display, from 0 to 3; null on iOS. */
export const getDisplayRotation = (): number | null =>
  getNativeModule()?.getDisplayRotation?.() ?? null;

/**
 * Keeps an existing directory and its contents out of iCloud backups.
 * Does nothing on Android, where the manifest turns backup off.
 */
export const excludeFromBackup = async (directoryUri: string): Promise<void> => {
  await getNativeModule()?.excludeFromBackupAsync?.(directoryUri);
};
