import { create } from 'zustand';

interface SaveStore {
  /** The `performance.now()` time before which Save does nothing. */
  lockedUntilMs: number;
  /** The entry whose note editor is open. */
  noteTarget: { id: string; note: string } | null;
}

export const useSaveStore = create<SaveStore>(() => ({ lockedUntilMs: 0, noteTarget: null }));
