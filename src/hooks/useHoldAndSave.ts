import { useState } from 'react';

import type { MeasurementDraft } from '@/domain/measurements/measurement';

import { usePointChange } from './usePointChange';
import { useSaveMeasurement } from './useSaveMeasurement';
import { useServices } from './useServices';

export interface HoldAndSave<Reading> {
  /** The held reading, else the live one. Show this, and nothing from the live state. */
  reading: Reading | null;
  isHeld: boolean;
  /** Freezes `reading`, without a haptic tick. */
  hold: (reading: Reading) => void;
  release: () => void;
  toggleHold: () => void;
  /** Stores what is on screen. A failure holds it, so that Save can be tried again. */
  save: () => void;
}

interface HeldReading<Reading> {
  reading: Reading;
  heldAt: string;
}

/**
 * Hold and Save for a live tool. `liveReading` must carry everything that `createDraft` needs,
 * the calibration applied to it included, because either can change while a reading is held.
 */
export const useHoldAndSave = <Reading>(
  liveReading: Reading | null,
  createDraft: (reading: Reading) => MeasurementDraft,
): HoldAndSave<Reading> => {
  const { haptics } = useServices().system;
  const saveDraft = useSaveMeasurement();
  const [held, setHeld] = useState<HeldReading<Reading> | null>(null);

  const reading = held?.reading ?? liveReading;
  const release = (): void => setHeld(null);
  const hold = (readingToHold: Reading): void =>
    setHeld({ reading: readingToHold, heldAt: new Date().toISOString() });

  usePointChange(release);

  const toggleHold = (): void => {
    haptics.playTick();
    if (held === null && liveReading !== null) hold(liveReading);
    else release();
  };

  const save = async (): Promise<void> => {
    if (reading === null) return;
    const result = await saveDraft({ takenAt: held?.heldAt, ...createDraft(reading) });
    if (result.status === 'failed' && held === null) hold(reading);
  };

  return { reading, isHeld: held !== null, hold, release, toggleHold, save };
};
