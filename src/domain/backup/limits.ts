import { BackupRefusal } from './refusal';

// These keep an archive within the 16-bit counts and 32-bit offsets of a zip file without Zip64.
const MAX_ENTRY_COUNT = 65_000;
const MAX_CONTENT_BYTES = 4e9;
export const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;

/** An entry is held in memory whole. */
export const MAX_ENTRY_BYTES = 32e6;

/**
 * Returns a function to call with each entry's uncompressed size. The writer and the reader share
 * it, so the app never writes a backup that it would refuse.
 */
export const createSizeGuard = (): ((sizeBytes: number) => void) => {
  let entryCount = 0;
  let contentBytes = 0;
  return (sizeBytes) => {
    entryCount++;
    contentBytes += sizeBytes;
    if (
      sizeBytes > MAX_ENTRY_BYTES ||
      entryCount > MAX_ENTRY_COUNT ||
      contentBytes > MAX_CONTENT_BYTES
    ) {
      throw new BackupRefusal(
        'oversized',
        `Entry ${entryCount} of ${sizeBytes} bytes exceeds a limit, at ${contentBytes} bytes in total`,
      );
    }
  };
};
