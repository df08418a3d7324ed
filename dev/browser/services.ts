import { probeSensors } from '@/actions/probeSensors';
import { NewerDatabaseError } from '@/database/migrations';
import { createDatabase, type Database } from '@/services/database';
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

/** The real expo-sqlite, unless a launch fault is simulated. */
const createBrowserDatabase = (): Database => {
  const { appFault } = deviceControls.getState();
  if (appFault === 'databaseFails') {
    return createDatabase(() => Promise.reject(new Error('Simulated SQLITE_CANTOPEN')));
  }
  if (appFault === 'databaseIsNewer') {
    return createDatabase(() => Promise.reject(new NewerDatabaseError(99)));
  }
  return createDeviceDatabase();
};

export const createBrowserServices = (): Services => {
  applyUrlControls();
  const files = createFakeFiles({
    persistence: browserFilePersistence,
    chooseFile: chooseBrowserFile,
  });
  const services = createSimulatedServices(createBrowserDatabase(), files, downloadFile);
  // A phone's sensors change only between launches; the simulator's change at once.
  deviceControls.subscribe(() => probeSensors(services));
  return services;
};
