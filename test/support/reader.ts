import { fireEvent, screen } from 'expo-router/testing-library';

import { Panel } from '@/components/display/Panel';
import { PHOTO_DIRECTORY } from '@/services/files';

import { TEMPORARY_IMAGE_DIRECTORY } from '../../dev/fakes/images';
import { advanceTime, press, renderApp, typeText } from './renderApp';

const PANEL_LAYOUT = { x: 0, y: 0, width: 360, height: 480 };

/** Jest has no layout pass, and a panel draws its content only once it has a size. */
export const layOutPanels = async () => {
  for (const panel of screen.UNSAFE_queryAllByType(Panel)) {
    const [measuredView] = panel.findAll((node) => Boolean(node.props.onLayout));
    fireEvent(measuredView, 'layout', { nativeEvent: { layout: PANEL_LAYOUT } });
  }
  await advanceTime(20);
};

export const openReader = async (controls = {}, services = undefined) => {
  const app = await renderApp({ route: '/reader', controls, services });
  await layOutPanels();
  const { document, cache } = app.services.files;
  return {
    ...app,
    listStoredPhotos: () => document.listFiles(PHOTO_DIRECTORY),
    listTemporaryImages: () => cache.listFiles(TEMPORARY_IMAGE_DIRECTORY),
  };
};

/** Opens the Reader and photographs the simulator's scene. */
export const captureScene = async (controls = {}, services = undefined) => {
  const app = await openReader(controls, services);
  if (controls.scene === 'nameplate') await press('Nameplate', 'radio');
  await press('Capture');
  await layOutPanels();
  return app;
};

export const confirmDisplayReading = async () => {
  await press('Check reading');
  await press('Confirm');
};

/** Fills in the open sheet of a typed reading, and confirms it. */
export const confirmTypedReading = async (valueText: string, unit?: string) => {
  typeText('Value', valueText);
  if (unit !== undefined) typeText('Unit', unit);
  await press('Confirm');
};
