import type { z } from 'zod';

import { type TaskOptions, trackProgress } from '@/actions/progress';
import {
  BACKUP_VERSION,
  type BackupRecords,
  BATCH_SCHEMAS,
  type Collection,
  getBatchPath,
  type Manifest,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
} from '@/domain/backup/format';
import { BackupRefusal } from '@/domain/backup/refusal';
import type { ZipEntry } from '@/domain/backup/zipRecords';
import type { FileReader } from '@/services/files';

import { readZipDirectory, readZipEntry } from './readZip';

/** Every read validates what it returns, and advances the task's progress. */
export interface BackupArchive {
  manifest: Manifest;
  forEachBatch<Name extends Collection>(
    collection: Name,
    callback: (records: BackupRecords[Name][]) => Promise<void>,
  ): Promise<void>;
  hasFile(path: string): boolean;
  readFile(path: string): Promise<Uint8Array>;
}

const parseJson = <Value>(
  bytes: Uint8Array,
  schema: z.ZodType<Value>,
  path: string,
  refusalReason: BackupRefusal['reason'] = 'damaged',
): Value => {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new BackupRefusal(refusalReason, `"${path}" is invalid: ${error}`);
  }
};

/** A backup that was unpacked and zipped again usually has one root directory. */
const indexEntries = (entries: ZipEntry[]): Map<string, ZipEntry> => {
  const manifestPaths = entries
    .map(({ path }) => path)
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPaths.length !== 1) {
    throw new BackupRefusal('notBackup', `Expected 1 manifest, found ${manifestPaths.length}`);
  }
  const root = manifestPaths[0].slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(root))
      .map((entry) => [entry.path.slice(root.length), entry]),
  );
};

const parseManifest = (bytes: Uint8Array): Manifest => {
  const { version } = parseJson(bytes, manifestHeaderSchema, MANIFEST_PATH, 'notBackup');
  if (version > BACKUP_VERSION) {
    throw new BackupRefusal('newer', `version must be at most ${BACKUP_VERSION}, found ${version}`);
  }
  return parseJson(bytes, manifestSchema, MANIFEST_PATH);
};

export const openBackup = async (
  reader: FileReader,
  taskOptions: TaskOptions,
): Promise<BackupArchive> => {
  const entriesByPath = indexEntries(await readZipDirectory(reader));
  const contentBytes = [...entriesByPath.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0);
  const advanceProgress = trackProgress(contentBytes, taskOptions);

  const readFile = async (path: string): Promise<Uint8Array> => {
    const entry = entriesByPath.get(path);
    if (!entry) throw new BackupRefusal('damaged', `Archive has no entry "${path}"`);
    const content = await readZipEntry(reader, entry);
    await advanceProgress(entry.sizeBytes);
    return content;
  };

  const manifest = parseManifest(await readFile(MANIFEST_PATH));

  return {
    manifest,
    readFile,
    hasFile: (path) => entriesByPath.has(path),
    forEachBatch: async (collection, callback) => {
      let remainingCount = manifest.recordCounts[collection];
      for (let batchIndex = 0; remainingCount > 0; batchIndex++) {
        const path = getBatchPath(collection, batchIndex);
        const records = parseJson(await readFile(path), BATCH_SCHEMAS[collection], path);
        remainingCount -= records.length;
        await callback(records);
      }
    },
  };
};
