import { Chart } from '@/components/charts/Chart';
import { ChartLine } from '@/components/charts/ChartLine';
import type { Waveform } from '@/domain/vibration/waveform';

interface WaveformChartProps {
  /** Null draws the axes alone. */
  waveform: Waveform | null;
  durationS: number;
}

// Sensor noise stays small on the smallest scale.
const MIN_SCALE_MPS2 = 0.2;

/** The next of 1, 2, 5, 10..., so that a live chart rarely changes its scale. */
const getScaleMps2 = (peakMps2: number): number => {
  const value = Math.max(peakMps2, MIN_SCALE_MPS2);
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * ([1, 2, 5].find((step) => step * decade >= value) ?? 10);
};

export const WaveformChart = ({ waveform, durationS }: WaveformChartProps) => {
  const points = (waveform?.points ?? []).map(({ timeS, accelerationMps2 }) => ({
    x: timeS,
    y: accelerationMps2,
  }));
  const scale = getScaleMps2(points.reduce((max, { y }) => Math.max(max, Math.abs(y)), 0));

  return (
    <Chart
      label={waveform ? `Waveform of the ${waveform.axisName} axis` : 'Waveform, no samples yet'}
      legend={waveform ? `${waveform.axisName} axis, the strongest` : undefined}
      xAxis={{ domain: [0, durationS], unit: 's' }}
      yAxis={{ domain: [-scale, scale], unit: 'm/s²', ticks: [-scale, 0, scale] }}
      minHeight={150}
    >
      {(plot) => <ChartLine plot={plot} points={points} width={2} />}
    </Chart>
  );
};
