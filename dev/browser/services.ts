import { probeSensors } from '@/actions/probeSensors';
import { createDeviceDatabase } from '@/services/device/database';
import type { Services } from '@/services/services';

import { createFakeFiles } from '../fakes/files';
import { createSimulatedServices } from '../simulatedServices';
import { findControlGroup, parseControlValue } from '../simulator/controls';
import { deviceControls } from '../simulator/deviceControls';
import { browserFilePersistence, chooseBrowserFile, downloadFile } from './files';

/** Applies each URL parameter that names a simulator control, such as `?profile=iphone`. */
const applyUrlControls = (): void => {
  for (const [key, text] of new URLSearchParams(window.location.search)) {
    const group = findControlGroup(key);
    group?.store.setState({ [key]: parseControlValue(key, group.controls[key], text) });
  }
};

export const createBrowserServices = (): Services => {
  applyUrlControls();
  const files = createFakeFiles({
    persistence: browserFilePersistence,
    chooseFile: chooseBrowserFile,
  });
  const services = createSimulatedServices(createDeviceDatabase(), files, downloadFile);
  // A phone's sensors change only between launches; the simulator's change at once.
  deviceControls.subscribe(() => probeSensors(services));
  return services;
};
