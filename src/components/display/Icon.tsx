import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({ name, size = 24, color = 'foreground' }: IconProps) => (
  <MaterialCommunityIcons name={name} size={size} color={useThemeColors()[color]} aria-hidden />
);
