import type { Services } from '@/services/services';

import { createDeviceCamera } from './camera';
import { createDeviceDatabase } from './database';
import { DeviceDatePicker } from './datePicker';
import { deviceHumiditySensor, deviceTemperatureSensor } from './fieldSensors';
import { createDeviceFiles } from './files';
import { createDeviceImages } from './images';
import { createDeviceMicrophone } from './microphone';
import { deviceNetwork } from './network';
import { createDevicePhotoPicker } from './photoPicker';
import { createDevicePrinter } from './printer';
import { deviceScreenDensity } from './screenDensity';
import { createExpoSensors, createMotionPermission } from './sensors';
import { createDeviceSharing } from './sharing';
import { createDeviceSystem } from './system';
import { createDeviceTextRecognizer } from './textRecognizer';

/** The phone's adapters, except ads and billing, which a development client does not load. */
export const createHardwareServices = (): Omit<Services, 'ads' | 'billing'> => {
  const files = createDeviceFiles();
  return {
    system: createDeviceSystem(),
    database: createDeviceDatabase(),
    files,
    sharing: createDeviceSharing(files),
    printer: createDevicePrinter(files),
    DatePicker: DeviceDatePicker,
    sensors: {
      ...createExpoSensors(),
      temperature: deviceTemperatureSensor,
      humidity: deviceHumiditySensor,
    },
    motionPermission: createMotionPermission(),
    screenDensity: deviceScreenDensity,
    microphone: createDeviceMicrophone(),
    camera: createDeviceCamera(),
    photoPicker: createDevicePhotoPicker(),
    images: createDeviceImages(),
    textRecognizer: createDeviceTextRecognizer(),
    network: deviceNetwork,
  };
};
