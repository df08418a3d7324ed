import { useState } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { PrimaryReading } from '@/components/display/PrimaryReading';
import type { DisplayValue } from '@/components/display/Quantity';
import { ValueRow } from '@/components/display/ValueRow';
import { Banner } from '@/components/feedback/Banner';
import { VELOCITY_MIN_HZ, type VibrationAnalysis } from '@/domain/vibration/analysis';
import type { Baseline } from '@/domain/vibration/baseline';
import { formatVibrationText } from '@/domain/vibration/description';
import { getVibrationValues } from '@/domain/vibration/draft';
import type { VibrationValueName } from '@/domain/vibration/values';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { BaselineLine } from './BaselineLine';
import { createDisplayValue } from './displayValue';
import { ResultDetails } from './ResultDetails';
import { SpectrumChart } from './SpectrumChart';
import { WaveformChart } from './WaveformChart';

interface RecordingResultProps {
  analysis: VibrationAnalysis;
  baseline: Baseline | null;
}

const VIEWS = [
  { value: 'waveform', label: 'Waveform' },
  { value: 'spectrum', label: 'Spectrum' },
  { value: 'details', label: 'Details' },
] as const;

export const RecordingResult = ({ analysis, baseline }: RecordingResultProps) => {
  const preferences = useDisplayPreferences();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('spectrum');
  const values = getVibrationValues(analysis, baseline);
  const getValue = (name: VibrationValueName): DisplayValue =>
    createDisplayValue(name, values[name], preferences);

  const change: DisplayValue = {
    ...getValue('rmsChange'),
    label: 'Against baseline',
    text: formatVibrationText('rmsChange', values.rmsChange, preferences),
    unit: '',
    color: Math.round(values.rmsChange ?? 0) > 0 ? 'warning' : 'foreground',
  };
  const bandEnd = formatVibrationText('velocityBandEnd', analysis.usableLimitHz, preferences);
  const velocityLabel = values.velocityRms === null ? 'Velocity' : `${VELOCITY_MIN_HZ}–${bandEnd}`;
  const velocityPlaceholder = analysis.warnings.includes('unevenTiming')
    ? 'unreliable'
    : 'rate too low';

  return (
    <>
      {analysis.warnings.includes('interrupted') && (
        <Banner
          tone="warning"
          message="The recording stopped early, so it cannot become a baseline."
        />
      )}
      <PrimaryReading value={getValue('rms')} secondaryValue={baseline ? change : undefined} />
      {baseline && <BaselineLine baseline={baseline} frequencyShiftHz={values.frequencyShift} />}
      <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'waveform' && (
        <WaveformChart
          waveform={analysis.waveform}
          durationS={Math.round(10 * analysis.durationS) / 10}
        />
      )}
      {view === 'spectrum' && <SpectrumChart analysis={analysis} baseline={baseline} />}
      {view === 'details' && <ResultDetails values={values} peaks={analysis.peaks} />}
      <ValueRow
        values={[
          getValue('peak'),
          { ...getValue('dominantFrequency'), label: 'Dominant', placeholder: 'none' },
          { ...getValue('velocityRms'), label: velocityLabel, placeholder: velocityPlaceholder },
        ]}
      />
    </>
  );
};
