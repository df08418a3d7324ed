import { findUnreferencedPaths } from '@/database/measurements';
import { PHOTO_DIRECTORY } from '@/services/files';
import type { Services } from '@/services/services';

/**
 * Deletes those of `paths`, by default every stored photo, that no entry references. A save writes
 * its photo before its row, so the default is safe only while no save is running.
 *
 * Never rejects: a file that stays is invisible to the user, and the next launch tries again.
 */
export const sweepPhotos = async (
  { database, files }: Pick<Services, 'database' | 'files'>,
  paths?: string[],
): Promise<void> => {
  const deleteUnreferencedFiles = async (): Promise<void> => {
    const candidatePaths = paths ?? (await files.document.listFiles(PHOTO_DIRECTORY));
    if (candidatePaths.length === 0) return;
    for (const path of await findUnreferencedPaths(database, candidatePaths)) {
      await files.document.deleteFile(path);
    }
  };
  await deleteUnreferencedFiles().catch(() => undefined);
};
