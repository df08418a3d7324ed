import { Text, type TextProps, type TextStyle } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { type ColorName, FONT_FAMILIES } from '@/theme/tokens';

type FontWeight = keyof typeof FONT_FAMILIES;

const VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, weight: 'semibold', letterSpacing: -0.5 },
  value: { fontSize: 22, lineHeight: 28, weight: 'semibold', letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, weight: 'semibold', letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 19, weight: 'medium', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium', letterSpacing: 0 },
} as const;

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  /** Digits of equal width, so that a changing number stays in position. Always on for 'value'. */
  isNumeric?: boolean;
}

/** All text of the app. Size, weight and colour are props; `className` is for layout. */
export const AppText = ({
  variant = 'body',
  color = 'foreground',
  weight,
  isNumeric = variant === 'value',
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useThemeColors();
  const { weight: variantWeight, ...metrics } = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        { ...metrics, color: colors[color], fontFamily: FONT_FAMILIES[weight ?? variantWeight] },
        isNumeric && TABULAR_NUMERALS,
        style,
      ]}
    />
  );
};
