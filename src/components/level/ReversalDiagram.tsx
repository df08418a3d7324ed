import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

interface ReversalDiagramProps {
  isReversed: boolean;
}

/** The phone on its marked spot, seen from above. Decorative: the text gives the same step. */
export const ReversalDiagram = ({ isReversed }: ReversalDiagramProps) => {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center rounded-2xl border border-border bg-panel">
      <Svg width={260} height={140} viewBox="-130 -70 260 140">
        <Rect
          x={-72}
          y={-40}
          width={144}
          height={80}
          rx={16}
          fill="none"
          stroke={colors.idle}
          strokeDasharray={[4, 5]}
        />
        <G transform={`rotate(${isReversed ? 180 : 0})`}>
          <Rect
            x={-64}
            y={-32}
            width={128}
            height={64}
            rx={11}
            fill={colors.surface}
            stroke={colors.foreground}
            strokeWidth={2}
          />
          <Circle cx={54} r={3.5} fill={colors.foreground} />
          <Path
            d="M-28 0H28M17 -11L28 0L17 11"
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
        {isReversed &&
          [0, 180].map((angleDeg) => (
            <Path
              key={angleDeg}
              transform={`rotate(${angleDeg})`}
              d="M90 -34Q108 0 90 34M89 22L90 34L101 29"
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
      </Svg>
    </View>
  );
};
