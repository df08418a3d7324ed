import { Rect } from 'react-native-svg';

import { Chart } from '@/components/charts/Chart';
import { ChartLine } from '@/components/charts/ChartLine';
import type { VibrationAnalysis } from '@/domain/vibration/analysis';
import type { Baseline } from '@/domain/vibration/baseline';
import { formatVibrationText } from '@/domain/vibration/description';
import { convertHzToRpm } from '@/domain/vibration/values';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

import { type LabeledPeak, PeakMarkers } from './PeakMarkers';

interface SpectrumChartProps {
  analysis: VibrationAnalysis;
  baseline: Baseline | null;
}

// Leaves room for the label above the highest peak.
const HEADROOM_FACTOR = 1.12;

// Sensor noise stays near the axis on the smallest scale.
const MIN_SCALE_MPS2 = 0.02;

const listPoints = ({ stepHz, amplitudesMps2 }: Baseline['spectrum'], maxHz: number) =>
  amplitudesMps2
    .map((y, index) => ({ x: index * stepHz, y }))
    .filter(({ x }) => x <= maxHz + stepHz / 2);

export const SpectrumChart = ({ analysis, baseline }: SpectrumChartProps) => {
  const colors = useThemeColors();
  const preferences = useDisplayPreferences();
  const { usableLimitHz, sampleRateHz } = analysis;

  const showsUnusableBand = analysis.warnings.includes('peakNearNyquist');
  const maxHz = Number((showsUnusableBand ? sampleRateHz / 2 : usableLimitHz).toPrecision(3));
  const points = listPoints(analysis.spectrum, maxHz);
  const baselinePoints = baseline ? listPoints(baseline.spectrum, maxHz) : [];
  const maxMps2 = Math.max(...[...points, ...baselinePoints].map(({ y }) => y));

  const peaks = analysis.peaks.map((peak, rank): LabeledPeak => {
    const frequency = formatVibrationText('dominantFrequency', peak.frequencyHz, preferences);
    const rpm = convertHzToRpm(peak.frequencyHz);
    const speed = formatVibrationText('dominantFrequencyPerMinute', rpm, preferences);
    return { ...peak, label: rank === 0 ? `${frequency} · ${speed}` : frequency };
  });
  const peakList = peaks.map(({ label }) => label).join(', ');
  const legends = [baseline && 'grey: baseline', showsUnusableBand && 'shaded: unreliable'];

  return (
    <Chart
      label={
        peaks.length > 0 ? `Spectrum with peaks at ${peakList}` : 'Spectrum with no clear peak'
      }
      legend={legends.filter(Boolean).join(' · ') || (peaks.length > 0 ? '' : 'no clear peak')}
      minHeight={150}
      xAxis={{ domain: [0, maxHz], unit: 'Hz' }}
      yAxis={{
        domain: [0, Math.max(MIN_SCALE_MPS2, HEADROOM_FACTOR * maxMps2)],
        unit: showsUnusableBand && baseline ? 'm/s²' : 'm/s² RMS',
      }}
    >
      {(plot) => (
        <>
          <Rect
            x={plot.scaleX(usableLimitHz)}
            y={plot.top}
            width={showsUnusableBand ? plot.right - plot.scaleX(usableLimitHz) : 0}
            height={plot.bottom - plot.top}
            fill={colors.warning}
            fillOpacity={0.12}
          />
          <ChartLine plot={plot} points={baselinePoints} color="idle" width={3} />
          <ChartLine plot={plot} points={points} />
          <PeakMarkers plot={plot} peaks={peaks} />
        </>
      )}
    </Chart>
  );
};
