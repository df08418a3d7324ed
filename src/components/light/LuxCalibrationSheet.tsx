import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { lightDescription } from '@/domain/light/description';
import type { RawLight } from '@/domain/light/illuminance';
import { joinUnit } from '@/domain/numbers/format';
import { convertFromUnitSystem, getDisplayUnit } from '@/domain/units/unitSystem';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface LuxCalibrationSheetProps {
  /** The reading on screen, which may be a held one. */
  rawLight: RawLight | null;
  onClose: () => void;
}

/** Sensors count in steps of up to 1 lx, which is 10% of this. */
const MIN_CALIBRATION_LUX = 10;

export const LuxCalibrationSheet = ({ rawLight, onClose }: LuxCalibrationSheetProps) => {
  const preferences = useDisplayPreferences();
  const phoneValue =
    rawLight && lightDescription.formatValue('illuminance', rawLight.rawLux, 'lx', preferences);

  const deriveValue = (referenceReading: number): number | string => {
    if (rawLight === null) return 'The light sensor has no reading to compare with.';
    if (rawLight.rawLux < MIN_CALIBRATION_LUX) return 'Too dark to calibrate. Find brighter light.';
    if (rawLight.isSaturated) return 'The sensor may be saturated. Calibrate in dimmer light.';
    const { value } = convertFromUnitSystem(referenceReading, 'lx', preferences.unitSystem);
    return value / rawLight.rawLux;
  };

  return (
    <CalibrationSheet
      calibrationKey="luxFactor"
      derivation={{
        label: 'Reference meter shows',
        unit: getDisplayUnit('lx', preferences.unitSystem),
        hint: phoneValue
          ? `The phone reads ${joinUnit(phoneValue.text, phoneValue.unit)} before correction. Keep your shadow off it, or tap Hold first.`
          : undefined,
        deriveValue,
      }}
      onClose={onClose}
    />
  );
};
