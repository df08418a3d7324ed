import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { STEP_WIDTH_DP } from './ScaleTicks';

const SNAP_TIMING = { duration: 160 };
/** A mostly vertical drag scrolls the screen instead. */
const ACTIVATION_DISTANCE_DP = 8;

interface ScaleGestureOptions {
  index: number;
  maxIndex: number;
  widthDp: number;
  isEnabled: boolean;
  /** Receives an integer in [0, maxIndex]. */
  onChange: (index: number) => void;
}

interface ScaleGesture {
  gesture: ComposedGesture;
  /** The fractional index under the centre mark. */
  position: SharedValue<number>;
}

/** Dragging slides the scale and snaps it to a step; a tap selects the step under the finger. */
export const useScaleGesture = ({
  index,
  maxIndex,
  widthDp,
  isEnabled,
  onChange,
}: ScaleGestureOptions): ScaleGesture => {
  const position = useSharedValue(index);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) position.set(withTiming(index, SNAP_TIMING));
  }, [index, isDragging, position]);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onStart(() => isDragging.set(true))
    .onChange(({ changeX }) => {
      const previousIndex = Math.round(position.get());
      position.set(clamp(position.get() - changeX / STEP_WIDTH_DP, 0, maxIndex));
      const nextIndex = Math.round(position.get());
      if (nextIndex !== previousIndex) scheduleOnRN(onChange, nextIndex);
    })
    .onEnd(() => {
      const finalIndex = Math.round(position.get());
      isDragging.set(false);
      position.set(withTiming(finalIndex, SNAP_TIMING));
      scheduleOnRN(onChange, finalIndex);
    });

  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(ACTIVATION_DISTANCE_DP)
    .onEnd(({ x }, isSuccessful) => {
      const tappedIndex = Math.round(position.get() + (x - widthDp / 2) / STEP_WIDTH_DP);
      if (isSuccessful) scheduleOnRN(onChange, clamp(tappedIndex, 0, maxIndex));
    });

  return { gesture: Gesture.Race(pan, tap), position };
};
