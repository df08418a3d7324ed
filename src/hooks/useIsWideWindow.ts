import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_MIN_WIDTH_DP } from '@/theme/tokens';

export const useIsWideWindow = (): boolean =>
  useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH_DP;
