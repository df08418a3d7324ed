import { readdirSync } from 'node:fs';
import path from 'node:path';

const STORES_DIRECTORY = path.join(__dirname, '../../src/stores');

/** Returns every zustand store to its initial state, as a new launch of the app would. */
export const resetStores = () => {
  for (const fileName of readdirSync(STORES_DIRECTORY)) {
    if (!fileName.endsWith('.store.ts')) continue;
    const storeModule = jest.requireActual(path.join(STORES_DIRECTORY, fileName));
    for (const store of Object.values(storeModule)) {
      if (store.getInitialState) store.setState(store.getInitialState(), true);
    }
  }
};
