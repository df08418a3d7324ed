import { memo } from 'react';
import Svg, { G, Line } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import {
  EXPOSURE_SCALES,
  type ExposureParameter,
  formatNominalValue,
  STEPS_PER_STOP,
} from '@/domain/exposure/scales';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useThemeColors } from '@/hooks/useThemeColors';

export const STEP_WIDTH_DP = 18;
export const SCALE_HEIGHT_DP = 42;
/** Room for the first and last labels. */
export const SCALE_MARGIN_DP = 30;

interface ScaleTicksProps {
  parameter: ExposureParameter;
}

/** The whole scale, with a labelled tick at each full stop. */
export const ScaleTicks = memo(function ScaleTicks({ parameter }: ScaleTicksProps) {
  const colors = useThemeColors();
  const { decimalSeparator } = useDisplayPreferences();
  const { nominalValues, originIndex } = EXPOSURE_SCALES[parameter];
  const width = (nominalValues.length - 1) * STEP_WIDTH_DP + 2 * SCALE_MARGIN_DP;

  return (
    <Svg width={width} height={SCALE_HEIGHT_DP}>
      {nominalValues.map((value, index) => {
        const x = SCALE_MARGIN_DP + index * STEP_WIDTH_DP;
        const isFullStop = (index - originIndex) % STEPS_PER_STOP === 0;
        return (
          <G key={index}>
            <Line
              x1={x}
              x2={x}
              y1={2}
              y2={isFullStop ? 20 : 12}
              stroke={isFullStop ? colors.secondary : colors.idle}
              strokeWidth={isFullStop ? 1.5 : 1}
            />
            {isFullStop && (
              <ChartText x={x} y={38} textAnchor="middle">
                {formatNominalValue(parameter, value, decimalSeparator)}
              </ChartText>
            )}
          </G>
        );
      })}
    </Svg>
  );
});
