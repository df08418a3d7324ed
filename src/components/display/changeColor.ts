import type { ColorName } from '@/theme/tokens';

/** Amber for a change against a baseline that is shown as a rise, such as "+20%". */
export const getChangeColor = (changeText: string): ColorName =>
  changeText.startsWith('+') ? 'warning' : 'foreground';
