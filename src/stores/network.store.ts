import { create } from 'zustand';

interface NetworkState {
  /** false until the system has reported a connection. */
  isOnline: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({ isOnline: false }));
