import { PrimaryReading } from '@/components/display/PrimaryReading';
import type { DisplayValue } from '@/components/display/Quantity';
import { LIVE_WINDOW_S, type LiveVibration } from '@/domain/vibration/liveMonitor';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';

import { createDisplayValue } from './displayValue';
import { WaveformChart } from './WaveformChart';

interface LivePanelProps {
  live: LiveVibration | null;
  secondaryValue?: DisplayValue;
}

/** The last seconds of vibration, before and during a recording. */
export const LivePanel = ({ live, secondaryValue }: LivePanelProps) => {
  const rms = createDisplayValue('rms', live?.rmsMps2 ?? null, useDisplayPreferences());
  return (
    <>
      <PrimaryReading value={{ ...rms, label: 'Live RMS' }} secondaryValue={secondaryValue} />
      <WaveformChart waveform={live?.waveform ?? null} durationS={LIVE_WINDOW_S} />
    </>
  );
};
