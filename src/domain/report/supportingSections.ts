import { ACCURACY_NOTICE } from '@/domain/accuracyNotice';
import { CALIBRATION_DEFINITIONS, formatCalibration } from '@/domain/calibration/definitions';
import { formatDate } from '@/domain/dates';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import type { DisplayPreferences } from '@/domain/preferences';

import { type Html, markup } from './html';
import { formatDateTime, getFlagLabel } from './notation';
import { groupItems, type Outline } from './outline';

const PHOTOS_PER_ROW = 3;

/** "1–4, 9" for measurements in the order of the tables. */
const formatReadingNumbers = (measurements: Measurement[], outline: Outline): string => {
  const numbers = measurements.map((measurement) => outline.readingNumbers.get(measurement) ?? 0);
  // Consecutive numbers are the same distance from their indexes.
  const runs = groupItems([...numbers.entries()], ([index, number]) => number - index);
  return [...runs.values()]
    .map((run) => (run.length === 1 ? run[0][1] : `${run[0][1]}–${run[run.length - 1][1]}`))
    .join(', ');
};

export const renderPhotos = (
  outline: Outline,
  photoUris: Map<string, string>,
  preferences: DisplayPreferences,
): Html[] => {
  const figures = [...outline.pointGroups, ...outline.toolGroups].flatMap(({ title, tables }) =>
    tables
      .flat()
      .filter(({ photoPath }) => photoPath !== null)
      .map((measurement) => {
        const uri = photoUris.get(measurement.id);
        const { headline } = TOOL_DESCRIPTIONS[measurement.tool].summarize(
          measurement,
          preferences,
        );
        return markup`<figure>${
          uri === undefined
            ? markup`<p class="no-photo secondary">The photo could not be read</p>`
            : markup`<img src="${uri}" alt="">`
        }<figcaption><span class="main typed">No. ${outline.readingNumbers.get(measurement)} · ${headline}</span>
          <small class="line typed">${title} · ${formatDateTime(measurement.takenAt)}</small></figcaption></figure>`;
      }),
  );
  const rows = groupItems([...figures.entries()], ([index]) => Math.floor(index / PHOTOS_PER_ROW));
  return [...rows].map(
    ([rowIndex, row]) =>
      markup`<div class="together">${rowIndex === 0 && markup`<h2>Photos</h2>`}<div class="photos">${row.map(([, figure]) => figure)}</div></div>`,
  );
};

export const renderFlags = (outline: Outline): Html | null => {
  const occurrences = [...outline.readingNumbers.keys()].flatMap((measurement) =>
    measurement.flags.map((flag) => ({ measurement, flag })),
  );
  if (occurrences.length === 0) return null;

  const groups = groupItems(occurrences, ({ measurement, flag }) => `${measurement.tool} ${flag}`);
  const rows = [...groups.values()].map((group) => {
    const [{ measurement, flag }] = group;
    const { title, flags } = TOOL_DESCRIPTIONS[measurement.tool];
    const measurements = group.map((occurrence) => occurrence.measurement);
    return markup`<tbody><tr>
      <td class="nowrap"><span class="warning">${getFlagLabel(measurement, flag)}</span><small class="line">${title}</small></td>
      <td>${flags[flag]?.explanation}</td>
      <td class="numbers">${formatReadingNumbers(measurements, outline)}</td></tr></tbody>`;
  });
  return markup`<section class="together"><h2>Quality flags</h2><table>
    <thead><tr><th>Flag</th><th>Meaning</th><th>Readings</th></tr></thead>${rows}</table></section>`;
};

export const renderTraceability = (outline: Outline, preferences: DisplayPreferences): Html => {
  const { calibrationUses, readingNumbers } = outline;
  const devices = groupItems([...readingNumbers.keys()], ({ deviceModel }) => deviceModel);

  const deviceRows = [...devices].map(
    ([model, measurements]) =>
      markup`<tbody><tr><td>${model}</td><td class="numbers">${formatReadingNumbers(measurements, outline)}</td></tr></tbody>`,
  );

  const calibrationRows = calibrationUses.map(
    ({ label, calibration, deviceModel, measurements }) => {
      const { key, value, setAt, reference } = calibration;
      return markup`<tbody><tr>
      <td class="compact main">${label}</td>
      <td class="nowrap">${CALIBRATION_DEFINITIONS[key].label} ${formatCalibration(key, value, preferences.decimalSeparator)}
        ${devices.size > 1 && markup`<small class="line">${deviceModel}</small>`}</td>
      <td class="nowrap">${formatDate(setAt)}</td>
      <td class="typed">${reference || markup`<span class="secondary">None recorded</span>`}</td>
      <td class="numbers">${formatReadingNumbers(measurements, outline)}</td></tr></tbody>`;
    },
  );

  const calibrationTable = markup`<table>
    <thead><tr><th class="compact">Cal.</th><th>Correction applied</th><th>Set</th><th>Reference</th><th>Readings</th></tr></thead>
    ${calibrationRows}</table>
    <p class="footnote">Each correction is shown as it was when the reading was taken. A reading with a dash under “Cal.” had none.</p>`;

  return markup`<section class="together"><h2>Device and calibration</h2>
    <table><thead><tr><th>Device</th><th>Readings</th></tr></thead>${deviceRows}</table>
    ${calibrationUses.length > 0 ? calibrationTable : markup`<p class="footnote">No calibration was applied to any reading.</p>`}
  </section>`;
};

export const renderAccuracyNotice = (): Html =>
  markup`<section class="together"><h2>Accuracy notice</h2><p class="notice">${ACCURACY_NOTICE}</p></section>`;
