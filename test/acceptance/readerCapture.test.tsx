import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
  captureScene,
  confirmDisplayReading,
  confirmTypedReading,
  layOutPanels,
  openReader,
} from '../support/reader';
import { advanceTime, changeControls, createTestServices, press } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };
const DISPLAY_READING = { name: /^Reading 4.512\.6 kWh/ };

const queryPreview = () => screen.queryByTestId('camera-preview', HIDDEN);

describe('camera permission', () => {
  it.each(['denied', 'blocked'])(
    'acceptance check 11: explains a %s camera permission and offers the settings',
    async (cameraPermission) => {
      const app = await openReader({ cameraPermission });
      expect(screen.getByText('Camera access is off')).toBeVisible();
      await press('Open settings');
      expect(app.services.system.record.settingsOpenCount).toBe(1);
    },
  );

  it('starts the camera once the user allows it', async () => {
    await openReader({ cameraPermission: 'undetermined' });
    await press('Continue');
    await layOutPanels();
    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });

  it('notices a permission that was revoked in the background', async () => {
    await openReader();
    await changeControls({ foreground: false, cameraPermission: 'blocked' });
    await changeControls({ foreground: true });
    expect(screen.getByText('Camera access is off')).toBeVisible();
  });

  it('reads a gallery photo without the permission', async () => {
    await openReader({ cameraPermission: 'blocked' });
    await press('Choose from gallery');
    expect(screen.getByRole('button', DISPLAY_READING)).toBeVisible();
  });

  it('saves a typed reading without the permission', async () => {
    const app = await openReader({ cameraPermission: 'blocked' });
    await press('Type a reading');
    await confirmTypedReading('12,5', 'bar');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { values: { Reading: 12.5 }, units: { Reading: 'bar' }, photoPath: null },
    ]);
  });
});

describe('camera', () => {
  it('switches the torch on', async () => {
    await openReader();
    await press('Torch off');
    expect(screen.getByTestId('torch-light', HIDDEN)).toBeOnTheScreen();
  });

  it('keeps the torch on for a retake', async () => {
    await openReader({ scene: 'blank' });
    await press('Torch off');
    await press('Capture');
    await press('Retake');
    expect(screen.getByRole('button', { name: 'Torch on' })).toBeVisible();
  });

  it('releases the camera in the background', async () => {
    await openReader();
    expect(queryPreview()).not.toBeNull();
    await changeControls({ foreground: false });
    expect(queryPreview()).toBeNull();
  });

  it('starts again after a failure', async () => {
    await openReader({ camera: 'startFails' });
    expect(screen.getByText('The camera did not start')).toBeVisible();
    await changeControls({ camera: 'works' });
    await press('Try again');
    await layOutPanels();
    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });

  it('reports a failed capture', async () => {
    await captureScene({ camera: 'captureFails' });
    expect(screen.getByText(/The photo was not taken/)).toBeVisible();
  });
});

describe('gallery', () => {
  it('stays on the camera when the user cancels', async () => {
    await openReader({ photoPicker: 'cancels' });
    await press('Gallery');
    expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  });

  it('refuses a damaged file and deletes its copy', async () => {
    const app = await openReader({ photoPicker: 'picksDamagedFile' });
    await press('Gallery');
    expect(screen.getByText(/could not be opened as a photo/)).toBeVisible();
    expect(await app.listTemporaryImages()).toEqual([]);
  });

  it('resumes with a photo that was picked while the app was closed', async () => {
    await openReader({ photoPicker: 'hasPendingPhoto' });
    expect(screen.getByRole('button', DISPLAY_READING)).toBeVisible();
  });
});

describe('photo files', () => {
  it('stores a photo and a thumbnail under relative paths, and keeps no temporary image', async () => {
    const app = await captureScene();
    await confirmDisplayReading();
    await press('Save');
    const [{ photoPath, thumbnailPath }] = await app.listMeasurements();
    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(await app.listStoredPhotos()).toEqual([photoPath, thumbnailPath]);
    expect(await app.listTemporaryImages()).toEqual([]);
  });

  it('deletes both files when the save is undone', async () => {
    const app = await captureScene();
    await confirmDisplayReading();
    await press('Save');
    await press('Undo');
    expect(await app.listStoredPhotos()).toEqual([]);
  });

  it('leaves no file after a rotation and a retake', async () => {
    const app = await captureScene({ scene: 'blank' });
    await press('Rotate photo');
    await press('Retake');
    expect([...(await app.listTemporaryImages()), ...(await app.listStoredPhotos())]).toEqual([]);
  });

  it('leaves no file when the screen closes during the review', async () => {
    const app = await captureScene({ scene: 'blank' });
    act(() => router.replace('/'));
    await advanceTime(40);
    expect(await app.listTemporaryImages()).toEqual([]);
  });

  it('leaves no file when the screen closes while the photo is being prepared', async () => {
    const services = await createTestServices();
    const { encodeJpeg } = services.images;
    services.images.encodeJpeg = async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 200));
      return encodeJpeg(...parameters);
    };
    const app = await captureScene({ scene: 'blank' }, services);
    act(() => router.replace('/'));
    await advanceTime(300);
    expect(await app.listTemporaryImages()).toEqual([]);
  });

  it('keeps the reading for another attempt when the disk is full', async () => {
    const app = await captureScene();
    await confirmDisplayReading();
    await changeControls({ diskFull: true });
    await press('Save');
    expect(screen.getByText(/storage is full/)).toBeVisible();
    await changeControls({ diskFull: false });
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ values: { Reading: 4512.6 } }]);
  });
});
