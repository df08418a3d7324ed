import { strFromU8, strToU8 } from 'fflate';

import type { Files, FileStore } from '@/services/files';

import { defineControls } from '../simulator/controls';

const storageControls = defineControls('Storage', {
  diskFull: { label: 'Disk full', initial: false },
});

/** Keeps the document store across a reload. */
export interface FilePersistence {
  loadFiles(): Promise<[path: string, bytes: Uint8Array][]>;
  saveFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

interface FakeFilesOptions {
  persistence?: FilePersistence;
  /** Replaces the system's file picker. null means that the user cancelled. */
  chooseFile?: () => Promise<Uint8Array | null>;
}

export const encodeDataUri = (bytes: Uint8Array, mimeType: string): string =>
  `data:${mimeType};base64,${btoa(strFromU8(bytes, true))}`;

const decodeDataUri = (uri: string): Uint8Array => {
  const header = /^data:[^,]*;base64,/.exec(uri);
  if (!header) throw new RangeError(`sourceUri must be a base64 data URI, received "${uri}"`);
  return strToU8(atob(uri.slice(header[0].length)), true);
};

const concatenateBytes = (chunks: Uint8Array[]): Uint8Array => {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
};

const assertFreeSpace = (): void => {
  if (storageControls.getState().diskFull) throw new Error('ENOSPC: no space left on device');
};

const createFakeFileStore = (persistence?: FilePersistence): FileStore => {
  const bytesByPath = new Map<string, Uint8Array>();
  const loading = persistence?.loadFiles().then((entries) => {
    for (const [path, bytes] of entries) bytesByPath.set(path, bytes);
  });

  const saveFile = async (path: string, bytes: Uint8Array): Promise<void> => {
    await loading;
    bytesByPath.set(path, bytes);
    await persistence?.saveFile(path, bytes);
  };

  return {
    getUri: (path) => encodeDataUri(bytesByPath.get(path) ?? new Uint8Array(), 'image/jpeg'),

    importFile: async (sourceUri, path) => {
      assertFreeSpace();
      await saveFile(path, decodeDataUri(sourceUri));
    },

    openWriter: async (path) => {
      const chunks: Uint8Array[] = [];
      await saveFile(path, new Uint8Array());
      return {
        write: async (bytes) => {
          assertFreeSpace();
          chunks.push(new Uint8Array(bytes));
        },
        close: () => saveFile(path, concatenateBytes(chunks)),
      };
    },

    openReader: async (path) => {
      await loading;
      const bytes = bytesByPath.get(path);
      if (!bytes) throw new Error(`ENOENT: no file at "${path}"`);
      return {
        sizeBytes: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => undefined,
      };
    },

    hasFile: async (path) => {
      await loading;
      return bytesByPath.has(path);
    },

    listFiles: async (directory) => {
      await loading;
      return [...bytesByPath.keys()].filter(
        (path) => path.slice(0, path.lastIndexOf('/')) === directory,
      );
    },

    deleteFile: async (path) => {
      await loading;
      bytesByPath.delete(path);
      await persistence?.deleteFile(path);
    },
  };
};

/** Files in memory. Every URI that goes in or comes out is a base64 data URI. */
export const createFakeFiles = ({ persistence, chooseFile }: FakeFilesOptions = {}): Files => ({
  document: createFakeFileStore(persistence),
  cache: createFakeFileStore(),
  pickFile: async () => {
    const bytes = await chooseFile?.();
    if (!bytes) return null;
    return { uri: encodeDataUri(bytes, 'application/octet-stream'), sizeBytes: bytes.length };
  },
});
