import type { TextRecognizer } from '@/services/textRecognizer';

import { getSceneLines, SCENE_SIZE } from '../scenes/scenes';
import { readerControls } from '../simulator/readerControls';

/** Returns the text printed in the simulator's scene, and none for a photo turned sideways. */
export const fakeTextRecognizer: TextRecognizer = {
  recognizeText: async (image) => {
    const { scene, recognition } = readerControls.getState();
    if (recognition === 'fails') throw new Error('Simulated text recognition failure');
    if (recognition === 'hangs') return new Promise(() => undefined);
    const isSideways = image.width !== SCENE_SIZE.width;
    return recognition === 'nothing' || isSideways ? [] : getSceneLines(scene);
  },
};
