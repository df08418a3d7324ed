import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/services/network';

// Both fields are optional, and an unknown state counts as offline.
const isOnline = (state: NetworkState): boolean =>
  state.isConnected === true && state.isInternetReachable === true;

export const deviceNetwork: Network = {
  subscribe: (listener) => {
    let isInitialStateNeeded = true;

    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isOnline(state));
    });

    // Android emits changes only. An event that overtakes this query is the newer state.
    void getNetworkStateAsync()
      .then(isOnline, () => false)
      .then((isInitiallyOnline) => {
        if (isInitialStateNeeded) listener(isInitiallyOnline);
      });

    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
