import { Circle, G, Line } from 'react-native-svg';

import { Chart } from '@/components/charts/Chart';
import { ChartLine } from '@/components/charts/ChartLine';
import { ChartText } from '@/components/charts/ChartText';
import {
  formatTrendTime,
  getTrendDomains,
  listTrendTimeTicks,
  type Trend,
} from '@/domain/jobs/trend';
import { useThemeColors } from '@/hooks/useThemeColors';

/** With more samples than this, only the latest and those outside the limit get a marker. */
const MAX_MARKER_COUNT = 30;

interface TrendChartProps {
  trend: Trend;
  label: string;
}

export const TrendChart = ({ trend, label }: TrendChartProps) => {
  const colors = useThemeColors();
  const { samples, referenceLines } = trend;
  const { timeDomainMs, valueDomain } = getTrendDomains(trend);
  const latestSample = samples[samples.length - 1];
  const markedSamples = samples.filter(
    (sample) => samples.length <= MAX_MARKER_COUNT || sample.isOverLimit || sample === latestSample,
  );
  const overLimitCount = samples.filter(({ isOverLimit }) => isOverLimit).length;
  const highestLineValue = Math.max(...referenceLines.map(({ value }) => value));

  return (
    <Chart
      label={`Trend of ${label}: ${samples.length} readings, ${overLimitCount} outside the limit`}
      minHeight={220}
      xAxis={{
        domain: timeDomainMs,
        unit: '',
        ticks: listTrendTimeTicks(timeDomainMs),
        formatTick: (timeMs) => formatTrendTime(timeMs, timeDomainMs),
      }}
      yAxis={{ domain: valueDomain, unit: trend.displayUnit, isRounded: true }}
    >
      {(plot) => (
        <>
          {referenceLines.map(({ kind, value }) => {
            const color = kind === 'limit' ? 'warning' : 'secondary';
            const y = plot.scaleY(value);
            const isLabelAbove = value === highestLineValue && kind === 'limit';
            return (
              <G key={kind}>
                <Line
                  x1={plot.left}
                  x2={plot.right}
                  y1={y}
                  y2={y}
                  stroke={colors[color]}
                  strokeDasharray={[5, 4]}
                />
                <ChartText
                  x={kind === 'limit' ? plot.left + 2 : plot.right}
                  y={isLabelAbove ? y - 6 : y + 15}
                  textAnchor={kind === 'limit' ? 'start' : 'end'}
                  color={color}
                >
                  {kind}
                </ChartText>
              </G>
            );
          })}
          <ChartLine
            plot={plot}
            points={samples.map(({ timeMs, value }) => ({ x: timeMs, y: value }))}
            width={2}
          />
          {markedSamples.map((sample) => {
            const color = sample.isOverLimit ? colors.warning : colors.accent;
            const isFilled = sample.isOverLimit || sample === latestSample;
            return (
              <Circle
                key={sample.measurement.id}
                cx={plot.scaleX(sample.timeMs)}
                cy={plot.scaleY(sample.value)}
                r={4}
                stroke={color}
                strokeWidth={2}
                fill={isFilled ? color : colors.panel}
              />
            );
          })}
        </>
      )}
    </Chart>
  );
};
