import { THEMES } from '@/theme/tokens';

/** Marks on a photo keep the dark theme's bright colours, whichever theme the app has. */
export const OVERLAY_COLORS = THEMES.dark;
