import { getSceneJpeg, SCENE_NAMES } from '../scenes/scenes';
import { defineControls } from './controls';

export const readerControls = defineControls('Reader', {
  scene: { label: 'Scene', initial: 'lcd', options: SCENE_NAMES },
  displayReading: { label: 'Display reading', initial: '4512.6' },
  camera: { label: 'Camera', initial: 'works', options: ['works', 'startFails', 'captureFails'] },
  photoPicker: {
    label: 'Photo picker',
    initial: 'picks',
    options: ['picks', 'cancels', 'picksDamagedFile', 'hasPendingPhoto'],
  },
  recognition: {
    label: 'Text recognition',
    initial: 'works',
    options: ['works', 'nothing', 'fails', 'hangs'],
  },
});

export const getCurrentSceneJpeg = (): Uint8Array => {
  const { scene, displayReading } = readerControls.getState();
  const reading = /^-?\d*\.?\d*/.exec(displayReading)?.[0] ?? '';
  return getSceneJpeg(scene, /\d/.test(reading) ? reading : '0');
};
