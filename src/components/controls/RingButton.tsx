import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/display/AppText';
import { Icon, type IconName } from '@/components/display/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface RingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** The filled share of the ring, in [0, 1]. A full ring by default. */
  progress?: number;
}

const DIAMETER_DP = 76;
const RING_WIDTH_DP = 3;
const CENTER_DP = DIAMETER_DP / 2;
const RADIUS_DP = CENTER_DP - RING_WIDTH_DP / 2 - 0.5;
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP;

/** The primary action of a tool. */
export const RingButton = ({
  icon,
  label,
  onPress,
  isDisabled = false,
  progress = 1,
}: RingButtonProps) => {
  const colors = useThemeColors();
  const circle = { cx: CENTER_DP, cy: CENTER_DP, r: RADIUS_DP, strokeWidth: RING_WIDTH_DP };

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center gap-1 active:opacity-70"
    >
      <View
        className="items-center justify-center"
        style={{ width: DIAMETER_DP, height: DIAMETER_DP }}
      >
        <View className="absolute inset-0">
          <Svg width={DIAMETER_DP} height={DIAMETER_DP}>
            <Circle {...circle} fill="none" stroke={colors.selected} />
            {!isDisabled && (
              <Circle
                {...circle}
                fill="none"
                stroke={colors.accent}
                strokeDasharray={[CIRCUMFERENCE_DP, CIRCUMFERENCE_DP]}
                strokeDashoffset={CIRCUMFERENCE_DP * (1 - progress)}
                transform={`rotate(-90 ${CENTER_DP} ${CENTER_DP})`}
              />
            )}
          </Svg>
        </View>
        <View
          className={`h-[62px] w-[62px] items-center justify-center rounded-full ${isDisabled ? 'bg-control' : 'bg-primary'}`}
        >
          <Icon name={icon} size={30} color={isDisabled ? 'idle' : 'onPrimary'} />
        </View>
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={isDisabled ? 'secondary' : 'foreground'}
        maxFontSizeMultiplier={1.4}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
};
