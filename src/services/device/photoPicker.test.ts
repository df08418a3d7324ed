import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createDevicePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/a.jpeg';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI, width: 3, height: 4 }] };
const picker = createDevicePhotoPicker();

describe('createDevicePhotoPicker', () => {
  it('resolves to the URI of the picked photo', async () => {
    launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
    await expect(picker.pickPhoto()).resolves.toBe(PICKED_URI);
  });

  it('resolves to null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    await expect(picker.pickPhoto()).resolves.toBeNull();
  });

  it('recovers a photo that was picked while the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(PICKED_RESULT);
    await expect(picker.getPendingPhoto()).resolves.toBe(PICKED_URI);
  });

  it('resolves to null when no photo is pending', async () => {
    getPendingResultAsync.mockResolvedValue(null);
    await expect(picker.getPendingPhoto()).resolves.toBeNull();
  });

  it('rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Cannot read' });
    await expect(picker.getPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});
