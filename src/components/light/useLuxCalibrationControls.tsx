import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCalibrationStatus } from '@/components/calibration/useCalibrationStatus';
import type { IconButtonProps } from '@/components/controls/IconButton';
import type { Status } from '@/components/tools/StatusIndicators';
import { type CalibratedLight, useLuxCalibration } from '@/hooks/light/useLightReading';

import { LuxCalibrationSheet } from './LuxCalibrationSheet';

interface LuxCalibrationControls {
  status: Status;
  headerAction: IconButtonProps;
  sheet: ReactNode;
}

/** @param reading The reading on screen, which may be a held one. */
export const useLuxCalibrationControls = (
  reading: CalibratedLight | null,
): LuxCalibrationControls => {
  const { calibrate } = useLocalSearchParams();
  const [isSheetOpen, setIsSheetOpen] = useState(calibrate !== undefined);
  const current = useLuxCalibration();
  const openSheet = (): void => setIsSheetOpen(true);

  const status = useCalibrationStatus({
    appliedCalibrations: (reading ?? current).calibrationSnapshot,
    uncalibratedExplanation:
      'Light sensors differ widely between phones. Calibrate beside a reference meter, under the kind of lamp that you will measure.',
    onCalibrate: openSheet,
  });

  return {
    status,
    headerAction: { icon: 'tune-variant', label: 'Calibrate', onPress: openSheet },
    sheet: isSheetOpen && (
      <LuxCalibrationSheet rawLight={reading?.raw ?? null} onClose={() => setIsSheetOpen(false)} />
    ),
  };
};
