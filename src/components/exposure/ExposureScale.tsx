import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/display/AppText';
import { describeRangeMiss, describeSolution, PARAMETER_LABELS } from '@/domain/exposure/describe';
import type { ExposureSolution } from '@/domain/exposure/exposure';
import { EXPOSURE_SCALES, type ExposureParameter } from '@/domain/exposure/scales';
import { MISSING_VALUE } from '@/domain/numbers/format';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { EdgeFade } from './EdgeFade';
import { SCALE_HEIGHT_DP, SCALE_MARGIN_DP, ScaleTicks, STEP_WIDTH_DP } from './ScaleTicks';
import { useScaleGesture } from './useScaleGesture';

interface ExposureScaleProps {
  parameter: ExposureParameter;
  index: number;
  /** The app solves this parameter, so the user cannot set it. */
  isSolved: boolean;
  /** Null without a light level. */
  solution: ExposureSolution | null;
  onChange: (index: number) => void;
}

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const TONES = {
  set: { borderClass: 'border-transparent', color: 'foreground', markClass: 'bg-accent' },
  solved: { borderClass: 'border-accent', color: 'accent', markClass: 'bg-accent' },
  outOfRange: { borderClass: 'border-warning', color: 'warning', markClass: 'bg-warning' },
  tooDark: { borderClass: 'border-warning', color: 'warning', markClass: 'bg-transparent' },
  noLight: { borderClass: 'border-selected', color: 'secondary', markClass: 'bg-transparent' },
} as const;

/** A third-stop scale that slides under a fixed mark. */
export const ExposureScale = ({
  parameter,
  index,
  isSolved,
  solution,
  onChange,
}: ExposureScaleProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const [widthDp, setWidthDp] = useState(0);
  const maxIndex = EXPOSURE_SCALES[parameter].nominalValues.length - 1;
  const { gesture, position } = useScaleGesture({
    index,
    maxIndex,
    widthDp,
    isEnabled: !isSolved,
    onChange,
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -SCALE_MARGIN_DP - position.get() * STEP_WIDTH_DP }],
  }));

  const label = PARAMETER_LABELS[parameter];
  const shownSolution = isSolved ? solution : ({ status: 'solved', index } as const);
  const text = shownSolution && describeSolution(parameter, shownSolution, decimalSeparator);
  const rangeMiss =
    shownSolution?.status === 'outOfRange'
      ? describeRangeMiss(parameter, shownSolution, decimalSeparator)
      : undefined;
  const tone = TONES[isSolved ? (solution?.status ?? 'noLight') : 'set'];

  const accessibilityProps: ViewProps = isSolved
    ? {
        role: 'group',
        'aria-label': `${label}: ${text ?? 'no reading'}`,
        accessibilityHint: rangeMiss,
      }
    : {
        role: 'slider',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': maxIndex,
        'aria-valuenow': index,
        'aria-valuetext': text ?? undefined,
        accessibilityActions: ADJUSTMENT_ACTIONS,
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
          const nextIndex = index + (actionName === 'increment' ? 1 : -1);
          if (nextIndex >= 0 && nextIndex <= maxIndex) onChange(nextIndex);
        },
      };

  return (
    <View
      accessible
      {...accessibilityProps}
      className={`grow justify-center rounded-2xl border-2 bg-surface pt-2 ${tone.borderClass}`}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3.5">
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
        <AppText variant="value" color={tone.color}>
          {text ?? MISSING_VALUE}
        </AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          aria-hidden
          collapsable={false}
          testID={`${parameter}-scale`}
          className="mx-2 overflow-hidden py-1"
          style={{ height: SCALE_HEIGHT_DP + 8 }}
          onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}
        >
          <Animated.View style={[{ position: 'absolute', top: 4, left: '50%' }, slideStyle]}>
            <ScaleTicks parameter={parameter} />
          </Animated.View>
          <EdgeFade />
          <View className={`h-6 w-1 self-center rounded-full ${tone.markClass}`} />
        </View>
      </GestureDetector>
      {rangeMiss && (
        <AppText variant="label" weight="regular" className="px-3.5 pb-2.5">
          {rangeMiss}
        </AppText>
      )}
    </View>
  );
};
