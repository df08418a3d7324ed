import type { AlertLimit } from '@/domain/jobs/job';
import type { Measurement } from '@/domain/measurements/measurement';
import { MISSING_VALUE } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';

import { type Column, hasColumnValue, listDetails, selectColumns } from './columns';
import { type Html, markup } from './html';
import { formatDateTime, formatStoredValue, getFlagLabel } from './notation';
import type { Outline } from './outline';
import { getViolationLabel } from './pointStatus';

/** With more value columns than this, the remarks move to a line of their own. */
const MAX_COLUMN_COUNT_BESIDE_REMARKS = 3;

interface TableContext {
  limit: AlertLimit | null;
  outline: Outline;
  preferences: DisplayPreferences;
}

const joinPhrases = (phrases: Html[]): Html =>
  markup`${phrases.map((phrase, index) => [index > 0 && ' · ', phrase])}`;

const renderDetail = (detail: string): Html =>
  markup`<span class="secondary typed">${detail}</span>`;

const listRemarks = (
  measurement: Measurement,
  details: string[],
  violationLabel: string | null,
): Html[] =>
  [
    violationLabel !== null && markup`<span class="danger">${violationLabel}</span>`,
    ...measurement.flags.map(
      (flag) => markup`<span class="warning">${getFlagLabel(measurement, flag)}</span>`,
    ),
    measurement.note !== '' && markup`<span class="typed">${measurement.note}</span>`,
    ...details.map(renderDetail),
    measurement.photoPath !== null && renderDetail('See photo'),
  ].filter((remark) => remark !== false);

const renderRow = (
  measurement: Measurement,
  columns: Column[],
  details: string[],
  { limit, outline, preferences }: TableContext,
): Html => {
  const valueCells = columns.map((column, index) => {
    const text = hasColumnValue(measurement, column)
      ? formatStoredValue(measurement, column.name, preferences).text
      : MISSING_VALUE;
    return markup`<td class="number ${index === 0 && 'main'}">${text}</td>`;
  });
  const calibrationLabels = outline.calibrationUses
    .filter((use) => use.measurements.includes(measurement))
    .map(({ label }) => label);

  const violationLabel = getViolationLabel(measurement, limit);
  const remarks = listRemarks(measurement, details, violationLabel);
  const hasRemarksColumn = columns.length <= MAX_COLUMN_COUNT_BESIDE_REMARKS;
  const remarksLine = markup`<tr class="continuation"><td></td><td colspan="${columns.length + 2}">${joinPhrases(remarks)}</td></tr>`;

  return markup`<tbody class="${violationLabel !== null && 'exceeded'}"><tr>
    <td class="secondary nowrap">${outline.readingNumbers.get(measurement)}</td>
    <td class="nowrap">${formatDateTime(measurement.takenAt)}</td>${valueCells}
    ${hasRemarksColumn && markup`<td class="remarks">${joinPhrases(remarks)}</td>`}
    <td class="number secondary nowrap">${calibrationLabels.join(', ') || MISSING_VALUE}</td></tr>
    ${!hasRemarksColumn && remarks.length > 0 && remarksLine}</tbody>`;
};

const renderHeadings = (columns: Column[], preferences: DisplayPreferences): Html => {
  const valueHeadings = columns.map(({ name, source }) => {
    const { label, unit } = formatStoredValue(source, name, preferences);
    return markup`<th class="number value-column typed">${label.replace(' · ', '\n')}<small class="line">${unit || '\u00a0'}</small></th>`;
  });
  return markup`<thead><tr><th class="index-column">No.</th><th class="time-column">Taken</th>${valueHeadings}
    ${columns.length <= MAX_COLUMN_COUNT_BESIDE_REMARKS && markup`<th class="remarks">Remarks</th>`}
    <th class="number index-column">Cal.</th></tr></thead>`;
};

/** @param measurements Of one tool, main value and unit. */
export const renderReadingsTable = (measurements: Measurement[], context: TableContext): Html => {
  const columns = selectColumns(measurements);
  const detailLists = measurements.map((measurement) =>
    listDetails(measurement, columns, context.preferences),
  );
  const sharedDetails = detailLists[0].filter(
    (detail) => detailLists.length > 1 && detailLists.every((list) => list.includes(detail)),
  );

  const rows = measurements.map((measurement, index) => {
    const ownDetails = detailLists[index].filter((detail) => !sharedDetails.includes(detail));
    return renderRow(measurement, columns, ownDetails, context);
  });
  const footnote = markup`<p class="footnote">All readings above: ${joinPhrases(sharedDetails.map(renderDetail))}</p>`;

  return markup`<table>${renderHeadings(columns, context.preferences)}${rows}</table>${sharedDetails.length > 0 && footnote}`;
};
