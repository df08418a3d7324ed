import { strFromU8 } from 'fflate';

import { listBaselines } from '@/database/baselines';
import { getInspectionRoute } from '@/database/inspectionRoutes';
import { getJob, listJobs } from '@/database/jobs';
import { countLogEntries, getLogPage } from '@/database/log';
import { listPoints } from '@/database/points';
import { InputError } from '@/domain/errors';
import { buildTimestampedFileName } from '@/domain/fileNames';
import type { LogFilter } from '@/domain/measurements/logFilter';
import type { Measurement } from '@/domain/measurements/measurement';
import {
  DEFAULT_REPORT_TITLE,
  isWholeJob,
  MAX_REPORT_ENTRY_COUNT,
  type ReportOptions,
  type ReportPoint,
} from '@/domain/report/report';
import { buildReportHtml } from '@/domain/report/reportHtml';
import type { SqlExecutor } from '@/services/database';
import { clearDirectory, type FileStore, readFile } from '@/services/files';
import type { Services } from '@/services/services';

const REPORT_DIRECTORY = 'reports';

/** The whole document passes through memory as one string. Older photos use their thumbnails. */
const MAX_FULL_SIZE_PHOTO_BYTES = 8 * 1024 * 1024;

export interface ReportOverview {
  entryCount: number;
  jobName: string | null;
}

export const loadReportOverview = async (
  { database }: Pick<Services, 'database'>,
  filter: LogFilter,
): Promise<ReportOverview> => {
  const job = filter.jobId === undefined ? null : await getJob(database, filter.jobId);
  return { entryCount: await countLogEntries(database, filter), jobName: job?.name ?? null };
};

const loadMeasurements = async (
  executor: SqlExecutor,
  filter: LogFilter,
): Promise<Measurement[]> => {
  const { entries, nextCursor } = await getLogPage(executor, filter, null, MAX_REPORT_ENTRY_COUNT);
  if (entries.length === 0 || nextCursor !== null) {
    throw new InputError(
      `filter must match 1 to ${MAX_REPORT_ENTRY_COUNT} entries, received ${JSON.stringify(filter)}`,
      `A report holds 1 to ${MAX_REPORT_ENTRY_COUNT} readings. Change the filter and try again.`,
    );
  }
  return entries.map(({ measurement }) => measurement);
};

const loadPoints = async (
  executor: SqlExecutor,
  filter: LogFilter,
  measurements: Measurement[],
): Promise<ReportPoint[]> => {
  const wholeJobId = isWholeJob(filter) ? filter.jobId : undefined;
  const route = wholeJobId === undefined ? null : await getInspectionRoute(executor, wholeJobId);
  const skippedPointIds = new Set(
    route?.steps.filter(({ status }) => status === 'skipped').map(({ point }) => point.id),
  );
  const measuredPointIds = new Set(measurements.map(({ pointId }) => pointId));
  const points = (await listPoints(executor, filter.jobId)).filter(
    ({ id, jobId, archivedAt }) =>
      measuredPointIds.has(id) || (jobId === wholeJobId && archivedAt === null),
  );
  const baselines = await listBaselines(executor);

  return (await listJobs(executor)).flatMap((job) =>
    points
      .filter(({ jobId }) => jobId === job.id)
      .map((point) => ({
        point,
        jobName: job.name,
        baselineRmsMps2: baselines.find(({ id }) => id === point.baselineId)?.rmsMps2 ?? null,
        skippedAt: route && skippedPointIds.has(point.id) ? route.startedAt : null,
      })),
  );
};

const loadPhotoUris = async (
  store: FileStore,
  measurements: Measurement[],
): Promise<Map<string, string>> => {
  const photoUris = new Map<string, string>();
  let totalBytes = 0;
  for (const { id, photoPath, thumbnailPath } of measurements) {
    const path = totalBytes < MAX_FULL_SIZE_PHOTO_BYTES ? photoPath : thumbnailPath;
    // The report says so in place of a photo that cannot be read.
    const bytes = path === null ? null : await readFile(store, path).catch(() => null);
    if (bytes === null) continue;
    totalBytes += bytes.length;
    photoUris.set(id, `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`);
  }
  return photoUris;
};

/** Prints the entries that match `filter` and opens the share sheet on the result. */
export const shareReport = async (
  {
    database,
    files,
    printer,
    sharing,
  }: Pick<Services, 'database' | 'files' | 'printer' | 'sharing'>,
  filter: LogFilter,
  options: Omit<ReportOptions, 'issuedAt'>,
): Promise<void> => {
  const issuedAt = new Date();
  const measurements = await loadMeasurements(database, filter);
  const points = await loadPoints(database, filter, measurements);
  const photoUris = await loadPhotoUris(files.document, measurements);
  const html = buildReportHtml(
    { filter, measurements, points, photoUris },
    {
      ...options,
      title: options.title.trim() || DEFAULT_REPORT_TITLE,
      author: options.author.trim(),
      issuedAt,
    },
  );

  // The previous report stays until now, because the receiving app may still have been reading it.
  await clearDirectory(files.cache, REPORT_DIRECTORY);
  const path = `${REPORT_DIRECTORY}/${buildTimestampedFileName('report', issuedAt, 'pdf')}`;
  const printedPath = await printer.printToFile(html, options.paperSize, path);
  await sharing.shareFile(printedPath, 'pdf');
};
