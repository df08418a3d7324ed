import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { formatCalibration } from '@/domain/calibration/definitions';
import type { LevelReading } from '@/domain/level/reading';
import { computeRawAngleDeg, getZeroKeys } from '@/domain/level/zero';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface ReferenceLevelSheetProps {
  /** Taken before the sheet opened, since typing moves the phone. */
  reading: LevelReading;
  onClose: () => void;
}

/** The pitch zero belongs to the hardware's axis, which a rotated tablet does not show as pitch. */
export const canMatchReference = ({ pose, screenQuarterTurns }: LevelReading): boolean =>
  pose !== 'faceDown' && (pose !== 'flat' || screenQuarterTurns === 0);

/** Derives the pitch zero, or an edge's zero, from a reference level on the same surface. */
export const ReferenceLevelSheet = ({ reading, onClose }: ReferenceLevelSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const [key] = getZeroKeys(reading.pose);
  const rawAngleDeg = computeRawAngleDeg(reading.gravity, reading.pose);
  const raisedSide = reading.pose === 'flat' ? 'top edge' : 'right end';

  return (
    <CalibrationSheet
      calibrationKey={key}
      initialReference=""
      derivation={{
        label: 'Reference level shows',
        unit: '°',
        allowsNegative: true,
        hint: `The phone read ${formatCalibration(key, rawAngleDeg, decimalSeparator)} before correction. Positive means ${raisedSide} raised.`,
        deriveValue: (referenceDeg) =>
          reading.stability === 'moving'
            ? 'The phone was moving. Hold a steady reading first, then open this again.'
            : rawAngleDeg - referenceDeg,
      }}
      onClose={onClose}
    />
  );
};
