import { Circle, G, Rect } from 'react-native-svg';

import type { Plot } from '@/components/charts/Chart';
import { ChartText } from '@/components/charts/ChartText';
import type { VibrationPeak } from '@/domain/vibration/spectrum';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface LabeledPeak extends VibrationPeak {
  label: string;
}

interface PeakMarkersProps {
  plot: Plot;
  /** Largest first. */
  peaks: LabeledPeak[];
}

interface Marker {
  label: string;
  x: number;
  y: number;
  labelLeft: number;
  labelTop: number;
  labelWidth: number;
}

const CHARACTER_WIDTH_DP = 6.6;
const LABEL_HEIGHT_DP = 16;
const LABEL_GAP_DP = 6;

const areLabelsOverlapping = (a: Marker, b: Marker): boolean =>
  Math.abs(a.labelTop - b.labelTop) < LABEL_HEIGHT_DP &&
  a.labelLeft < b.labelLeft + b.labelWidth &&
  b.labelLeft < a.labelLeft + a.labelWidth;

/** Centers each label above its peak. One that would cover another moves down, beside its peak. */
const layOutMarkers = (plot: Plot, peaks: LabeledPeak[]): Marker[] => {
  const markers: Marker[] = [];
  for (const { label, frequencyHz, rmsMps2 } of peaks) {
    const x = plot.scaleX(frequencyHz);
    const y = plot.scaleY(rmsMps2);
    const labelWidth = label.length * CHARACTER_WIDTH_DP + LABEL_GAP_DP;
    const clampLeft = (left: number): number =>
      Math.max(plot.left, Math.min(left, plot.right - labelWidth));
    const labelTop = y - LABEL_GAP_DP - LABEL_HEIGHT_DP;
    const marker = { label, x, y, labelWidth, labelTop, labelLeft: clampLeft(x - labelWidth / 2) };

    while (markers.some((other) => areLabelsOverlapping(marker, other))) {
      marker.labelLeft = clampLeft(x + LABEL_GAP_DP);
      if (markers.some((other) => areLabelsOverlapping(marker, other))) {
        marker.labelTop += LABEL_HEIGHT_DP;
      }
    }
    markers.push(marker);
  }
  return markers;
};

export const PeakMarkers = ({ plot, peaks }: PeakMarkersProps) => {
  const colors = useThemeColors();
  return layOutMarkers(plot, peaks).map((marker, rank) => (
    <G key={marker.label}>
      <Circle cx={marker.x} cy={marker.y} r={3} fill={colors.accent} />
      <Rect
        x={marker.labelLeft}
        y={marker.labelTop}
        width={marker.labelWidth}
        height={LABEL_HEIGHT_DP}
        rx={4}
        fill={colors.panel}
        fillOpacity={0.8}
      />
      <ChartText
        x={marker.labelLeft + marker.labelWidth / 2}
        y={marker.labelTop + 12}
        textAnchor="middle"
        color={rank === 0 ? 'foreground' : 'secondary'}
        weight={rank === 0 ? 'semibold' : 'medium'}
      >
        {marker.label}
      </ChartText>
    </G>
  ));
};
