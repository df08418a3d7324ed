import { formatDate } from '@/domain/dates';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import { MISSING_VALUE } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';
import { formatNounCount } from '@/domain/text/count';

import { type Html, markup } from './html';
import { formatPeriod, getFlagLabel } from './notation';
import type { Outline, PointGroup, ReadingGroup } from './outline';
import { formatLimit, type PointStatus } from './pointStatus';

const countFlagged = (measurements: Measurement[]): number =>
  measurements.filter(({ flags }) => flags.length > 0).length;

const countCalibrated = (measurements: Measurement[]): number =>
  measurements.filter(({ calibrated }) => calibrated).length;

export const renderStatus = ({ isOverLimit, label }: PointStatus): Html =>
  isOverLimit
    ? markup`<span class="danger nowrap">${label}</span>`
    : markup`<span class="nowrap">${label}</span>`;

const renderTotal = (label: string, value: string | number, isAlarming = false): Html =>
  markup`<div class="${isAlarming && 'danger'}"><dt>${label}</dt><dd>${value}</dd></div>`;

const renderTotals = ({ pointGroups, readingNumbers }: Outline): Html => {
  const measurements = [...readingNumbers.keys()];
  const measuredCount = pointGroups.filter(({ status }) => status.latest !== null).length;
  const overLimitCount = pointGroups.filter(({ status }) => status.isOverLimit).length;
  const hasLimits = pointGroups.some(({ point }) => point.alertLimit !== null);
  return markup`<dl class="totals">${[
    hasLimits && renderTotal('Points outside their limit', overLimitCount, overLimitCount > 0),
    pointGroups.length > 0
      ? renderTotal('Points measured', `${measuredCount} of ${pointGroups.length}`)
      : renderTotal('Calibrated readings', countCalibrated(measurements)),
    renderTotal('Readings', measurements.length),
    renderTotal('With a quality flag', countFlagged(measurements)),
  ]}</dl>`;
};

const renderLatestReading = (latest: Measurement, preferences: DisplayPreferences): Html => {
  const { headline, change, detail } = TOOL_DESCRIPTIONS[latest.tool].summarize(
    latest,
    preferences,
  );
  const subtitle = [change && `${change} on baseline`, detail].filter(Boolean).join(' · ');
  const flagLabels = latest.flags.map((flag) => getFlagLabel(latest, flag)).join(', ');
  return markup`<span class="main typed">${headline}</span>
    ${subtitle !== '' && markup`<small class="line">${subtitle}</small>`}
    ${flagLabels !== '' && markup`<small class="line warning">${flagLabels}</small>`}`;
};

const renderPointRow = (
  { point, jobName, skippedAt, status }: PointGroup,
  showsJobName: boolean,
  preferences: DisplayPreferences,
): Html => {
  const { latest, earlierOverLimitCount } = status;
  return markup`<tbody class="${status.isOverLimit && 'exceeded'}"><tr>
    <td><span class="typed">${point.name}</span>${showsJobName && markup`<small class="line typed">${jobName}</small>`}</td>
    <td>${latest ? renderLatestReading(latest, preferences) : MISSING_VALUE}</td>
    <td class="nowrap">${latest ? formatDate(latest.takenAt) : MISSING_VALUE}</td>
    <td class="limit">${formatLimit(point, preferences) ?? MISSING_VALUE}</td>
    <td>${renderStatus(status)}
      ${earlierOverLimitCount > 0 && markup`<small class="line">${formatNounCount(earlierOverLimitCount, 'earlier reading')} outside</small>`}
      ${skippedAt !== null && markup`<small class="line">Not running on the route of ${formatDate(skippedAt)}</small>`}</td>
  </tr></tbody>`;
};

const renderToolRow = ({ title, measurements }: ReadingGroup): Html => markup`<tbody><tr>
  <td>${title}</td>
  <td>${formatPeriod(measurements[measurements.length - 1].takenAt, measurements[0].takenAt)}</td>
  <td class="number">${measurements.length}</td>
  <td class="number">${countCalibrated(measurements)}</td>
  <td class="number">${countFlagged(measurements)}</td>
</tr></tbody>`;

export const renderSummary = (
  outline: Outline,
  showsJobName: boolean,
  preferences: DisplayPreferences,
): Html => {
  const { pointGroups, toolGroups } = outline;
  const pointTable = markup`<table>
    <thead><tr><th class="name-column">Point</th><th class="name-column">Latest reading</th><th>Taken</th><th>Limit</th><th class="status-column">Status</th></tr></thead>
    ${pointGroups.map((group) => renderPointRow(group, showsJobName, preferences))}</table>`;
  const toolTable = markup`<table>
    <thead><tr><th>${pointGroups.length > 0 ? 'Not at a point' : 'Tool'}</th><th>Taken</th><th class="number">Readings</th><th class="number">Calibrated</th><th class="number">Flagged</th></tr></thead>
    ${toolGroups.map(renderToolRow)}</table>`;
  return markup`<h2>Summary</h2>${renderTotals(outline)}
    ${pointGroups.length > 0 && pointTable}${toolGroups.length > 0 && toolTable}`;
};
