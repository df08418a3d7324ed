import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { PointOverview } from '@/domain/jobs/jobOverview';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { ColorName } from '@/theme/tokens';

const HEIGHT_DP = 22;
const BAR_WIDTH_RATIO = 0.86;

// Heights differ too, so that colour never carries the meaning alone.
const getBarStyle = ({ stepStatus, isOverLimit }: PointOverview): [ColorName, number] => {
  if (stepStatus === 'skipped') return ['idle', 4];
  if (stepStatus !== 'saved') return ['selected', 8];
  return isOverLimit ? ['warning', HEIGHT_DP] : ['accent', 14];
};

interface RouteChartProps {
  points: PointOverview[];
}

/** One bar per point of the route. The list below gives the same facts as text. */
export const RouteChart = ({ points }: RouteChartProps) => {
  const colors = useThemeColors();
  const stepPercent = 100 / points.length;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT_DP}>
        {points.map((overview, index) => {
          const [color, heightDp] = getBarStyle(overview);
          return (
            <Rect
              key={overview.point.id}
              x={`${index * stepPercent}%`}
              y={HEIGHT_DP - heightDp}
              width={`${BAR_WIDTH_RATIO * stepPercent}%`}
              height={heightDp}
              rx={2}
              fill={colors[color]}
            />
          );
        })}
      </Svg>
    </View>
  );
};
