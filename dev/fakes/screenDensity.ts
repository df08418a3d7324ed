import { Dimensions } from 'react-native';

import type { ScreenDensity } from '@/services/screenDensity';

import { defineControls } from '../simulator/controls';

const screenControls = defineControls('Screen', {
  // An iPhone with 460 pixels per inch at three pixels per point.
  dpPerInch: { label: 'Density (dp per inch; 0 is unknown)', initial: 153.33 },
});

export const fakeScreenDensity: ScreenDensity = {
  getMetrics: () => {
    const { dpPerInch } = screenControls.getState();
    const { width, height } = Dimensions.get('window');
    return { dpPerInch: dpPerInch > 0 ? dpPerInch : null, widthDp: width, heightDp: height };
  },
};
