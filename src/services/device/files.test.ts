import { File, Paths } from 'expo-file-system';

import { readFile, withFileReader, withFileWriter, writeFile } from '@/services/files';

import { createDeviceFiles } from './files';

// jest-expo backs expo-file-system with the library's own in-memory native module.
const files = createDeviceFiles();

it('appends each chunk to a file in a new directory', async () => {
  await withFileWriter(files.cache, 'exports/a.csv', async (writer) => {
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3));
  });

  expect([...(await new File(Paths.cache, 'exports/a.csv').bytes())]).toEqual([1, 2, 3]);
});

it('replaces a longer file', async () => {
  await writeFile(files.cache, 'b.bin', Uint8Array.of(1, 2, 3));

  await writeFile(files.cache, 'b.bin', Uint8Array.of(4));

  expect([...(await readFile(files.cache, 'b.bin'))]).toEqual([4]);
});

it('reads from an offset up to the end of the file', async () => {
  await writeFile(files.cache, 'c.bin', Uint8Array.of(1, 2, 3));

  const bytes = await withFileReader(files.cache, 'c.bin', (reader) => reader.read(1, 10));

  expect([...bytes]).toEqual([2, 3]);
});

it('imports a file and lists it by its relative path', async () => {
  await writeFile(files.cache, 'camera.jpg', Uint8Array.of(1));

  await files.document.importFile(files.cache.getUri('camera.jpg'), 'photos/a.jpg');

  expect(await files.document.listFiles('photos')).toEqual(['photos/a.jpg']);
});

it('lists nothing in a directory that does not exist', async () => {
  expect(await files.document.listFiles('missing')).toEqual([]);
});

it('deletes a file, and ignores a second deletion', async () => {
  await writeFile(files.cache, 'd.bin', Uint8Array.of(1));

  await files.cache.deleteFile('d.bin');
  await files.cache.deleteFile('d.bin');

  expect(await files.cache.hasFile('d.bin')).toBe(false);
});

it('gives the URI and size of a picked file', async () => {
  await writeFile(files.cache, 'picked.zip', Uint8Array.of(1, 2));
  const result = new File(Paths.cache, 'picked.zip');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result, canceled: false });

  expect(await files.pickFile()).toEqual({ uri: result.uri, sizeBytes: 2 });
});

it('gives null when the user cancels the picker', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });

  expect(await files.pickFile()).toBeNull();
});
