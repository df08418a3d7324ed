import { scaleLinear, scaleLog } from 'd3-scale';
import type { ReactNode } from 'react';
import Svg, { G, Line } from 'react-native-svg';

import { Panel, type Size } from '@/components/display/Panel';
import { formatSignificant } from '@/domain/numbers/format';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ChartText } from './ChartText';

export interface Axis {
  domain: readonly [number, number];
  unit: string;
  isLogarithmic?: boolean;
  /** Extends `domain` to the nearest round values. */
  isRounded?: boolean;
  /** Round values by default. */
  ticks?: readonly number[];
  formatTick?: (value: number) => string;
}

/** The plot area in dp, and the scales into it. The scales clamp to the area. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
}

interface ChartProps {
  /** The chart's text equivalent. */
  label: string;
  xAxis: Axis;
  yAxis: Axis;
  /** At the top right, such as "grey: baseline". */
  legend?: string;
  minHeight?: number;
  /** SVG elements. */
  children: (plot: Plot) => ReactNode;
}

const MARGIN_DP = { top: 34, right: 16, bottom: 30, left: 10 };
const LABEL_GAP_DP = 8;
const CHARACTER_WIDTH_DP = 7;
const X_TICK_SPACING_DP = 72;
const Y_TICK_SPACING_DP = 56;

const createScale = (axis: Axis, tickCount: number) => {
  const scale = (axis.isLogarithmic ? scaleLog() : scaleLinear()).domain(axis.domain).clamp(true);
  if (axis.isRounded) scale.nice(tickCount);
  return { scale, ticks: axis.ticks ?? scale.ticks(tickCount) };
};

const ChartCanvas = ({ size, xAxis, yAxis, legend, children }: ChartProps & { size: Size }) => {
  const colors = useThemeColors();
  const { decimalSeparator } = useDisplayPreferences();
  const formatTick = (axis: Axis, value: number): string =>
    axis.formatTick?.(value) ?? formatSignificant(value, 7, decimalSeparator);

  const { top } = MARGIN_DP;
  const bottom = size.height - MARGIN_DP.bottom;
  const y = createScale(yAxis, Math.max(2, Math.round((bottom - top) / Y_TICK_SPACING_DP)));
  y.scale.range([bottom, top]);

  const labelLength = Math.max(2, ...y.ticks.map((tick) => formatTick(yAxis, tick).length));
  const left = MARGIN_DP.left + labelLength * CHARACTER_WIDTH_DP + LABEL_GAP_DP;
  const right = size.width - MARGIN_DP.right;
  const x = createScale(xAxis, Math.max(2, Math.floor((right - left) / X_TICK_SPACING_DP)));
  x.scale.range([left, right]);

  return (
    <Svg width={size.width} height={size.height}>
      <ChartText x={MARGIN_DP.left} y={19}>
        {yAxis.unit}
      </ChartText>
      {legend !== undefined && (
        <ChartText x={right} y={19} textAnchor="end">
          {legend}
        </ChartText>
      )}
      {y.ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={y.scale(tick)}
            y2={y.scale(tick)}
            stroke={colors.grid}
            strokeDasharray={[3, 4]}
          />
          <ChartText x={left - LABEL_GAP_DP} y={y.scale(tick) + 4} textAnchor="end">
            {formatTick(yAxis, tick)}
          </ChartText>
        </G>
      ))}
      {x.ticks.map((tick, index) => {
        const isLast = index === x.ticks.length - 1;
        const text = `${formatTick(xAxis, tick)} ${isLast ? xAxis.unit : ''}`.trim();
        const maxCenter = size.width - 6 - (text.length * CHARACTER_WIDTH_DP) / 2;
        return (
          <ChartText
            key={tick}
            x={Math.min(x.scale(tick), maxCenter)}
            y={bottom + 19}
            textAnchor="middle"
          >
            {text}
          </ChartText>
        );
      })}
      {children({ left, right, top, bottom, scaleX: x.scale, scaleY: y.scale })}
    </Svg>
  );
};

/** A panel with labelled axes. */
export const Chart = (props: ChartProps) => (
  <Panel label={props.label} minHeight={props.minHeight}>
    {(size) => <ChartCanvas {...props} size={size} />}
  </Panel>
);
