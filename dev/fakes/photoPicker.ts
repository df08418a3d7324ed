import type { Files } from '@/services/files';
import type { PhotoPicker } from '@/services/photoPicker';

import { getCurrentSceneJpeg, readerControls } from '../simulator/readerControls';
import { writeTemporaryImage } from './images';

const DAMAGED_FILE_LENGTH = 100;

/** Picks a photo of the simulator's scene. */
export const createFakePhotoPicker = (files: Files): PhotoPicker => ({
  pickPhoto: async () => {
    const { photoPicker } = readerControls.getState();
    if (photoPicker === 'cancels') return null;
    const length = photoPicker === 'picksDamagedFile' ? DAMAGED_FILE_LENGTH : undefined;
    return writeTemporaryImage(files, getCurrentSceneJpeg().slice(0, length));
  },

  getPendingPhoto: async () => {
    if (readerControls.getState().photoPicker !== 'hasPendingPhoto') return null;
    readerControls.setState({ photoPicker: 'picks' });
    return writeTemporaryImage(files, getCurrentSceneJpeg());
  },
});
