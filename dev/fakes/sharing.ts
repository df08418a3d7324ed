import { getFileName } from '@/domain/fileNames';
import { type Files, readFile } from '@/services/files';
import type { SharedFileType, Sharing } from '@/services/sharing';

export interface SharedFile {
  name: string;
  type: SharedFileType;
  bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
  /** Oldest first. */
  sharedFiles: SharedFile[];
}

export const createFakeSharing = (
  files: Files,
  onShare?: (file: SharedFile) => void,
): FakeSharing => {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (cachePath, type) => {
      const name = getFileName(cachePath);
      const file = { name, type, bytes: await readFile(files.cache, cachePath) };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
};
