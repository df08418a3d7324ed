import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker';

const getPickedUri = (result: ImagePickerResult): string | null =>
  result.canceled ? null : result.assets[0].uri;

export const createDevicePhotoPicker = (): PhotoPicker => ({
  pickPhoto: async () => getPickedUri(await launchImageLibraryAsync({ mediaTypes: 'images' })),

  getPendingPhoto: async () => {
    const result = await getPendingResultAsync();
    if (result === null) return null;
    if ('code' in result) throw new Error(`Photo picker failed: ${result.code} ${result.message}`);
    return getPickedUri(result);
  },
});
