import { Buffer } from 'buffer';

import type { RecognizedLine } from '@/domain/reader/recognizedText';
import type { Region, Size } from '@/domain/reader/region';

import { CLEAN_LCD, CLEAN_LED, type DisplayAppearance } from '../displays/appearance';
import { renderDisplay } from '../displays/renderDisplay';
import { decodePixels, encodePixels, pasteCentered } from './pixels';
import renderedScenes from './scenes.json';

export const SCENE_NAMES = ['lcd', 'led', 'nameplate', 'blank'] as const;

type SceneName = (typeof SCENE_NAMES)[number];

/** The size of a section of scenes.html. */
export const SCENE_SIZE: Size = { width: 720, height: 960 };

/** The .window element of scenes.html. */
const DISPLAY_WINDOW: Region = { x: 80, y: 380, width: 560, height: 200 };

/** Margins that make even one digit's image larger than the window. */
const WINDOW_MARGINS = { left: 2.7, top: 0.55, right: 2.7, bottom: 0.55 };

const IN_WINDOW = {
  digitHeightPx: 100,
  frameMargins: WINDOW_MARGINS,
  glassMargins: WINDOW_MARGINS,
};

const APPEARANCES: Partial<Record<SceneName, DisplayAppearance>> = {
  lcd: {
    ...CLEAN_LCD,
    ...IN_WINDOW,
    slantDeg: 6,
    unlitSegmentOpacity: 0.05,
    segmentShadowOpacity: 0.12,
    lightGradient: 0.12,
  },
  led: { ...CLEAN_LED, ...IN_WINDOW, unlitSegmentOpacity: 0.08, glowOpacity: 0.5 },
};

/** The printed text. Like ML Kit, it leaves out the seven-segment digits. */
export const getSceneLines = (scene: SceneName): RecognizedLine[] => renderedScenes[scene].lines;

const renderScene = (scene: SceneName, reading: string): Uint8Array => {
  const jpeg = new Uint8Array(Buffer.from(renderedScenes[scene].jpegBase64, 'base64'));
  const appearance = APPEARANCES[scene];
  if (!appearance) return jpeg;
  const image = decodePixels(jpeg);
  pasteCentered(renderDisplay(reading, appearance), image, DISPLAY_WINDOW);
  return encodePixels(image, 0.9);
};

const jpegCache = new Map<string, Uint8Array>();

/** A JPEG of `scene`, whose display (if it has one) shows `reading`. */
export const getSceneJpeg = (scene: SceneName, reading: string): Uint8Array => {
  const key = `${scene}:${reading}`;
  const jpeg = jpegCache.get(key) ?? renderScene(scene, reading);
  jpegCache.set(key, jpeg);
  return jpeg;
};
