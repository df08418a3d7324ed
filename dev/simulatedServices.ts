import type { Database } from '@/services/database';
import type { Files } from '@/services/files';
import type { Services } from '@/services/services';

import { createFakeAccelerometer } from './fakes/accelerometer';
import { fakeAds } from './fakes/ads';
import {
  fakeBarometer,
  fakeHumiditySensor,
  fakeLightSensor,
  fakeTemperatureSensor,
} from './fakes/ambientSensors';
import { createFakeBilling } from './fakes/billing';
import { createFakeCamera } from './fakes/camera';
import { FakeDatePicker } from './fakes/datePicker';
import { createFakeFiles } from './fakes/files';
import { createFakeImages } from './fakes/images';
import { fakeMagnetometer } from './fakes/magnetometer';
import { createFakeMicrophone } from './fakes/microphone';
import { fakeNetwork } from './fakes/network';
import { createFakePermission } from './fakes/permission';
import { createFakePhotoPicker } from './fakes/photoPicker';
import { createFakePrinter } from './fakes/printer';
import { fakeScreenDensity } from './fakes/screenDensity';
import { createFakeSharing, type FakeSharing, type SharedFile } from './fakes/sharing';
import { createFakeSystem, type FakeSystem } from './fakes/system';
import { fakeTextRecognizer } from './fakes/textRecognizer';

export interface SimulatedServices extends Services {
  system: FakeSystem;
  sharing: FakeSharing;
}

/** Simulated hardware around a real SQLite database, for the browser and for tests. */
export const createSimulatedServices = (
  database: Database,
  files: Files = createFakeFiles(),
  onShare?: (file: SharedFile) => void,
): SimulatedServices => ({
  system: createFakeSystem(),
  database,
  files,
  sharing: createFakeSharing(files, onShare),
  printer: createFakePrinter(files),
  DatePicker: FakeDatePicker,
  sensors: {
    accelerometer: createFakeAccelerometer(),
    magnetometer: fakeMagnetometer,
    light: fakeLightSensor,
    barometer: fakeBarometer,
    temperature: fakeTemperatureSensor,
    humidity: fakeHumiditySensor,
  },
  motionPermission: createFakePermission('motionPermission'),
  screenDensity: fakeScreenDensity,
  microphone: createFakeMicrophone(),
  camera: createFakeCamera(files),
  photoPicker: createFakePhotoPicker(files),
  images: createFakeImages(files),
  textRecognizer: fakeTextRecognizer,
  network: fakeNetwork,
  ads: fakeAds,
  billing: createFakeBilling(),
});
