import { useSettingsStore } from '@/stores/settings.store';
import { type ThemeColors, THEMES } from '@/theme/tokens';

/** The current theme's colours, for SVG and for props that take no utility class. */
export const useThemeColors = (): ThemeColors => useSettingsStore(({ theme }) => THEMES[theme]);
