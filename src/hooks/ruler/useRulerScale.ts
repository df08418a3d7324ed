import { useWindowDimensions } from 'react-native';

import { computeRulerScale, type RulerScale } from '@/domain/ruler/scale';
import { useServices } from '@/hooks/useServices';
import { useCalibrationStore } from '@/stores/calibration.store';

/** Null while the screen's physical size is unknown. */
export const useRulerScale = (): RulerScale | null => {
  const { screenDensity } = useServices();
  const calibrations = useCalibrationStore((store) => store.calibrations);
  // Renders again when the display size setting, the rotation or a folding screen changes.
  useWindowDimensions();
  return computeRulerScale(screenDensity.getMetrics(), calibrations);
};
