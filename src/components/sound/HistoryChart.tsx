import { Line } from 'react-native-svg';

import { Chart } from '@/components/charts/Chart';
import { ChartLine } from '@/components/charts/ChartLine';
import { HISTORY_DURATION_S, HISTORY_INTERVAL_S } from '@/domain/sound/levelDetector';
import { formatElapsedTime, getLevelSymbols, type LevelScale } from '@/domain/sound/notation';
import type { SoundResult } from '@/domain/sound/result';
import { useThemeColors } from '@/hooks/useThemeColors';

import {
  createLevelAxis,
  EMPTY_LEVEL_DBFS,
  getAxisBottomDb,
  getAxisTopDb,
  MIN_CHART_HEIGHT_DP,
} from './axes';

interface HistoryChartProps {
  result: SoundResult | null;
  scale: LevelScale;
}

const TIME_SPANS_S = [10, 30, HISTORY_DURATION_S];
const MIN_LEVEL_SPAN_DB = 30;

export const HistoryChart = ({ result, scale }: HistoryChartProps) => {
  const colors = useThemeColors();
  const historyDbfs = result?.historyDbfs ?? [];
  const elapsedS = result?.durationS ?? 0;
  const spanS = TIME_SPANS_S.find((limitS) => elapsedS <= limitS) ?? HISTORY_DURATION_S;
  const startS = Math.max(0, elapsedS - spanS);

  const shownLevelsDbfs = [result?.leqDbfs ?? EMPTY_LEVEL_DBFS, ...historyDbfs];
  const topDb = getAxisTopDb(Math.max(...shownLevelsDbfs), scale);
  const bottomDb = getAxisBottomDb(Math.min(...shownLevelsDbfs), scale);

  return (
    <Chart
      label={`Level history of the last ${Math.round(elapsedS - startS)} seconds`}
      legend={result ? `dashed: ${getLevelSymbols(result.weighting).leq}` : undefined}
      xAxis={{ domain: [startS, startS + spanS], unit: '', formatTick: formatElapsedTime }}
      yAxis={createLevelAxis(topDb, Math.max(topDb - bottomDb, MIN_LEVEL_SPAN_DB), scale)}
      minHeight={MIN_CHART_HEIGHT_DP}
    >
      {(plot) =>
        result && (
          <>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={plot.scaleY(result.leqDbfs + scale.offsetDb)}
              y2={plot.scaleY(result.leqDbfs + scale.offsetDb)}
              stroke={colors.secondary}
              strokeDasharray={[6, 4]}
            />
            <ChartLine
              plot={plot}
              width={2}
              points={historyDbfs.map((levelDbfs, index) => ({
                x: startS + (index + 1) * HISTORY_INTERVAL_S,
                y: levelDbfs + scale.offsetDb,
              }))}
            />
          </>
        )
      }
    </Chart>
  );
};
