import { buildTimestampedFileName } from '@/domain/fileNames';
import { clearDirectory, type FileWriter, withFileWriter } from '@/services/files';
import type { Services } from '@/services/services';
import type { SharedFileType } from '@/services/sharing';

const EXPORT_DIRECTORY = 'exports';

/**
 * Writes a new file in the cache and opens the share sheet on it. The file stays until the next
 * export, because the receiving app can still be reading it after the sheet has closed.
 */
export const shareExport = async (
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  fileNameStem: string,
  type: SharedFileType,
  writeContent: (writer: FileWriter) => Promise<void>,
): Promise<void> => {
  const path = `${EXPORT_DIRECTORY}/${buildTimestampedFileName(fileNameStem, new Date(), type)}`;
  await clearDirectory(files.cache, EXPORT_DIRECTORY);
  await withFileWriter(files.cache, path, writeContent);
  await sharing.shareFile(path, type);
};
