import { useEffect, useRef } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { computeTurnDeg } from '@/domain/level/heading';
import { DISPLAY_INTERVAL_MS } from '@/hooks/displayTicker';

// Longer than the interval between readings, so that motion does not pause when one is late.
const TIMING = { duration: 1.5 * DISPLAY_INTERVAL_MS, easing: Easing.linear };

/** The angle at which a bubble has covered half of its travel. */
const HALF_TRAVEL_DEG = 2;

/** A reading within this angle shows as 0.0° or 0.1°. */
export const LEVEL_TOLERANCE_DEG = 0.15;

/** In (−1, 1). Most sensitive near level, and never pinned at the rim. */
export const computeBubbleTravel = (angleDeg: number): number =>
  angleDeg / (Math.abs(angleDeg) + HALF_TRAVEL_DEG);

/** Follows `target` on the UI thread, which fills in the frames between two readings. */
export const useAnimatedNumber = (target: number): SharedValue<number> => {
  const value = useSharedValue(target);
  useEffect(() => value.set(withTiming(target, TIMING)), [value, target]);
  return value;
};

/** Follows `targetDeg` by the shortest path, so the result is not limited to [0, 360). */
export const useAnimatedHeading = (targetDeg: number): SharedValue<number> => {
  const headingDeg = useSharedValue(targetDeg);
  const unwrappedDegRef = useRef(targetDeg);
  useEffect(() => {
    unwrappedDegRef.current += computeTurnDeg(unwrappedDegRef.current, targetDeg);
    headingDeg.set(withTiming(unwrappedDegRef.current, TIMING));
  }, [headingDeg, targetDeg]);
  return headingDeg;
};
