import { scaleLinear, scaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import { format, isFirstDayOfMonth, startOfDay } from 'date-fns';

import { getTrendDomains, type Trend, type TrendSample } from '@/domain/jobs/trend';
import { formatFixed } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';

import { type Html, markup } from './html';
import { formatStoredValue } from './notation';
import { REPORT_COLORS } from './styles';

const WIDTH_PT = 500;
const HEIGHT_PT = 98;
const MARGIN_PT = { top: 18, right: 14, bottom: 16 };
const FONT_SIZE_PT = 7.5;
const CHARACTER_WIDTH_PT = 4.6;
const PLOT_INSET_PT = 10;

const { accent, danger, rule, secondary } = REPORT_COLORS;

const REFERENCE_STYLES = {
  baseline: { label: 'Baseline', color: secondary, dashes: '1.5 2' },
  limit: { label: 'Limit', color: danger, dashes: '5 2.5' },
};

const LEGEND_ITEM_WIDTH_PT = 58;

const getTimeTickPattern = (ticks: Date[]): string => {
  if (ticks.some((tick) => tick.getTime() !== startOfDay(tick).getTime())) return 'd MMM, HH:mm';
  return ticks.every((tick) => isFirstDayOfMonth(tick)) ? 'MMM yyyy' : 'd MMM';
};

/** Enough to show the step between ticks, which is 1, 2 or 5 times a power of ten. */
const countFractionDigits = (ticks: number[]): number =>
  ticks.length < 2 ? 0 : Math.max(0, -Math.floor(Math.log10(1.5 * (ticks[1] - ticks[0]))));

/** A triangle marks a sample over the limit, so that it stands out in a greyscale print too. */
const drawMarker = ({ isOverLimit }: TrendSample, x: number, y: number): Html =>
  isOverLimit
    ? markup`<path d="M${x} ${y - 4}l4 7h-8z" fill="${danger}"/>`
    : markup`<circle cx="${x}" cy="${y}" r="2.2" fill="${accent}"/>`;

export const drawTrendChart = (trend: Trend, preferences: DisplayPreferences): Html => {
  const { samples, referenceLines, valueName, displayUnit } = trend;
  const { timeDomainMs, valueDomain } = getTrendDomains(trend);
  const { label } = formatStoredValue(samples[0].measurement, valueName, preferences);
  const title = displayUnit === '' ? label : `${label}, ${displayUnit}`;

  const bottom = HEIGHT_PT - MARGIN_PT.bottom;
  const scaleY = scaleLinear().domain(valueDomain).nice(4).rangeRound([bottom, MARGIN_PT.top]);
  const tickValues = scaleY.ticks(4);
  const valueTicks = tickValues.map((value) => ({
    y: scaleY(value),
    text: formatFixed(value, countFractionDigits(tickValues), preferences.decimalSeparator),
  }));

  const left = 6 + CHARACTER_WIDTH_PT * Math.max(3, ...valueTicks.map(({ text }) => text.length));
  const right = WIDTH_PT - MARGIN_PT.right;
  const scaleX = scaleTime()
    .domain(timeDomainMs)
    .rangeRound([left + PLOT_INSET_PT, right - PLOT_INSET_PT]);

  const drawHorizontalLine = (y: number, color: string, width: number, dashes = 'none'): Html =>
    markup`<path d="M${left} ${y}H${WIDTH_PT}" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;

  const valueAxis = valueTicks.map(({ y, text }) => [
    drawHorizontalLine(y, rule, 0.5),
    markup`<text x="${left - 4}" y="${y + 2.5}" text-anchor="end">${text}</text>`,
  ]);

  const timeTicks = scaleX.ticks(4);
  const timeAxis = timeTicks.map((date) => {
    const x = scaleX(date);
    return markup`<path d="M${x} ${bottom}v3" stroke="${secondary}" stroke-width="0.5"/>
      <text x="${x}" y="${bottom + 12}" text-anchor="middle">${format(date, getTimeTickPattern(timeTicks))}</text>`;
  });

  const references = referenceLines.map(({ kind, value }, index) => {
    const { label: legend, color, dashes } = REFERENCE_STYLES[kind];
    const legendX = WIDTH_PT - (referenceLines.length - index) * LEGEND_ITEM_WIDTH_PT + 10;
    return markup`${drawHorizontalLine(scaleY(value), color, 0.9, dashes)}
      <path d="M${legendX} 6.5h13" stroke="${color}" stroke-dasharray="${dashes}"/>
      <text x="${legendX + 17}" y="9">${legend}</text>`;
  });

  const path = line<TrendSample>(
    ({ timeMs }) => scaleX(timeMs),
    ({ value }) => scaleY(value),
  )(samples);

  return markup`<svg class="chart" viewBox="0 0 ${WIDTH_PT} ${HEIGHT_PT}" role="img" aria-label="${title}" font-size="${FONT_SIZE_PT}" fill="${secondary}">
    <text y="9" font-weight="600">${title}</text>
    ${valueAxis}${drawHorizontalLine(bottom, secondary, 0.5)}${timeAxis}${references}
    <path d="${path}" fill="none" stroke="${accent}" stroke-width="1.2" stroke-linejoin="round"/>
    ${samples.map((sample) => drawMarker(sample, scaleX(sample.timeMs), scaleY(sample.value)))}
  </svg>`;
};
