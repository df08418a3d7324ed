import { create } from 'zustand';

import type { RawLight } from '@/domain/light/illuminance';

interface SurveyStore {
  spots: RawLight[];
  /** The point that was active when the last spot was added, else the first one chosen since. */
  pointId: string | null;
}

/** The unsaved light survey. It outlives the screen, so that leaving by mistake loses nothing. */
export const useSurveyStore = create<SurveyStore>(() => ({ spots: [], pointId: null }));
