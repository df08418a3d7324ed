/** Installed databases were created from this script. Change the schema in a new migration. */
export const SCHEMA_VERSION_1 = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE calibrations (
  key TEXT PRIMARY KEY,
  value REAL NOT NULL,
  setAt TEXT NOT NULL,
  reference TEXT NOT NULL CHECK (length(reference) <= 200),
  CONSTRAINT calibrationInRange CHECK (CASE
    WHEN key = 'luxFactor' THEN value BETWEEN 0.2 AND 5
    WHEN key = 'splOffsetDb' THEN value BETWEEN 0 AND 140
    WHEN key = 'rulerScale' THEN value BETWEEN 0.8 AND 1.2
    WHEN key = 'screenDiagonalIn' THEN value > 0
    WHEN key IN (
      'pitchZero', 'rollZero', 'leftEdgeZero', 'rightEdgeZero', 'topEdgeZero', 'bottomEdgeZero'
    ) THEN value BETWEEN -15 AND 15
    ELSE 0
  END)
) STRICT;

CREATE TABLE baselines (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  foldedName TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  rms REAL NOT NULL CHECK (rms >= 0),
  peak REAL NOT NULL CHECK (peak >= 0),
  dominantHz REAL CHECK (dominantHz BETWEEN 0 AND sampleRateHz / 2),
  sampleRateHz REAL NOT NULL CHECK (sampleRateHz > 0),
  durationS REAL NOT NULL CHECK (durationS > 0),
  spectrum TEXT NOT NULL CHECK (json_valid(spectrum))
) STRICT;

CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  createdAt TEXT NOT NULL,
  archivedAt TEXT
) STRICT;

CREATE TABLE points (
  id TEXT PRIMARY KEY,
  jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  position INTEGER NOT NULL,
  tool TEXT NOT NULL CHECK (tool IN (
    'light', 'exposure', 'level', 'vibration', 'sound', 'environment', 'reader', 'ruler'
  )),
  mountingNote TEXT NOT NULL DEFAULT '' CHECK (length(mountingNote) <= 500),
  baselineId TEXT REFERENCES baselines (id) ON DELETE SET NULL,
  alertLimit TEXT CHECK (alertLimit IS NULL OR json_valid(alertLimit)),
  archivedAt TEXT
) STRICT;

CREATE INDEX pointsByJob ON points (jobId, position);

CREATE TABLE measurements (
  -- Insertion order, which breaks ties in takenAt.
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  tool TEXT NOT NULL CHECK (tool IN (
    'light', 'level', 'vibration', 'sound', 'environment', 'ocr', 'ruler'
  )),
  -- One fixed format, so that text order is time order.
  takenAt TEXT NOT NULL CHECK (takenAt LIKE '____-__-__T__:__:__.___Z'),
  "values" TEXT NOT NULL CHECK (json_valid("values")),
  units TEXT NOT NULL CHECK (json_valid(units)),
  textFields TEXT NOT NULL CHECK (json_valid(textFields)),
  flags TEXT NOT NULL CHECK (json_valid(flags)),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  -- SQLite's LIKE and lower() fold ASCII only.
  foldedNote TEXT NOT NULL,
  calibrated INTEGER NOT NULL CHECK (calibrated IN (0, 1)),
  calibrationSnapshot TEXT NOT NULL CHECK (json_valid(calibrationSnapshot)),
  baselineId TEXT REFERENCES baselines (id) ON DELETE SET NULL,
  baselineSnapshot TEXT CHECK (baselineSnapshot IS NULL OR json_valid(baselineSnapshot)),
  photoPath TEXT,
  thumbnailPath TEXT,
  deviceModel TEXT NOT NULL,
  pointId TEXT REFERENCES points (id) ON DELETE SET NULL
) STRICT;

-- With foldedNote in the index, a search reads only the rows that match.
CREATE INDEX measurementsByTime ON measurements (takenAt, sequence, foldedNote);
CREATE INDEX measurementsByTool ON measurements (tool, takenAt, sequence, foldedNote);
CREATE INDEX measurementsByPoint ON measurements (pointId, takenAt) WHERE pointId IS NOT NULL;
CREATE INDEX measurementsByBaseline ON measurements (baselineId) WHERE baselineId IS NOT NULL;
CREATE INDEX measurementsByPhoto ON measurements (photoPath) WHERE photoPath IS NOT NULL;
CREATE INDEX measurementsByThumbnail ON measurements (thumbnailPath)
  WHERE thumbnailPath IS NOT NULL;

CREATE TABLE inspectionRoutes (
  jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
  startedAt TEXT NOT NULL
) STRICT;

CREATE TABLE inspectionRouteSteps (
  jobId TEXT NOT NULL REFERENCES inspectionRoutes (jobId) ON DELETE CASCADE,
  pointId TEXT NOT NULL REFERENCES points (id) ON DELETE CASCADE,
  status TEXT NOT NULL CHECK (status IN ('saved', 'skipped')),
  measurementId TEXT REFERENCES measurements (id) ON DELETE CASCADE,
  PRIMARY KEY (jobId, pointId)
) STRICT;

CREATE INDEX inspectionRouteStepsByMeasurement ON inspectionRouteSteps (measurementId);
`;
