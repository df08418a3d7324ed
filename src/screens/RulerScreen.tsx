import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { StateMessage } from '@/components/feedback/StateMessage';
import { OptionSheet, type SheetOption } from '@/components/layout/OptionSheet';
import { Ruler } from '@/components/ruler/Ruler';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { useRulerScale } from '@/hooks/ruler/useRulerScale';
import { useWakeLock } from '@/hooks/useWakeLock';

export const RulerScreen = () => {
  const { calibrate } = useLocalSearchParams();
  const scale = useRulerScale();
  const [isCalibrating, setIsCalibrating] = useState(Boolean(calibrate));
  const [sheet, setSheet] = useState<'options' | 'rulerScale' | 'screenDiagonalIn' | null>(null);
  useWakeLock(scale !== null);

  const closeSheet = (): void => setSheet(null);
  const openDiagonalSheet = (): void => setSheet('screenDiagonalIn');

  const options: SheetOption[] = [
    {
      icon: 'credit-card-outline',
      label: 'Check against a bank card',
      description: 'Or any object of known length',
      onSelect: () => setIsCalibrating(true),
    },
    {
      icon: 'keyboard-outline',
      label: 'Type the ruler scale',
      onSelect: () => setSheet('rulerScale'),
    },
    {
      icon: 'arrow-expand',
      label: 'Enter the screen diagonal',
      description: 'When the ruler is off by more than 20%',
      onSelect: openDiagonalSheet,
    },
  ];

  return (
    <ToolLayout
      toolId="ruler"
      isScrollable={false}
      actions={
        scale
          ? [
              {
                icon: 'tune-variant',
                label: 'Ruler calibration',
                onPress: () => setSheet('options'),
              },
            ]
          : []
      }
    >
      {scale ? (
        <Ruler scale={scale} isCalibrating={isCalibrating} onChangeCalibrating={setIsCalibrating} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <StateMessage
            icon="arrow-expand"
            title="Screen size needed"
            message="This phone does not report a usable pixel density. Enter its screen diagonal once, and the ruler is drawn true to size."
            actions={[{ label: 'Enter the screen diagonal', onPress: openDiagonalSheet }]}
          />
        </ScrollView>
      )}
      {sheet === 'options' && (
        <OptionSheet title="Ruler calibration" options={options} onClose={closeSheet} />
      )}
      {sheet !== null && sheet !== 'options' && (
        <CalibrationSheet calibrationKey={sheet} onClose={closeSheet} />
      )}
    </ToolLayout>
  );
};
