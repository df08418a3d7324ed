import { z } from 'zod';

import { isCalibrationInRange, MAX_REFERENCE_LENGTH } from '@/domain/calibration/definitions';
import {
  type Job,
  MAX_JOB_NAME_LENGTH,
  MAX_MOUNTING_NOTE_LENGTH,
  MAX_POINT_NAME_LENGTH,
  type Point,
  POINT_TOOLS,
} from '@/domain/jobs/job';
import {
  CALIBRATION_KEYS,
  MAX_NOTE_LENGTH,
  type Measurement,
  MEASUREMENT_TOOLS,
} from '@/domain/measurements/measurement';
import { countCharacters } from '@/domain/text/length';
import { type Baseline, MAX_BASELINE_NAME_LENGTH } from '@/domain/vibration/baseline';

export const BACKUP_FORMAT = 'plumbline-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

/** Each collection references only those before it. The names are also the tables' names. */
export const COLLECTIONS = ['baselines', 'jobs', 'points', 'measurements'] as const;

export type Collection = (typeof COLLECTIONS)[number];

export type RecordCounts = Record<Collection, number>;

export interface BackupRecords {
  baselines: Baseline;
  jobs: Job;
  points: Point;
  measurements: Measurement;
}

const limitText = (maxLength: number): z.ZodString =>
  z.string().refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength);

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const photoPathSchema = z.string().regex(/^photos\/[\w-][\w.-]*$/);

const calibrationSchema = z.object({
  key: z.enum(CALIBRATION_KEYS),
  value: z.number(),
  setAt: timestampSchema,
  reference: limitText(MAX_REFERENCE_LENGTH),
});

const baselineSnapshotSchema = z.object({
  name: limitText(MAX_BASELINE_NAME_LENGTH).min(1),
  createdAt: timestampSchema,
  rmsMps2: z.number().nonnegative(),
  peakMps2: z.number().nonnegative(),
  dominantHz: z.number().nonnegative().nullable(),
  sampleRateHz: z.number().positive(),
  durationS: z.number().positive(),
});

const baselineSchema = baselineSnapshotSchema
  .extend({
    id: idSchema,
    spectrum: z.object({ stepHz: z.number(), amplitudesMps2: z.array(z.number()) }),
  })
  .refine(({ dominantHz, sampleRateHz }) => (dominantHz ?? 0) <= sampleRateHz / 2);

const jobSchema = z.object({
  id: idSchema,
  name: limitText(MAX_JOB_NAME_LENGTH).min(1),
  createdAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
});

const pointSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  name: limitText(MAX_POINT_NAME_LENGTH).min(1),
  position: z.int(),
  tool: z.enum(POINT_TOOLS),
  mountingNote: limitText(MAX_MOUNTING_NOTE_LENGTH),
  baselineId: idSchema.nullable(),
  alertLimit: z
    .object({
      valueName: z.string(),
      unit: z.string(),
      value: z.number(),
      direction: z.enum(['above', 'below']),
    })
    .nullable(),
  archivedAt: timestampSchema.nullable(),
});

const measurementSchema = z
  .object({
    id: idSchema,
    tool: z.enum(MEASUREMENT_TOOLS),
    takenAt: timestampSchema,
    values: z.record(z.string(), z.number()),
    units: z.record(z.string(), z.string()),
    textFields: z.record(z.string(), z.string()),
    flags: z.array(z.string()),
    note: limitText(MAX_NOTE_LENGTH),
    calibrated: z.boolean(),
    calibrationSnapshot: z.array(calibrationSchema),
    baselineId: idSchema.nullable(),
    baselineSnapshot: baselineSnapshotSchema.nullable(),
    photoPath: photoPathSchema.nullable(),
    thumbnailPath: photoPathSchema.nullable(),
    deviceModel: z.string(),
    pointId: idSchema.nullable(),
  })
  .refine(({ values, units }) => Object.keys(values).every((name) => name in units));

export const BATCH_SCHEMAS: { [Name in Collection]: z.ZodType<BackupRecords[Name][]> } = {
  baselines: z.array(baselineSchema),
  jobs: z.array(jobSchema),
  points: z.array(pointSchema),
  measurements: z.array(measurementSchema),
};

/** The part of the manifest that every version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestampSchema,
  deviceModel: z.string(),
  recordCounts: z.record(z.enum(COLLECTIONS), z.int().nonnegative()),
  calibrations: z.array(
    calibrationSchema.refine(({ key, value }) => isCalibrationInRange(key, value)),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** "measurements/000012.json". The padding makes text order the order of writing. */
export const getBatchPath = (collection: Collection, batchIndex: number): string =>
  `${collection}/${String(batchIndex).padStart(6, '0')}.json`;
