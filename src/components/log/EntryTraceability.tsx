import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { CALIBRATION_DEFINITIONS, formatCalibration } from '@/domain/calibration/definitions';
import { formatProvenance } from '@/domain/calibration/provenance';
import { formatDate } from '@/domain/dates';
import type { BaselineSnapshot, Measurement } from '@/domain/measurements/measurement';
import { formatVibrationText } from '@/domain/vibration/description';
import { VIBRATION_VALUES, type VibrationValueName } from '@/domain/vibration/values';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { DetailRow } from './DetailRow';

interface BaselineSectionProps {
  snapshot: BaselineSnapshot;
  isDeleted: boolean;
}

interface EntryTraceabilityProps {
  measurement: Measurement;
}

const BaselineSection = ({ snapshot, isDeleted }: BaselineSectionProps) => {
  const preferences = useDisplayPreferences();
  const values: [VibrationValueName, number | null][] = [
    ['rms', snapshot.rmsMps2],
    ['peak', snapshot.peakMps2],
    ['dominantFrequency', snapshot.dominantHz],
    ['sampleRate', snapshot.sampleRateHz],
    ['duration', snapshot.durationS],
  ];
  return (
    <Section title="Baseline">
      <ListRow
        title={snapshot.name}
        subtitle={`Set ${formatDate(snapshot.createdAt)}${isDeleted ? ' · since deleted' : ''}`}
      />
      {values.map(([name, value]) => (
        <DetailRow
          key={name}
          label={VIBRATION_VALUES[name].label}
          text={formatVibrationText(name, value, preferences)}
        />
      ))}
    </Section>
  );
};

/** The baseline, calibration and phone behind an entry, as they were when it was saved. */
export const EntryTraceability = ({ measurement }: EntryTraceabilityProps) => {
  const { baselineId, baselineSnapshot, calibrationSnapshot, deviceModel } = measurement;
  const { decimalSeparator } = useDisplayPreferences();
  return (
    <>
      {baselineSnapshot && (
        <BaselineSection snapshot={baselineSnapshot} isDeleted={baselineId === null} />
      )}
      <Section title="Calibration and device">
        {calibrationSnapshot.length === 0 && <DetailRow label="Calibration" text="None" />}
        {calibrationSnapshot.map((calibration) => (
          <DetailRow
            key={calibration.key}
            label={CALIBRATION_DEFINITIONS[calibration.key].label}
            caption={formatProvenance(calibration)}
            text={formatCalibration(calibration.key, calibration.value, decimalSeparator)}
          />
        ))}
        <DetailRow label="Device" text={deviceModel} />
      </Section>
    </>
  );
};
