const DARK_COLORS = {
  background: '#0a0a0a',
  surface: '#171717',
  control: '#262626',
  selected: '#404040',
  border: '#262626',
  panel: '#000000',
  grid: '#333333',
  idle: '#737373',
  foreground: '#ffffff',
  secondary: '#a3a3a3',
  accent: '#4ade80',
  primary: '#166534',
  onPrimary: '#ffffff',
  warning: '#fbbf24',
  warningSurface: '#3b2205',
  danger: '#f87171',
  dangerSurface: '#3f1010',
};

export type ColorName = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorName, string>;

const SUNLIGHT_COLORS: ThemeColors = {
  background: '#ffffff',
  surface: '#f5f5f5',
  control: '#d4d4d4',
  selected: '#d4d4d4',
  border: '#d4d4d4',
  panel: '#ffffff',
  grid: '#d4d4d4',
  idle: '#737373',
  foreground: '#000000',
  secondary: '#404040',
  accent: '#166534',
  primary: '#166534',
  onPrimary: '#ffffff',
  warning: '#92400e',
  warningSurface: '#fef3c7',
  danger: '#b91c1c',
  dangerSurface: '#fee2e2',
};

export const THEMES = { dark: DARK_COLORS, sunlight: SUNLIGHT_COLORS };

/** React Native selects a custom font's weight by family name. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

/** From this window width, tool screens show the icon rail and side controls. */
export const WIDE_WINDOW_MIN_WIDTH_DP = 700;
