import { useEffect } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Keeps the screen on while `isEnabled` and this screen is active. */
export const useWakeLock = (isEnabled: boolean): void => {
  const { system } = useServices();
  const isHeld = useIsScreenActive() && isEnabled;
  useEffect(() => (isHeld ? system.acquireWakeLock() : undefined), [isHeld, system]);
};
