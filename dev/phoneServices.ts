import { configureDevice } from '@/services/device/configureDevice';
import { createHardwareServices } from '@/services/device/hardwareServices';
import type { Services } from '@/services/services';

import { fakeAds } from './fakes/ads';
import { createFakeBilling } from './fakes/billing';

/** For a development client: the phone's own hardware, with fake ads and billing. */
export const createPhoneServices = (): Services => {
  void configureDevice();
  return { ...createHardwareServices(), ads: fakeAds, billing: createFakeBilling() };
};
