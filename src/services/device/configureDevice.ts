import { DeviceType, deviceType } from 'expo-device';
import { Paths } from 'expo-file-system';
import { unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { excludeFromBackup } from './fieldSensors';

/** Applies at each launch what the static app configuration cannot express. */
export const configureDevice = async (): Promise<void> => {
  // The database and the photos are both under the document directory.
  await excludeFromBackup(Paths.document.uri);
  // An Android manifest has one orientation for every screen size.
  if (Platform.OS === 'android' && deviceType === DeviceType.TABLET) await unlockAsync();
};
