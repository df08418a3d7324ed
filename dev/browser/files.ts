import type { FilePersistence } from '../fakes/files';
import type { SharedFile } from '../fakes/sharing';

const CACHE_NAME = 'plumbline-documents';

/** Keeps files in the browser's Cache Storage, which exists on localhost and over HTTPS. */
export const browserFilePersistence: FilePersistence = {
  loadFiles: async () => {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    const responses = await cache.matchAll();
    return Promise.all(
      requests.map(async (request, index): Promise<[string, Uint8Array]> => [
        new URL(request.url).pathname.slice(1),
        new Uint8Array(await responses[index].arrayBuffer()),
      ]),
    );
  },
  saveFile: async (path, bytes) => {
    await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(new Uint8Array(bytes)));
  },
  deleteFile: async (path) => {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },
};

export const chooseBrowserFile = async (): Promise<Uint8Array | null> => {
  const file = await new Promise<File | undefined>((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
};

export const downloadFile = ({ name, bytes }: SharedFile): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  link.download = name;
  link.click();
};
