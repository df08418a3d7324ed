import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while this screen is on top and the app is in the foreground. */
export const useIsScreenActive = (): boolean => {
  const { appActivity } = useServices().system;
  const isAppActive = useSyncExternalStore(appActivity.subscribe, appActivity.isActive);
  return useIsFocused() && isAppActive;
};
