import { useMemo } from 'react';

import { Chart, type Plot } from '@/components/charts/Chart';
import { ChartLine } from '@/components/charts/ChartLine';
import { ChartText } from '@/components/charts/ChartText';
import { computeSpectrumEnvelope, findLoudest } from '@/domain/sound/bands';
import { formatFrequency, type LevelScale } from '@/domain/sound/notation';
import type { SoundSpectrum } from '@/domain/sound/spectrum';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { createFrequencyAxis, createLevelAxis, MIN_CHART_HEIGHT_DP } from './axes';

interface SpectrumChartProps {
  spectrum: SoundSpectrum | null;
  dominantHz: number | null;
  scale: LevelScale;
  topDb: number;
  legend: string;
}

const LEVEL_SPAN_DB = 80;
const LABEL_GAP_DP = 8;
/** A tone's peak lies within this share of its frequency. */
const PEAK_SEARCH_RATIO = 0.1;

export const SpectrumChart = ({
  spectrum,
  dominantHz,
  scale,
  topDb,
  legend,
}: SpectrumChartProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const envelope = useMemo(() => (spectrum ? computeSpectrumEnvelope(spectrum) : []), [spectrum]);
  const toneText =
    dominantHz === null ? null : `${formatFrequency(dominantHz, decimalSeparator)} Hz`;

  const renderToneLabel = (plot: Plot, toneHz: number) => {
    const nearbyPoints = envelope.filter(
      ({ frequencyHz }) => Math.abs(frequencyHz / toneHz - 1) < PEAK_SEARCH_RATIO,
    );
    if (nearbyPoints.length === 0) return null;
    const x = plot.scaleX(toneHz);
    const isOnRightHalf = x > (plot.left + plot.right) / 2;
    return (
      <ChartText
        x={isOnRightHalf ? x - LABEL_GAP_DP : x + LABEL_GAP_DP}
        y={plot.scaleY(findLoudest(nearbyPoints).levelDbfs + scale.offsetDb) + LABEL_GAP_DP}
        textAnchor={isOnRightHalf ? 'end' : 'start'}
        color="foreground"
        weight="semibold"
      >
        {toneText}
      </ChartText>
    );
  };

  return (
    <Chart
      label={`Spectrum: ${toneText === null ? 'no tone' : `tone at ${toneText}`}`}
      legend={legend}
      xAxis={createFrequencyAxis(decimalSeparator)}
      yAxis={createLevelAxis(topDb, LEVEL_SPAN_DB, scale)}
      minHeight={MIN_CHART_HEIGHT_DP}
    >
      {(plot) => (
        <>
          <ChartLine
            plot={plot}
            points={envelope.map(({ frequencyHz, levelDbfs }) => ({
              x: frequencyHz,
              y: levelDbfs + scale.offsetDb,
            }))}
          />
          {dominantHz !== null && renderToneLabel(plot, dominantHz)}
        </>
      )}
    </Chart>
  );
};
