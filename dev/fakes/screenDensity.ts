import type { ScreenDensity } from '@/services/screenDensity';

import { defineControls } from '../simulator/controls';

/** A 6.1-inch phone, whatever the size of the browser window. */
const SCREEN_SIZE = { widthDp: 390, heightDp: 844 };

const screenControls = defineControls('Screen', {
  // An iPhone with 460 pixels per inch at three pixels per point.
  dpPerInch: { label: 'Density (dp per inch; 0 is unknown)', initial: 153.33 },
});

export const fakeScreenDensity: ScreenDensity = {
  getMetrics: () => {
    const { dpPerInch } = screenControls.getState();
    return { dpPerInch: dpPerInch > 0 ? dpPerInch : null, ...SCREEN_SIZE };
  },
};
