import type { Network } from '@/services/network';

import { deviceControls } from '../simulator/deviceControls';

export const fakeNetwork: Network = {
  subscribe: (listener) => {
    listener(deviceControls.getState().online);
    return deviceControls.subscribe((state, previousState) => {
      if (state.online !== previousState.online) listener(state.online);
    });
  },
};
