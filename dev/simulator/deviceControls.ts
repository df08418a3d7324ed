import { SENSOR_IDS } from '@/domain/sensors';

import { defineControls } from './controls';

export const deviceControls = defineControls('Device', {
  profile: { label: 'Profile', initial: 'android', options: ['android', 'androidFew', 'iphone'] },
  missingSensor: { label: 'Remove a sensor', initial: 'none', options: ['none', ...SENSOR_IDS] },
  stall: { label: 'Stall a sensor', initial: 'none', options: ['none', 'all', ...SENSOR_IDS] },
  probeHangs: { label: 'Sensor probe hangs', initial: false },
  appFault: {
    label: 'App fault (set it in the URL)',
    initial: 'none',
    options: ['none', 'databaseFails', 'databaseIsNewer', 'aboutCrashes'],
  },
  locale: { label: 'Locale', initial: 'en', options: ['en', 'de'] },
  online: { label: 'Network', initial: true },
  foreground: { label: 'App in foreground (off: a call)', initial: true },
});
