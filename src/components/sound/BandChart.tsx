import { Path } from 'react-native-svg';

import { Chart, type Plot } from '@/components/charts/Chart';
import { BAND_COUNT, findLoudest, type FrequencyLevel } from '@/domain/sound/bands';
import { formatLevel, type LevelScale } from '@/domain/sound/notation';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

import { createFrequencyAxis, createLevelAxis, MIN_CHART_HEIGHT_DP } from './axes';

interface BandChartProps {
  /** Empty while there is no reading. */
  bands: FrequencyLevel[];
  scale: LevelScale;
  topDb: number;
  legend: string;
}

const LEVEL_SPAN_DB = 60;
const BAR_WIDTH_RATIO = 0.76;
const CORNER_RADIUS_DP = 2;

/** Bars are path segments: one native view updates faster than 31. */
const createBarPath = (plot: Plot, index: number, levelDb: number): string => {
  const pitch = (plot.right - plot.left) / BAND_COUNT;
  const width = pitch * BAR_WIDTH_RATIO;
  const left = plot.left + (index + 0.5) * pitch - width / 2;
  const radius = CORNER_RADIUS_DP;
  const cornerY = Math.min(plot.scaleY(levelDb) + radius, plot.bottom);
  const topEdge = `q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}`;
  return `M${left} ${plot.bottom}V${cornerY}${topEdge}V${plot.bottom}Z`;
};

export const BandChart = ({ bands, scale, topDb, legend }: BandChartProps) => {
  const colors = useThemeColors();
  const { decimalSeparator } = useDisplayPreferences();
  const loudestBand = bands.length > 0 ? findLoudest(bands) : null;
  const summary = loudestBand
    ? `loudest at ${loudestBand.frequencyHz} Hz, ${formatLevel(loudestBand.levelDbfs + scale.offsetDb, decimalSeparator)} ${scale.unit}`
    : 'no reading';

  return (
    <Chart
      label={`Third-octave bands: ${summary}`}
      legend={legend}
      xAxis={createFrequencyAxis(decimalSeparator)}
      yAxis={createLevelAxis(topDb, LEVEL_SPAN_DB, scale)}
      minHeight={MIN_CHART_HEIGHT_DP}
    >
      {(plot) => {
        if (loudestBand === null) return null;
        const barPaths = bands.map(({ levelDbfs }, index) =>
          createBarPath(plot, index, levelDbfs + scale.offsetDb),
        );
        return (
          <>
            <Path d={barPaths.join('')} fill={colors.accent} fillOpacity={0.45} />
            <Path d={barPaths[bands.indexOf(loudestBand)]} fill={colors.accent} />
          </>
        );
      }}
    </Chart>
  );
};
