/**
 * The records of a zip file, from PKWARE's APPNOTE sections 4.3.7, 4.3.12 and 4.3.16.
 *
 * fflate compresses and frames each entry, but its streaming classes do not suit a backup. `Zip`
 * keeps every entry's header in memory and writes no size before the data, and `Unzip` then ends a
 * stored entry at the first bytes that look like a header, which some photos contain.
 */
import { Inflate, strFromU8, ZipPassThrough, zipSync } from 'fflate';

import { createSizeGuard, MAX_ENTRY_BYTES } from './limits';
import { BackupRefusal } from './refusal';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_RECORD_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;

export const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_RECORD_BYTES = 46;
const END_RECORD_BYTES = 22;
/** The end record and the longest comment that can follow it. */
export const MAX_TAIL_BYTES = END_RECORD_BYTES + 0xffff;

const STORED_METHOD = 0;
const INFLATE_CHUNK_BYTES = 16_384;

interface ZipDirectory {
  entryCount: number;
  sizeBytes: number;
  offset: number;
}

export interface ZipEntry {
  path: string;
  isStored: boolean;
  crc: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const isLocalHeader = (bytes: Uint8Array): boolean =>
  bytes.length >= LOCAL_HEADER_BYTES &&
  createView(bytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;

/** The distance from the start of a local header to the entry's data. */
export const getLocalHeaderLength = (header: Uint8Array): number => {
  const view = createView(header);
  return LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
};

/** Finds the end record in the last bytes of a file. */
export const decodeEndRecord = (tail: Uint8Array): ZipDirectory | null => {
  const view = createView(tail);
  for (let start = tail.length - END_RECORD_BYTES; start >= 0; start--) {
    if (view.getUint32(start, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: view.getUint16(start + 10, true),
      sizeBytes: view.getUint32(start + 12, true),
      offset: view.getUint32(start + 16, true),
    };
  }
  return null;
};

export const encodeEndRecord = ({ entryCount, sizeBytes, offset }: ZipDirectory): Uint8Array => {
  const view = new DataView(new ArrayBuffer(END_RECORD_BYTES));
  view.setUint32(0, END_RECORD_SIGNATURE, true);
  view.setUint16(8, entryCount, true);
  view.setUint16(10, entryCount, true);
  view.setUint32(12, sizeBytes, true);
  view.setUint32(16, offset, true);
  return new Uint8Array(view.buffer);
};

/** Encodes an entry whose `body` will be written at `headerOffset` of the archive. */
export const encodeEntry = (
  path: string,
  content: Uint8Array,
  headerOffset: number,
): { body: Uint8Array; directoryRecord: Uint8Array } => {
  // Photos are compressed already.
  const archive = zipSync({ [path]: content }, { level: path.endsWith('.json') ? 1 : 0 });
  const directoryOffset = createView(archive).getUint32(archive.length - 6, true);
  const directoryRecord = archive.slice(directoryOffset, -END_RECORD_BYTES);
  createView(directoryRecord).setUint32(42, headerOffset, true);
  return { body: archive.subarray(0, directoryOffset), directoryRecord };
};

const normalizePath = (name: string): string => {
  // Some Windows tools write backslashes.
  const path = name.replace(/\\/g, '/');
  if (/^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..')) {
    throw new BackupRefusal('unsafePath', `Entry path "${name}" is outside the archive`);
  }
  return path;
};

export const decodeDirectory = (bytes: Uint8Array, entryCount: number): ZipEntry[] => {
  const view = createView(bytes);
  const guardSize = createSizeGuard();
  const entries: ZipEntry[] = [];
  let start = 0;
  while (entries.length < entryCount) {
    const nameStart = start + DIRECTORY_RECORD_BYTES;
    if (nameStart > bytes.length || view.getUint32(start, true) !== DIRECTORY_RECORD_SIGNATURE) {
      throw new BackupRefusal('damaged', `No directory record at offset ${start}`);
    }
    const nameEnd = nameStart + view.getUint16(start + 28, true);
    const entry = {
      path: normalizePath(strFromU8(bytes.subarray(nameStart, nameEnd), true)),
      isStored: view.getUint16(start + 10, true) === STORED_METHOD,
      crc: view.getInt32(start + 16, true),
      compressedBytes: view.getUint32(start + 20, true),
      sizeBytes: view.getUint32(start + 24, true),
      headerOffset: view.getUint32(start + 42, true),
    };
    guardSize(entry.sizeBytes);
    if (entry.compressedBytes > 2 * MAX_ENTRY_BYTES) {
      throw new BackupRefusal('oversized', `"${entry.path}" has ${entry.compressedBytes} bytes`);
    }
    entries.push(entry);
    start = nameEnd + view.getUint16(start + 30, true) + view.getUint16(start + 32, true);
  }
  return entries;
};

/** Throws as soon as the output exceeds `sizeBytes`, whatever `data` would expand to. */
const inflateToSize = (data: Uint8Array, sizeBytes: number): Uint8Array => {
  const content = new Uint8Array(sizeBytes);
  let contentLength = 0;
  const inflater = new Inflate((chunk) => {
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  });
  for (let start = 0; start < data.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(data.subarray(start, end), end >= data.length);
  }
  return content;
};

/** fflate exposes its CRC-32 only through this class. */
const computeCrc = (content: Uint8Array): number => {
  const file = new ZipPassThrough('');
  file.ondata = () => undefined;
  file.push(content, true);
  return file.crc;
};

export const decodeEntryData = (entry: ZipEntry, data: Uint8Array): Uint8Array => {
  let content: Uint8Array;
  try {
    content = entry.isStored ? data : inflateToSize(data, entry.sizeBytes);
  } catch (error) {
    throw new BackupRefusal('damaged', `Cannot inflate "${entry.path}": ${error}`);
  }
  if (content.length !== entry.sizeBytes || computeCrc(content) !== entry.crc) {
    throw new BackupRefusal('damaged', `"${entry.path}" does not match its size and CRC-32`);
  }
  return content;
};
