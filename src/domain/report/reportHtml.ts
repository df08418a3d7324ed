import { format } from 'date-fns';

import { getMeasurementTool } from '@/domain/jobs/activePoint';
import type { AlertLimit } from '@/domain/jobs/job';
import { buildTrends } from '@/domain/jobs/trend';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { Measurement } from '@/domain/measurements/measurement';
import type { DisplayPreferences } from '@/domain/preferences';

import { type Html, markup, trustMarkup } from './html';
import { formatDateTime, formatPeriod } from './notation';
import { buildOutline, type Outline, type PointGroup, type ReadingGroup } from './outline';
import { formatLimit } from './pointStatus';
import { renderReadingsTable } from './readingsTable';
import { DEFAULT_REPORT_TITLE, type ReportContent, type ReportOptions } from './report';
import { describeScope } from './scope';
import { buildStyleSheet } from './styles';
import { renderStatus, renderSummary } from './summary';
import {
  renderAccuracyNotice,
  renderFlags,
  renderPhotos,
  renderTraceability,
} from './supportingSections';
import { drawTrendChart } from './trendChart';

/** A group of up to this many readings stays on one page. */
const MAX_UNBROKEN_READING_COUNT = 10;

const renderHeader = (
  { filter, measurements }: ReportContent,
  { title, author, issuedAt }: ReportOptions,
  jobName: string | null,
): Html => {
  const deviceModels = new Set(measurements.map(({ deviceModel }) => deviceModel));
  const facts = [
    ['Prepared by', author],
    ['Job', jobName],
    [
      'Measured',
      formatPeriod(measurements[measurements.length - 1].takenAt, measurements[0].takenAt),
    ],
    ['Covers', describeScope(filter)],
    ['Device', [...deviceModels].join(', ')],
    ['Issued', `${formatDateTime(issuedAt)} (UTC${format(issuedAt, 'xxx')})`],
  ].filter(([, value]) => value);
  return markup`<header>
    <p class="kicker">${title === DEFAULT_REPORT_TITLE ? 'Plumbline' : DEFAULT_REPORT_TITLE}</p>
    <h1>${title}</h1>
    <dl class="facts">${facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd class="typed">${value}</dd></div>`)}</dl>
  </header>`;
};

/** `lead` is the heading and any charts, which stay together. */
const renderGroup = ({ measurements }: ReadingGroup, lead: Html, tables: Html[]): Html =>
  markup`<section class="group ${measurements.length <= MAX_UNBROKEN_READING_COUNT && 'together'}">
    <div class="lead">${lead}</div>${tables}</section>`;

const renderPointLead = (
  { point, jobName, baselineRmsMps2, measurements, status }: PointGroup,
  showsJobName: boolean,
  preferences: DisplayPreferences,
): Html => {
  const limitText = formatLimit(point, preferences);
  const subtitle = [
    showsJobName && jobName,
    TOOL_DESCRIPTIONS[getMeasurementTool(point.tool)].title,
    limitText && `Limit: ${limitText}`,
    point.mountingNote,
  ].filter(Boolean);
  const charts = buildTrends(point, measurements, baselineRmsMps2, preferences.unitSystem)
    .filter(({ samples }) => samples.length > 1)
    .map((trend) => drawTrendChart(trend, preferences));
  return markup`<div class="group-heading"><h3>${point.name}</h3>${limitText !== null && renderStatus(status)}</div>
    <p class="secondary typed">${subtitle.join(' · ')}</p>${charts}`;
};

const renderReadings = (
  outline: Outline,
  showsJobName: boolean,
  preferences: DisplayPreferences,
): Html[] => {
  const renderTables = (tables: Measurement[][], limit: AlertLimit | null): Html[] =>
    tables.map((table) => renderReadingsTable(table, { limit, outline, preferences }));

  const parts = [
    ...outline.pointGroups
      .filter(({ measurements }) => measurements.length > 0)
      .map((group) => ({
        group,
        lead: renderPointLead(group, showsJobName, preferences),
        tables: renderTables(group.tables, group.point.alertLimit),
      })),
    ...outline.toolGroups.map((group) => ({
      group,
      lead: markup`<h3>${group.title}${outline.pointGroups.length > 0 && ', not at a point'}</h3>`,
      tables: renderTables(group.tables, null),
    })),
  ];
  // WebKit ignores break-after, so the section heading goes inside the first unbroken block.
  return parts.map(({ group, lead, tables }, index) =>
    renderGroup(group, index === 0 ? markup`<h2>Readings</h2>${lead}` : lead, tables),
  );
};

/** A complete document that loads no resource. `content.measurements` must not be empty. */
export const buildReportHtml = (content: ReportContent, options: ReportOptions): string => {
  const { title, paperSize, preferences } = options;
  const outline = buildOutline(content);
  const isOneJob = new Set(content.points.map(({ point }) => point.jobId)).size === 1;

  return markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${trustMarkup(buildStyleSheet(paperSize, `${title} · Made with Plumbline`))}</style>
</head><body>
${renderHeader(content, options, isOneJob ? content.points[0].jobName : null)}
${renderSummary(outline, !isOneJob, preferences)}
${renderTraceability(outline, preferences)}
${renderAccuracyNotice()}
${renderReadings(outline, !isOneJob, preferences)}
${renderPhotos(outline, content.photoUris, preferences)}
${renderFlags(outline)}
</body></html>`.markup;
};
