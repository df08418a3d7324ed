import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { insertInspectionRoute, writeInspectionRouteStep } from '@/database/inspectionRoutes';
import { insertJobs } from '@/database/jobs';
import { insertMeasurements } from '@/database/measurements';
import { insertPoints } from '@/database/points';
import { toReportHref } from '@/domain/report/reportRoute';
import { writeFile } from '@/services/files';

import { buildJob, buildMeasurement, buildPoint } from '../support/records';
import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  renderApp,
  typeText,
} from '../support/renderApp';

const BENCH = buildPoint({ id: 'bench', name: 'Workshop bench', tool: 'light' });
const FAN = buildPoint({ id: 'fan', name: 'Standby fan', position: 1 });
const BENCH_READING = buildMeasurement({ id: 'bench-reading', pointId: 'bench', note: 'Lamp on' });

const buildMeasurements = (count) =>
  Array.from({ length: count }, (_, index) => buildMeasurement({ id: `m${index}` }));

const openReport = async ({ filter = {}, measurements = [BENCH_READING], settings = {} } = {}) => {
  const services = await createTestServices(settings);
  await insertJobs(services.database, [buildJob()]);
  await insertPoints(services.database, [BENCH, FAN]);
  await insertMeasurements(services.database, measurements);
  return renderApp({ route: toReportHref(filter), services });
};

/** The fake printer shares the HTML itself. */
const createReport = async ({ services }) => {
  await press('Create PDF');
  return strFromU8(services.sharing.sharedFiles.at(-1).bytes);
};

describe('what a report covers', () => {
  const otherReading = buildMeasurement({ id: 'other', note: '50% & rising' });
  const measurements = [BENCH_READING, otherReading];

  it("is only the job's readings for a job", async () => {
    const html = await createReport(await openReport({ filter: { jobId: 'job-1' }, measurements }));
    expect(html).toContain('Lamp on');
    expect(html).not.toContain('rising');
  });

  it.each([
    ['a search with reserved URL characters', { search: '50% & ris' }],
    ['a selection', { ids: ['other', 'deleted'] }],
  ])('follows %s', async (_description, filter) => {
    const html = await createReport(await openReport({ filter, measurements }));
    expect(html).toContain('rising');
    expect(html).not.toContain('Lamp on');
  });

  it('names a point that was skipped on the route', async () => {
    const app = await openReport({ filter: { jobId: 'job-1' } });
    await insertInspectionRoute(app.services.database, 'job-1', '2027-02-03T12:00:00.000Z');
    await writeInspectionRouteStep(app.services.database, FAN, null);
    expect(await createReport(app)).toMatch(/Standby fan.*Not running/s);
  });

  it('leaves out unmeasured points when it is only part of a job', async () => {
    const app = await openReport({ filter: { jobId: 'job-1', tool: 'light' } });
    expect(await createReport(app)).not.toContain('Standby fan');
  });
});

describe('the form', () => {
  it("proposes the job's name as the title", async () => {
    await openReport({ filter: { jobId: 'job-1' } });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Plant 2');
  });

  it('falls back to a default for a blank title', async () => {
    const app = await openReport();
    typeText('Title', '  ');
    expect(await createReport(app)).toContain('<h1>Measurement report</h1>');
  });

  it('remembers the author and the paper after a restart', async () => {
    const app = await openReport();
    typeText('Author', 'Shift B');
    await press('Letter', 'radio');
    await createReport(app);
    await app.restart('/report');
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Shift B');
    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it.each([
    ['metric', 'A4'],
    ['imperial', 'Letter'],
  ])('defaults %s units to %s paper', async (unitSystem, paperSize) => {
    const app = await openReport({ settings: { unitSystem } });
    expect(await createReport(app)).toContain(`size: ${paperSize};`);
  });
});

describe('photos', () => {
  const buildPhotoReading = (id, takenAt) =>
    buildMeasurement({
      id,
      takenAt,
      photoPath: `photos/${id}.jpg`,
      thumbnailPath: `photos/${id}-thumbnail.jpg`,
    });
  const older = buildPhotoReading('older', '2027-02-01T08:00:00.000Z');
  const newer = buildPhotoReading('newer', '2027-02-02T08:00:00.000Z');

  it('are embedded byte for byte', async () => {
    const app = await openReport({ measurements: [newer] });
    await writeFile(app.services.files.document, newer.photoPath, Uint8Array.of(0xff, 0xd8, 0xff));
    expect(await createReport(app)).toContain('src="data:image/jpeg;base64,/9j/"');
  });

  it('fall back to thumbnails after 8 MB', async () => {
    const app = await openReport({ measurements: [older, newer] });
    const { document } = app.services.files;
    await writeFile(document, newer.photoPath, new Uint8Array(8 * 1024 * 1024));
    await writeFile(document, older.photoPath, Uint8Array.of(0, 0, 0));
    await writeFile(document, older.thumbnailPath, Uint8Array.of(0xff, 0xd8, 0xff));
    expect((await createReport(app)).includes('base64,/9j/"')).toBe(true);
  });

  it('do not stop the report when a file is missing', async () => {
    const app = await openReport({ measurements: [newer] });
    expect(await createReport(app)).toContain('The photo could not be read');
  });
});

describe('the entry limit', () => {
  it('allows 500 entries', async () => {
    const app = await openReport({ measurements: buildMeasurements(500) });
    expect(await createReport(app)).toContain('1–500');
  });

  it('offers CSV for 501 entries', async () => {
    const { services } = await openReport({ measurements: buildMeasurements(501) });
    expect(screen.getByText(/501 readings, and a report holds up to 500/)).toBeVisible();
    await press('Export as CSV');
    await press('Export CSV');
    await advanceTime(200);
    expect(services.sharing.sharedFiles.map(({ type }) => type)).toEqual(['csv']);
  });

  it('explains an empty log', async () => {
    await openReport({ measurements: [] });
    expect(screen.getByText('Nothing to report yet')).toBeVisible();
  });

  it('reports nothing for a link with a malformed date', async () => {
    await openReport({ filter: { fromDate: 'yesterday' } });
    expect(screen.getByText('Nothing to report yet')).toBeVisible();
  });
});

describe('a failure', () => {
  it.each([
    ['rendering fails', { printFails: true }, 'The report was not made. Try again.'],
    ['the disk is full', { diskFull: true }, /storage is full/],
  ])('is shown, with the title kept, when %s', async (_description, controls, message) => {
    const { services } = await openReport();
    typeText('Title', 'Survey');
    await changeControls(controls);
    await press('Create PDF');
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Survey');
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

it('keeps only the latest report in the cache', async () => {
  const app = await openReport();
  await writeFile(app.services.files.cache, 'reports/old.pdf', Uint8Array.of(1));
  await createReport(app);
  expect(await app.services.files.cache.listFiles('reports')).toEqual([
    expect.stringMatching(/^reports\/report-\d{8}-\d{4}\./),
  ]);
});
