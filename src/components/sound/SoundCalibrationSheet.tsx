import { CalibrationSheet } from '@/components/calibration/CalibrationSheet';
import { deriveSplOffset, selectCalibrationLevel } from '@/domain/sound/calibration';
import { formatLevel } from '@/domain/sound/notation';
import type { SoundSnapshot } from '@/domain/sound/result';
import type { FrequencyWeighting } from '@/domain/sound/weighting';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

interface SoundCalibrationSheetProps {
  snapshot: SoundSnapshot | null;
  weighting: FrequencyWeighting;
  onClose: () => void;
}

const NO_READING_MESSAGE = 'The microphone has no reading to compare with.';
const CLIPPING_MESSAGE = 'This sound is too loud for the microphone. Use a quieter one.';

export const SoundCalibrationSheet = ({
  snapshot,
  weighting,
  onClose,
}: SoundCalibrationSheetProps) => {
  const { decimalSeparator } = useDisplayPreferences();
  const levelDbfs = snapshot && selectCalibrationLevel(snapshot, weighting);
  const refusal = snapshot === null ? NO_READING_MESSAGE : CLIPPING_MESSAGE;

  return (
    <CalibrationSheet
      calibrationKey="splOffsetDb"
      derivation={{
        label: 'Reference meter or calibrator shows',
        unit: 'dB',
        hint:
          levelDbfs === null
            ? refusal
            : `The phone reads ${formatLevel(levelDbfs, decimalSeparator)} dBFS. Set the meter to ${weighting} weighting, and use a steady sound near the level that you will measure.`,
        deriveValue: (referenceDb) =>
          levelDbfs === null ? refusal : deriveSplOffset(referenceDb, levelDbfs),
      }}
      onClose={onClose}
    />
  );
};
