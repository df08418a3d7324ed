import { Text as SvgText, type TextProps } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { type ColorName, FONT_FAMILIES } from '@/theme/tokens';

interface ChartTextProps extends Omit<TextProps, 'color'> {
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
}

/** Text inside a chart or gauge. */
export const ChartText = ({
  color = 'secondary',
  weight = 'regular',
  ...props
}: ChartTextProps) => (
  <SvgText
    fill={useThemeColors()[color]}
    fontFamily={FONT_FAMILIES[weight]}
    fontSize={12}
    {...props}
  />
);
