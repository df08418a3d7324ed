import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { deviceAds } from '@/services/device/ads';
import { createDeviceBilling } from '@/services/device/billing';
import { configureDevice } from '@/services/device/configureDevice';
import { createHardwareServices } from '@/services/device/hardwareServices';
import type { Services } from '@/services/services';

const services: Services = {
  ...createHardwareServices(),
  ads: deviceAds,
  billing: createDeviceBilling(),
};

void configureDevice();

registerRootComponent(() => <App services={services} />);
