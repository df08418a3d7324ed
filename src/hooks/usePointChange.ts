import { useEffect, useEffectEvent, useRef } from 'react';

import { useActivePoint } from './useActivePoint';

/**
 * Calls `onChange` when the active point changes from one point to another, so that a tool can
 * discard what it measured at the previous one. Choosing a first point, or no point, is no change.
 */
export const usePointChange = (onChange: () => void): void => {
  const pointId = useActivePoint()?.id ?? null;
  const previousPointIdRef = useRef(pointId);
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    if (pointId === null) return;
    const previousPointId = previousPointIdRef.current;
    previousPointIdRef.current = pointId;
    if (previousPointId !== null && previousPointId !== pointId) notifyChange();
  }, [pointId]);
};
