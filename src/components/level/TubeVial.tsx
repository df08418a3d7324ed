import { View } from 'react-native';

import { Bubble } from './Bubble';
import { computeBubbleTravel, LEVEL_TOLERANCE_DEG } from './motion';

const MAX_HEIGHT_DP = 72;
const WALL_DP = 5;

interface TubeVialProps {
  length: number;
  /** Positive with the right end raised. */
  angleDeg: number;
}

/** The level of a phone standing on an edge. The bubble fits between the marks when it is level. */
export const TubeVial = ({ length, angleDeg }: TubeVialProps) => {
  const height = Math.min(MAX_HEIGHT_DP, length / 4);
  const bubbleHeight = height - 2 * WALL_DP;
  const bubbleWidth = 1.3 * bubbleHeight;
  const travel = (length - bubbleWidth) / 2 - WALL_DP;
  const markSpacing = bubbleWidth + 2 * travel * computeBubbleTravel(LEVEL_TOLERANCE_DEG);

  return (
    <View
      className="items-center justify-center rounded-full border border-idle bg-surface"
      style={{ width: length, height }}
    >
      <View className="h-full border-x-2 border-foreground" style={{ width: markSpacing }} />
      <Bubble
        width={bubbleWidth}
        height={bubbleHeight}
        isLevel={Math.abs(angleDeg) < LEVEL_TOLERANCE_DEG}
        offsetX={travel * computeBubbleTravel(angleDeg)}
      />
    </View>
  );
};
