import { MAX_ENTRY_BYTES } from '@/domain/backup/limits';
import { BackupRefusal } from '@/domain/backup/refusal';
import {
  decodeDirectory,
  decodeEndRecord,
  decodeEntryData,
  getLocalHeaderLength,
  isLocalHeader,
  LOCAL_HEADER_BYTES,
  MAX_TAIL_BYTES,
  type ZipEntry,
} from '@/domain/backup/zipRecords';
import type { FileReader } from '@/services/files';

export const readZipDirectory = async (reader: FileReader): Promise<ZipEntry[]> => {
  const tail = await reader.read(Math.max(0, reader.sizeBytes - MAX_TAIL_BYTES), MAX_TAIL_BYTES);
  const directory = decodeEndRecord(tail);
  if (!directory || directory.offset + directory.sizeBytes > reader.sizeBytes) {
    const isZip = isLocalHeader(await reader.read(0, LOCAL_HEADER_BYTES));
    throw new BackupRefusal(isZip ? 'truncated' : 'notBackup', 'File has no zip end record');
  }
  if (directory.sizeBytes > MAX_ENTRY_BYTES) {
    throw new BackupRefusal('oversized', `Zip directory has ${directory.sizeBytes} bytes`);
  }
  const bytes = await reader.read(directory.offset, directory.sizeBytes);
  return decodeDirectory(bytes, directory.entryCount);
};

/** The entry's content, verified against its checksum. */
export const readZipEntry = async (reader: FileReader, entry: ZipEntry): Promise<Uint8Array> => {
  const header = await reader.read(entry.headerOffset, LOCAL_HEADER_BYTES);
  if (!isLocalHeader(header)) {
    throw new BackupRefusal('damaged', `"${entry.path}" has no local header`);
  }
  const dataOffset = entry.headerOffset + getLocalHeaderLength(header);
  return decodeEntryData(entry, await reader.read(dataOffset, entry.compressedBytes));
};
