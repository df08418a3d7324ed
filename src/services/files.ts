/** Holds every photo and thumbnail, in the document store, without subdirectories. */
export const PHOTO_DIRECTORY = 'photos';

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Paths are relative, such as 'photos/a.jpg', because the iOS container moves on an update. */
export interface FileStore {
  /** For an `<Image>` or the share sheet. Never store it. */
  getUri(path: string): string;
  /** Copies a camera, picker or print result into the store, replacing any file at `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Creates the file and its directory, replacing any file at `path`. */
  openWriter(path: string): Promise<FileWriter>;
  openReader(path: string): Promise<FileReader>;
  hasFile(path: string): Promise<boolean>;
  /** The paths of the files directly in `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}

export interface PickedFile {
  uri: string;
  sizeBytes: number;
}

export interface Files {
  document: FileStore;
  /** The system can delete these files at any time. */
  cache: FileStore;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Opens `path` for the duration of `callback`. */
export const withFileReader = async <Result>(
  store: FileStore,
  path: string,
  callback: (reader: FileReader) => Promise<Result>,
): Promise<Result> => {
  const reader = await store.openReader(path);
  try {
    return await callback(reader);
  } finally {
    await reader.close();
  }
};

/** Creates `path` for the duration of `callback`, and deletes the partial file on a failure. */
export const withFileWriter = async (
  store: FileStore,
  path: string,
  callback: (writer: FileWriter) => Promise<void>,
): Promise<void> => {
  const writer = await store.openWriter(path);
  try {
    await callback(writer).finally(() => writer.close());
  } catch (error) {
    await store.deleteFile(path);
    throw error;
  }
};

export const readFile = (store: FileStore, path: string): Promise<Uint8Array> =>
  withFileReader(store, path, (reader) => reader.read(0, reader.sizeBytes));

export const writeFile = (store: FileStore, path: string, bytes: Uint8Array): Promise<void> =>
  withFileWriter(store, path, (writer) => writer.write(bytes));

export const clearDirectory = async (store: FileStore, directory: string): Promise<void> => {
  for (const path of await store.listFiles(directory)) await store.deleteFile(path);
};
