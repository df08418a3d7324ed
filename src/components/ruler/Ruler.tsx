import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useCalibrationStatus } from '@/components/calibration/useCalibrationStatus';
import { Button } from '@/components/controls/Button';
import { RingButton } from '@/components/controls/RingButton';
import { AppText } from '@/components/display/AppText';
import { createSaveControl } from '@/components/tools/liveControls';
import { StatusIndicators } from '@/components/tools/StatusIndicators';
import type { FormattedValue } from '@/domain/measurements/toolDescription';
import { joinUnit } from '@/domain/numbers/format';
import { rulerDescription } from '@/domain/ruler/description';
import { nudgePosition, type StepSize } from '@/domain/ruler/graduation';
import { createRulerDraft, type RulerScale, selectCardSide } from '@/domain/ruler/scale';
import { type RulerMarker, useRulerMarkers } from '@/hooks/ruler/useRulerMarkers';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';

import { CardCalibrationSheet } from './CardCalibrationSheet';
import { CardInstructions } from './CardInstructions';
import { NudgeButtons } from './NudgeButtons';
import { RulerCanvas } from './RulerCanvas';
import { RulerReadout } from './RulerReadout';

const INITIAL_LENGTH_MM = { metric: 50, imperial: 50.8 };

interface RulerProps {
  scale: RulerScale;
  isCalibrating: boolean;
  onChangeCalibrating: (isCalibrating: boolean) => void;
}

/** The controls stand beside the ruler, which thereby keeps the screen's whole height. */
export const Ruler = ({ scale, isCalibrating, onChangeCalibrating }: RulerProps) => {
  const { dpPerMm } = scale;
  const saveDraft = useSaveMeasurement();
  const appPreferences = useDisplayPreferences();
  const [unitSystem, setUnitSystem] = useState(appPreferences.unitSystem);
  const [rulerLengthDp, setRulerLengthDp] = useState(useWindowDimensions().height);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { start, end } = useRulerMarkers(rulerLengthDp, INITIAL_LENGTH_MM[unitSystem] * dpPerMm);

  const preferences = { ...appPreferences, unitSystem };
  const lengthDp = end.positionDp - start.positionDp;
  const lengthMm = lengthDp / dpPerMm;
  const cardSide = selectCardSide(rulerLengthDp / dpPerMm);
  const stopCalibrating = (): void => onChangeCalibrating(false);
  useBackHandler(isCalibrating ? stopCalibrating : null);

  const calibrationStatus = useCalibrationStatus({
    appliedCalibrations: scale.calibrationSnapshot,
    uncalibratedExplanation:
      'The ticks follow the pixel density that this phone reports, which can be off by a few percent. A bank card corrects that.',
    onCalibrate: () => onChangeCalibrating(true),
  });

  const stepMarker = (marker: RulerMarker, direction: 1 | -1, stepSize?: StepSize): void =>
    marker.moveTo(
      nudgePosition(marker.positionDp / dpPerMm, direction, unitSystem, stepSize) * dpPerMm,
    );

  const formatLength = (distanceDp: number): FormattedValue =>
    rulerDescription.formatValue('length', distanceDp / dpPerMm, 'mm', preferences);

  const formatPosition = (positionDp: number): string => {
    const { text, unit } = formatLength(positionDp);
    return joinUnit(text, unit);
  };

  return (
    <View className="flex-1 flex-row">
      <RulerCanvas
        start={start}
        end={end}
        dpPerMm={dpPerMm}
        unitSystem={unitSystem}
        formatPosition={formatPosition}
        onAdjust={(marker, direction) => stepMarker(marker, direction, 'tickMm')}
        onChangeLength={setRulerLengthDp}
      />
      <View className="flex-1 items-center">
        <View className="w-full max-w-80 flex-1">
          <ScrollView tabIndex={0} contentContainerClassName="grow pt-1">
            {!isCalibrating && <StatusIndicators statuses={[calibrationStatus]} />}
            <View className="grow gap-2 px-4 pb-2">
              <View className="grow justify-center gap-2">
                {isCalibrating ? (
                  <CardInstructions cardSide={cardSide} lengthText={formatPosition(lengthDp)} />
                ) : (
                  <RulerReadout
                    lengthMm={lengthMm}
                    preferences={preferences}
                    onChangeUnitSystem={setUnitSystem}
                  />
                )}
              </View>
              {[start, end].map((marker) => (
                <NudgeButtons
                  key={marker.letter}
                  letter={marker.letter}
                  positionText={formatLength(marker.positionDp).text}
                  onNudge={(direction) => stepMarker(marker, direction)}
                />
              ))}
            </View>
          </ScrollView>
          <View className="pt-1">
            <RingButton
              {...(isCalibrating
                ? { icon: 'check', label: 'Set scale', onPress: () => setIsSheetOpen(true) }
                : createSaveControl(
                    () => saveDraft(createRulerDraft(lengthMm, scale)),
                    lengthMm === 0,
                  ))}
            />
          </View>
          {/* A toast covers this strip, and so leaves the button above it free. */}
          <View className="min-h-[76px] justify-center px-4">
            {isCalibrating ? (
              <Button label="Cancel" onPress={stopCalibrating} />
            ) : (
              <AppText
                variant="caption"
                weight="regular"
                color="secondary"
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                Drag A and B to the ends of the object.
              </AppText>
            )}
          </View>
        </View>
      </View>
      {isSheetOpen && (
        <CardCalibrationSheet
          scale={scale}
          cardSide={cardSide}
          measuredMm={lengthMm}
          onSaved={stopCalibrating}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};
