import { useCallback, useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { subscribeToDisplayTicks } from '@/hooks/displayTicker';

/** Positions are in dp from the ruler's zero, so a marker stays put when the scale changes. */
export interface RulerMarker {
  letter: string;
  /** Written by the drag gesture on the UI thread. */
  livePositionDp: SharedValue<number>;
  positionDp: number;
  minDp: number;
  maxDp: number;
  /** Limits `positionDp` to the marker's range. */
  moveTo: (positionDp: number) => void;
  startDrag: () => void;
  endDrag: (positionDp: number) => void;
}

interface RulerMarkers {
  start: RulerMarker;
  end: RulerMarker;
}

const useMarkerPosition = (letter: string, initialDp: number) => {
  const livePositionDp = useSharedValue(initialDp);
  const [positionDp, setPositionDp] = useState(initialDp);
  const [isDragging, setIsDragging] = useState(false);

  // React follows a drag at the display rate, not at that of touch events.
  useEffect(() => {
    if (!isDragging) return undefined;
    return subscribeToDisplayTicks(() => setPositionDp(livePositionDp.get()));
  }, [isDragging, livePositionDp]);

  return {
    letter,
    livePositionDp,
    positionDp,
    setPosition: (newPositionDp: number): void => {
      livePositionDp.set(newPositionDp);
      setPositionDp(newPositionDp);
    },
    startDrag: useCallback(() => setIsDragging(true), []),
    endDrag: useCallback((finalPositionDp: number) => {
      setIsDragging(false);
      setPositionDp(finalPositionDp);
    }, []),
  };
};

const createMarker = (
  { setPosition, positionDp, ...dragState }: ReturnType<typeof useMarkerPosition>,
  minDp: number,
  maxDp: number,
): RulerMarker => {
  const clampPosition = (valueDp: number): number => Math.min(Math.max(valueDp, minDp), maxDp);
  return {
    ...dragState,
    minDp,
    maxDp,
    positionDp: clampPosition(positionDp),
    moveTo: (valueDp) => setPosition(clampPosition(valueDp)),
  };
};

/** Two markers on a ruler of `rulerLengthDp`. The start marker cannot pass the end marker. */
export const useRulerMarkers = (rulerLengthDp: number, initialLengthDp: number): RulerMarkers => {
  const startPosition = useMarkerPosition('A', 0);
  const endPosition = useMarkerPosition('B', initialLengthDp);
  const start = createMarker(startPosition, 0, Math.min(endPosition.positionDp, rulerLengthDp));

  return {
    start,
    end: createMarker(endPosition, start.positionDp, rulerLengthDp),
  };
};
