import type { Job, Point } from '@/domain/jobs/job';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Baseline } from '@/domain/vibration/baseline';

export const buildMeasurement = (overrides: Partial<Measurement> = {}): Measurement => ({
  id: 'measurement-1',
  tool: 'light',
  takenAt: '2027-02-03T08:05:00.000Z',
  values: { illuminance: 450 },
  units: { illuminance: 'lx' },
  textFields: {},
  flags: [],
  note: '',
  calibrated: false,
  calibrationSnapshot: [],
  baselineId: null,
  baselineSnapshot: null,
  photoPath: null,
  thumbnailPath: null,
  deviceModel: 'Pixel 8',
  pointId: null,
  ...overrides,
});

export const buildBaseline = (overrides: Partial<Baseline> = {}): Baseline => ({
  id: 'baseline-1',
  name: 'Pump 7',
  createdAt: '2027-01-04T10:00:00.000Z',
  rmsMps2: 1,
  peakMps2: 1.5,
  dominantHz: 25,
  sampleRateHz: 200,
  durationS: 10,
  spectrum: { stepHz: 25, amplitudesMps2: [0, 1.41, 0, 0] },
  ...overrides,
});

export const buildJob = (overrides: Partial<Job> = {}): Job => ({
  id: 'job-1',
  name: 'Plant 2',
  createdAt: '2027-01-04T09:00:00.000Z',
  archivedAt: null,
  ...overrides,
});

export const buildPoint = (overrides: Partial<Point> = {}): Point => ({
  id: 'point-1',
  jobId: 'job-1',
  name: 'Pump 7, drive end',
  position: 0,
  tool: 'vibration',
  mountingNote: '',
  baselineId: null,
  alertLimit: null,
  archivedAt: null,
  ...overrides,
});
