import '@expo/metro-runtime';
import '../global.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '@/App';

import { createBrowserServices } from './browser/services';
import { createPhoneServices } from './phoneServices';
import { Simulator } from './simulator/Simulator';

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

registerRootComponent(() => (
  <>
    <App services={services} />
    <Simulator services={services} />
  </>
));
