import { create } from 'zustand';

interface DataStore {
  /** Increases with each write to the database, so that screens on top of it reload. */
  revision: number;
}

export const useDataStore = create<DataStore>(() => ({ revision: 0 }));

export const markDataChanged = (): void =>
  useDataStore.setState(({ revision }) => ({ revision: revision + 1 }));
