import * as Device from 'expo-device';
import { Dimensions, Platform, type ScaledSize } from 'react-native';

import type { ScreenDensity } from '@/services/screenDensity';

import { findAppleScreenWidthIn } from './appleScreens';
import { getScreenDpi } from './fieldSensors';

const getAndroidDpPerInch = ({ width, height, scale }: ScaledSize): number | null => {
  const dpi = getScreenDpi();
  if (!dpi) return null;
  // The ruler runs along the long side.
  return (height >= width ? dpi.ydpi : dpi.xdpi) / scale;
};

// Display Zoom changes the size in points, so the density is derived from the current size.
const getApplePointsPerInch = ({ width, height }: ScaledSize): number | null => {
  const widthIn = findAppleScreenWidthIn(Device.modelId);
  return widthIn === null ? null : Math.min(width, height) / widthIn;
};

export const deviceScreenDensity: ScreenDensity = {
  getMetrics: () => {
    const screen = Dimensions.get('screen');
    return {
      dpPerInch:
        Platform.OS === 'ios' ? getApplePointsPerInch(screen) : getAndroidDpPerInch(screen),
      widthDp: screen.width,
      heightDp: screen.height,
    };
  },
};
