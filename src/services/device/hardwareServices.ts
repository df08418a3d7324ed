import type { Services } from '@/services/services';

import { createDeviceCamera } from './camera';
import { createDeviceImages } from './images';
import { createDevicePhotoPicker } from './photoPicker';
import { createDeviceTextRecognizer } from './textRecognizer';
import { createDeviceDatabase } from './database';
import { DeviceDatePicker } from './datePicker';
import { deviceHumiditySensor, deviceTemperatureSensor } from './fieldSensors';
import { createDeviceFiles } from './files';
import { createDeviceMicrophone } from './microphone';
import { deviceNetwork } from './network';
import { createDevicePrinter } from './printer';
import { deviceScreenDensity } from './screenDensity';
import { createExpoSensors, createMotionPermission } from './sensors';
import { createDeviceSharing } from './sharing';
import { createDeviceSystem } from './system';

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
