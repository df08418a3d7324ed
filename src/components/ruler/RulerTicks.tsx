import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import type { UnitSystem } from '@/domain/preferences';
import { listTicks, type Tick } from '@/domain/ruler/graduation';
import { useThemeColors } from '@/hooks/useThemeColors';

const TICK_LENGTH_DP = 40;
const WIDTH_DP = 80;

interface RulerTicksProps {
  lengthDp: number;
  /** Empty space before zero and after the end. */
  marginDp: number;
  dpPerMm: number;
  unitSystem: UnitSystem;
}

export const RulerTicks = memo(function RulerTicks({
  lengthDp,
  marginDp,
  dpPerMm,
  unitSystem,
}: RulerTicksProps) {
  const colors = useThemeColors();
  const ticks = listTicks(lengthDp / dpPerMm, unitSystem);
  const numberedTicks = ticks.filter(({ label }) => label !== null);
  const getY = ({ positionMm }: Tick): number => marginDp + positionMm * dpPerMm;
  const createPath = (pathTicks: Tick[]): string =>
    pathTicks.map((tick) => `M0 ${getY(tick)}h${tick.relativeLength * TICK_LENGTH_DP}`).join('');

  return (
    <Svg width={WIDTH_DP} height={lengthDp + 2 * marginDp} aria-hidden>
      <Path d={createPath(ticks)} stroke={colors.secondary} />
      <Path d={createPath(numberedTicks)} stroke={colors.foreground} strokeWidth={1.5} />
      {numberedTicks.map((tick) => (
        <ChartText
          key={tick.label}
          x={TICK_LENGTH_DP - 8}
          y={getY(tick) - 6}
          fontSize={14}
          weight="medium"
          color="foreground"
        >
          {tick.label}
        </ChartText>
      ))}
    </Svg>
  );
});
