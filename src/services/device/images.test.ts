import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';

import { createDeviceImages } from './images';

const mockBytesByUri = new Map();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return {
      exists: mockBytesByUri.has(uri),
      bytes: async () => mockBytesByUri.get(uri),
      delete: () => {
        if (!mockBytesByUri.delete(uri)) throw new Error('Unable to delete: file does not exist');
      },
    };
  },
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/Camera/a.jpg';
const RESULT_URI = 'file:///cache/ImageManipulator/b.jpg';
const OPTIONS = { maxSize: { width: 2048, height: 2048 }, quality: 0.8 };
const images = createDeviceImages();

/** Mocks a native context, whose transformations accumulate across renders. */
const mockSourceImage = (sourceSize, saveError) => {
  let size = sourceSize;
  const renderedImages = [];
  const context = {
    crop: jest.fn(({ width, height }) => (size = { width, height })),
    rotate: jest.fn(() => (size = { width: size.height, height: size.width })),
    resize: jest.fn((newSize) => (size = newSize)),
    release: jest.fn(),
    renderAsync: async () => {
      const result = { uri: RESULT_URI, ...size, base64: null };
      const saveAsync = () => (saveError ? Promise.reject(saveError) : Promise.resolve(result));
      renderedImages.push({ ...size, saveAsync, release: jest.fn() });
      return renderedImages.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, renderedImages };
};

describe('encodeJpeg', () => {
  it('scales a large photo down to the maximum size', async () => {
    mockSourceImage({ width: 3024, height: 4032 });
    await expect(images.encodeJpeg(SOURCE_URI, OPTIONS)).resolves.toEqual({
      uri: RESULT_URI,
      width: 1536,
      height: 2048,
    });
  });

  it('does not enlarge a small photo', async () => {
    mockSourceImage({ width: 640, height: 480 });
    await expect(images.encodeJpeg(SOURCE_URI, OPTIONS)).resolves.toMatchObject({ width: 640 });
  });

  it('reduces the size by at most a factor of two in each step', async () => {
    const { context } = mockSourceImage({ width: 2000, height: 1000 });
    await images.encodeJpeg(SOURCE_URI, { ...OPTIONS, maxSize: { width: 300, height: 300 } });
    expect(context.resize.mock.calls.map(([size]) => size.width)).toEqual([1000, 500, 300]);
  });

  it('crops to the region', async () => {
    const { context } = mockSourceImage({ width: 2000, height: 1000 });
    const crop = { x: 10, y: 20, width: 300, height: 100 };
    await images.encodeJpeg(SOURCE_URI, { ...OPTIONS, crop });
    expect(context.crop).toHaveBeenCalledWith({
      originX: 10,
      originY: 20,
      width: 300,
      height: 100,
    });
  });

  it('rotates a quarter turn clockwise', async () => {
    const { context } = mockSourceImage({ width: 2000, height: 1000 });
    await images.encodeJpeg(SOURCE_URI, { ...OPTIONS, rotateClockwise: true });
    expect(context.rotate).toHaveBeenCalledWith(90);
  });

  it('releases the native bitmaps when saving fails', async () => {
    const { context, renderedImages } = mockSourceImage(
      { width: 9, height: 9 },
      new Error('ENOSPC'),
    );
    await expect(images.encodeJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow('ENOSPC');
    const releaseCounts = [context, ...renderedImages].map(
      ({ release }) => release.mock.calls.length,
    );
    expect(releaseCounts).toEqual([1, 1, 1]);
  });
});

describe('readPixels', () => {
  it('decodes a JPEG file to RGBA pixels', async () => {
    const white = { width: 2, height: 1, data: new Uint8Array(8).fill(255) };
    mockBytesByUri.set(RESULT_URI, new Uint8Array(encode(white, 100).data));
    await expect(images.readPixels(RESULT_URI)).resolves.toMatchObject(white);
  });
});

describe('deleteTemporaryImage', () => {
  it('deletes the file', async () => {
    mockBytesByUri.set(SOURCE_URI, new Uint8Array());
    await images.deleteTemporaryImage(SOURCE_URI);
    expect(mockBytesByUri.has(SOURCE_URI)).toBe(false);
  });

  it('accepts a file that the system has already removed', async () => {
    await expect(images.deleteTemporaryImage('file:///cache/missing.jpg')).resolves.toBeUndefined();
  });
});
