import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files, FileStore } from '@/services/files';

const createFileStore = (getRoot: () => Directory): FileStore => {
  const getFile = (path: string): File => new File(getRoot(), path);

  return {
    getUri: (path) => getFile(path).uri,

    importFile: async (sourceUri, path) => {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(file, { overwrite: true });
    },

    openWriter: async (path) => {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    openReader: async (path) => {
      const file = getFile(path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        read: async (offset, length) => {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },

    hasFile: async (path) => getFile(path).exists,

    listFiles: async (directoryPath) => {
      const directory = new Directory(getRoot(), directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => `${directoryPath}/${file.name}`);
    },

    deleteFile: async (path) => {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
  };
};

export const createDeviceFiles = (): Files => ({
  document: createFileStore(() => Paths.document),
  cache: createFileStore(() => Paths.cache),
  pickFile: async () => {
    // No type filter: mail and chat apps often store a zip file as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { uri: file.uri, sizeBytes: file.size };
  },
});
