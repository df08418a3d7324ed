import { line } from 'd3-shape';
import { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { ColorName } from '@/theme/tokens';

import type { Plot } from './Chart';

interface ChartLineProps {
  plot: Plot;
  /** In axis units; a null `y` is a gap. Reduce a long series to about one point per dp first. */
  points: readonly { x: number; y: number | null }[];
  color?: ColorName;
  width?: number;
}

export const ChartLine = ({ plot, points, color = 'accent', width = 1.5 }: ChartLineProps) => {
  const colors = useThemeColors();
  const path = line<(typeof points)[number]>()
    .defined(({ y }) => y !== null)
    .x(({ x }) => plot.scaleX(x))
    .y(({ y }) => plot.scaleY(y ?? 0))
    .digits(1)(points);

  if (!path) return null;
  return (
    <Path d={path} fill="none" stroke={colors[color]} strokeWidth={width} strokeLinejoin="round" />
  );
};
