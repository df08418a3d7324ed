import { area } from 'd3-shape';
import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { formatFixed } from '@/domain/numbers/format';
import type { HistoryPoint } from '@/domain/signal/scalarMonitor';
import { convertToUnitSystem, getDisplayUnit } from '@/domain/units/unitSystem';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Chart } from './Chart';
import { ChartLine } from './ChartLine';

interface HistoryChartProps {
  label: string;
  /** In `metricUnit`. */
  history: HistoryPoint[];
  metricUnit: string;
  durationS: number;
  legend?: string;
  /** Decimals of the vertical axis labels. By default each has as few as it needs. */
  fractionDigits?: number;
  /** Returns the vertical axis for the extremes of `history`, all in `metricUnit`. */
  getDomain: (minimum: number, maximum: number) => [number, number];
}

/** The time axis grows through these fractions of `durationS` as the history fills. */
const SPAN_FRACTIONS = [1 / 6, 1 / 3, 1 / 2];

/** A slow signal against time, with the latest value at the right edge. */
export const HistoryChart = memo(function HistoryChart({
  label,
  history,
  metricUnit,
  durationS,
  legend,
  fractionDigits,
  getDomain,
}: HistoryChartProps) {
  const colors = useThemeColors();
  const { unitSystem, decimalSeparator } = useDisplayPreferences();
  const convert = (value: number) => convertToUnitSystem(value, metricUnit, unitSystem).value;

  const values = history.map(({ value }) => value);
  const points = history.map(({ ageS, value }) => ({ x: -ageS, y: convert(value) }));
  const latestPoint = points.at(-1);
  const [lower, upper] = latestPoint ? getDomain(Math.min(...values), Math.max(...values)) : [0, 1];

  const oldestAgeS = history[0]?.ageS ?? 0;
  const spanS =
    durationS * (SPAN_FRACTIONS.find((fraction) => oldestAgeS <= fraction * durationS) ?? 1);

  return (
    <Chart
      label={label}
      legend={legend}
      minHeight={160}
      xAxis={{
        domain: [-spanS, 0],
        unit: '',
        ticks: [-spanS, -spanS / 2, 0],
        formatTick: (timeS) => (timeS === 0 ? 'now' : `${-timeS} s ago`),
      }}
      yAxis={{
        domain: [convert(lower), convert(upper)],
        unit: getDisplayUnit(metricUnit, unitSystem),
        isRounded: true,
        formatTick:
          fractionDigits === undefined
            ? undefined
            : (value) => formatFixed(value, fractionDigits, decimalSeparator),
        ticks: latestPoint ? undefined : [],
      }}
    >
      {(plot) => (
        <>
          <Path
            d={
              area<(typeof points)[number]>(
                ({ x }) => plot.scaleX(x),
                plot.bottom,
                ({ y }) => plot.scaleY(y),
              )(points) ?? ''
            }
            fill={colors.accent}
            fillOpacity={0.12}
          />
          <ChartLine plot={plot} points={points} width={2} />
          {latestPoint && (
            <Circle cx={plot.right} cy={plot.scaleY(latestPoint.y)} r={4} fill={colors.accent} />
          )}
        </>
      )}
    </Chart>
  );
});
