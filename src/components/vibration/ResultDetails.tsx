import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { ValueRow } from '@/components/display/ValueRow';
import { formatVibrationText } from '@/domain/vibration/description';
import type { VibrationValues } from '@/domain/vibration/draft';
import type { VibrationPeak } from '@/domain/vibration/spectrum';
import { convertHzToRpm, type VibrationValueName } from '@/domain/vibration/values';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { createDisplayValue } from './displayValue';

interface ResultDetailsProps {
  values: VibrationValues;
  peaks: VibrationPeak[];
}

const DETAIL_LABELS: [VibrationValueName, string][] = [
  ['rmsX', 'RMS x'],
  ['rmsY', 'RMS y'],
  ['rmsZ', 'RMS z'],
  ['crestFactor', 'Crest factor'],
  ['sampleRate', 'Sample rate'],
  ['duration', 'Duration'],
];

export const ResultDetails = ({ values, peaks }: ResultDetailsProps) => {
  const preferences = useDisplayPreferences();
  const formatText = (name: VibrationValueName, value: number): string =>
    formatVibrationText(name, value, preferences);

  return (
    <>
      <ValueRow
        values={DETAIL_LABELS.map(([name, label]) => ({
          ...createDisplayValue(name, values[name], preferences),
          label,
        }))}
      />
      <Section title="Largest peaks, RMS">
        {peaks.length === 0 && <ListRow title="No peak stands clear of the noise" />}
        {peaks.map(({ frequencyHz, rmsMps2 }) => (
          <ListRow
            key={frequencyHz}
            title={`${formatText('dominantFrequency', frequencyHz)} · ${formatText('dominantFrequencyPerMinute', convertHzToRpm(frequencyHz))}`}
            value={formatText('rms', rmsMps2)}
          />
        ))}
      </Section>
    </>
  );
};
