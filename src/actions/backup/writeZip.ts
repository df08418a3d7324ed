import { createSizeGuard } from '@/domain/backup/limits';
import { encodeEndRecord, encodeEntry } from '@/domain/backup/zipRecords';
import { type FileStore, type FileWriter, withFileReader, withFileWriter } from '@/services/files';

const DIRECTORY_SPOOL_PATH = 'backup/directory.bin';
const COPY_CHUNK_BYTES = 65_536;

export type AddZipEntry = (path: string, content: Uint8Array) => Promise<void>;

/**
 * Writes a zip file with one entry in memory at a time. The central directory grows with the
 * number of entries, so it is spooled to a file in `cache` and appended at the end.
 */
export const writeZip = async (
  cache: FileStore,
  writer: FileWriter,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> => {
  const guardSize = createSizeGuard();
  const directory = { entryCount: 0, sizeBytes: 0, offset: 0 };

  await withFileWriter(cache, DIRECTORY_SPOOL_PATH, (spoolWriter) =>
    addEntries(async (path, content) => {
      guardSize(content.length);
      const { body, directoryRecord } = encodeEntry(path, content, directory.offset);
      await writer.write(body);
      await spoolWriter.write(directoryRecord);
      directory.entryCount++;
      directory.sizeBytes += directoryRecord.length;
      directory.offset += body.length;
    }),
  );

  await withFileReader(cache, DIRECTORY_SPOOL_PATH, async (spoolReader) => {
    for (let offset = 0; offset < directory.sizeBytes; offset += COPY_CHUNK_BYTES) {
      await writer.write(await spoolReader.read(offset, COPY_CHUNK_BYTES));
    }
  });
  await writer.write(encodeEndRecord(directory));
  await cache.deleteFile(DIRECTORY_SPOOL_PATH);
};
