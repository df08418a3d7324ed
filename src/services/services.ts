import type { Ads } from './ads';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Database } from './database';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { Images } from './images';
import type { Microphone } from './microphone';
import type { Network } from './network';
import type { Permission } from './permission';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { ScreenDensity } from './screenDensity';
import type { Sensors } from './sensors';
import type { Sharing } from './sharing';
import type { System } from './system';
import type { TextRecognizer } from './textRecognizer';

/** Everything outside the JavaScript runtime. An entry point builds it and passes it to `App`. */
export interface Services {
  system: System;
  database: Database;
  files: Files;
  sharing: Sharing;
  printer: Printer;
  DatePicker: DatePicker;
  sensors: Sensors;
  /** The barometer needs it on iOS. Always granted on Android. */
  motionPermission: Permission;
  screenDensity: ScreenDensity;
  microphone: Microphone;
  camera: Camera;
  photoPicker: PhotoPicker;
  images: Images;
  textRecognizer: TextRecognizer;
  network: Network;
  ads: Ads;
  billing: Billing;
}
