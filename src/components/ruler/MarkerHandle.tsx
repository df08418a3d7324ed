import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import type { RulerMarker } from '@/hooks/ruler/useRulerMarkers';

export const HANDLE_HEIGHT_DP = 48;

const LINE_WIDTH_DP = 1.5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MarkerHandleProps {
  marker: RulerMarker;
  /** The side of the line that the handle is on: outside the measured span. */
  side: 'above' | 'below';
  /** The position, for screen readers. */
  valueText: string;
  /** A screen reader's adjustment, by one tick. */
  onAdjust: (direction: 1 | -1) => void;
}

/** A marker's line, with its handle at the far end so that the finger covers no tick. */
export const MarkerHandle = ({ marker, side, valueText, onAdjust }: MarkerHandleProps) => {
  const { letter, livePositionDp, positionDp, minDp, maxDp, startDrag, endDrag } = marker;
  const dragOriginDp = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`marker${letter}`)
        .minDistance(0)
        .onStart(() => {
          dragOriginDp.set(clamp(livePositionDp.get(), minDp, maxDp));
          scheduleOnRN(startDrag);
        })
        .onUpdate(({ translationY }) => {
          livePositionDp.set(clamp(dragOriginDp.get() + translationY, minDp, maxDp));
        })
        .onEnd(() => scheduleOnRN(endDrag, livePositionDp.get())),
    [letter, dragOriginDp, livePositionDp, minDp, maxDp, startDrag, endDrag],
  );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(livePositionDp.get(), minDp, maxDp) }],
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: 0,
          right: 0,
          top: side === 'above' ? 0 : HANDLE_HEIGHT_DP,
          pointerEvents: 'box-none',
        },
        positionStyle,
      ]}
    >
      <View
        className="absolute inset-x-0 bg-accent"
        style={{
          height: LINE_WIDTH_DP,
          top: (side === 'above' ? HANDLE_HEIGHT_DP : 0) - LINE_WIDTH_DP / 2,
        }}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={`Marker ${letter}`}
          aria-valuemin={Math.round(minDp)}
          aria-valuemax={Math.round(maxDp)}
          aria-valuenow={Math.round(positionDp)}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={{ alignSelf: 'flex-end' }}
        >
          <View
            className={`w-16 flex-row items-center justify-center gap-0.5 bg-primary ${side === 'above' ? 'rounded-t-2xl' : 'rounded-b-2xl'}`}
            style={{ height: HANDLE_HEIGHT_DP }}
          >
            <AppText variant="strong" color="onPrimary" allowFontScaling={false}>
              {letter}
            </AppText>
            <Icon name="unfold-more-horizontal" size={22} color="onPrimary" />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
};
