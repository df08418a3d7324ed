import { useEffect } from 'react';

import { createSurveyDraft } from '@/domain/light/drafts';
import { calibrateLux, type RawLight } from '@/domain/light/illuminance';
import { summarizeSurvey, type SurveySummary } from '@/domain/light/survey';
import { useActivePoint } from '@/hooks/useActivePoint';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';
import { useServices } from '@/hooks/useServices';
import { useSurveyStore } from '@/stores/survey.store';
import { dismissToast, showToast } from '@/stores/toast.store';

import { useLuxCalibration } from './useLightReading';

export interface Survey {
  /** Calibrated, in the order taken. */
  spotsLux: number[];
  summary: SurveySummary | null;
  addSpot: (spot: RawLight) => void;
  removeLastSpot: () => void;
  clear: () => void;
  save: () => void;
}

export const useSurvey = (): Survey => {
  const { haptics } = useServices().system;
  const { luxFactor, calibrationSnapshot } = useLuxCalibration();
  const saveDraft = useSaveMeasurement();
  const pointId = useActivePoint()?.id ?? null;
  const stored = useSurveyStore();

  // `usePointChange` does not serve here: the point can also change while the screen is closed.
  useEffect(() => {
    if (stored.pointId === null && pointId !== null) useSurveyStore.setState({ pointId });
  }, [stored.pointId, pointId]);

  const isFromOtherPoint =
    pointId !== null && stored.pointId !== null && stored.pointId !== pointId;
  const spots = isFromOtherPoint ? [] : stored.spots;
  const summary = summarizeSurvey(spots, luxFactor);
  const setSpots = (newSpots: RawLight[]): void =>
    useSurveyStore.setState({ spots: newSpots, pointId });
  const restoreSpots = (): void => setSpots(spots);

  return {
    spotsLux: spots.map(({ rawLux }) => calibrateLux(rawLux, luxFactor)),
    summary,
    addSpot: ({ rawLux, isSaturated }) => {
      haptics.playTick();
      // The Undo of an earlier survey would replace this one.
      dismissToast();
      setSpots([...spots, { rawLux, isSaturated }]);
    },
    removeLastSpot: () => setSpots(spots.slice(0, -1)),
    clear: () => {
      setSpots([]);
      showToast({
        tone: 'info',
        message: 'Spots cleared',
        actions: [{ label: 'Undo', onPress: restoreSpots }],
      });
    },
    save: async () => {
      if (summary === null) return;
      const draft = createSurveyDraft(summary, calibrationSnapshot);
      const { status } = await saveDraft(draft, { onUndo: restoreSpots });
      if (status === 'saved') setSpots([]);
    },
  };
};
