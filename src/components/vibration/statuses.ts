import type { Status } from '@/components/tools/StatusIndicators';
import type { DisplayPreferences } from '@/domain/preferences';
import { getUsableLimitHz, VELOCITY_MIN_HZ } from '@/domain/vibration/analysis';
import type { Baseline } from '@/domain/vibration/baseline';
import { listComparisonWarnings } from '@/domain/vibration/comparison';
import { formatVibrationText, VIBRATION_FLAGS } from '@/domain/vibration/description';
import { isSampleRateLow, type VibrationWarning } from '@/domain/vibration/warnings';
import type { RecordingState } from '@/hooks/vibration/useVibrationRecording';

const createWarningStatus = (warning: VibrationWarning): Status => ({
  id: warning,
  tone: 'warning',
  ...VIBRATION_FLAGS[warning],
});

const listRateStatuses = (sampleRateHz: number, preferences: DisplayPreferences): Status[] => {
  const rate = formatVibrationText('sampleRate', sampleRateHz, preferences);
  const limit = formatVibrationText('velocityBandEnd', getUsableLimitHz(sampleRateHz), preferences);
  const tone = isSampleRateLow(sampleRateHz) ? 'warning' : 'active';
  return [
    {
      id: 'sampleRate',
      label: rate,
      tone,
      explanation:
        'The number of samples that this phone delivers each second, measured from their timestamps. The app asks for the fastest rate there is.',
    },
    {
      id: 'usableBand',
      label: `Reads up to ${limit}`,
      tone,
      explanation: `Frequencies are reliable up to 0.4 times the sample rate. Velocity RMS covers ${VELOCITY_MIN_HZ} Hz to that limit, which is less than the 10 to 1000 Hz of ISO 20816, so it cannot be judged against that standard’s zones.`,
    },
  ];
};

const createDurationStatus = (durationS: number): Status => ({
  id: 'duration',
  label: `${Math.round(durationS)} s`,
  tone: 'active',
  explanation:
    'The length of the recording. A longer one separates close frequencies better and gives a steadier RMS. Set it with the slider before you record.',
});

/** Warnings come first, so that a narrow screen never scrolls them out of view. */
export const listVibrationStatuses = (
  state: RecordingState,
  baseline: Baseline | null,
  windowS: number,
  preferences: DisplayPreferences,
): Status[] => {
  if (state.status === 'finished') {
    const { analysis } = state;
    return [
      ...listComparisonWarnings(analysis, baseline).map(createWarningStatus),
      ...listRateStatuses(analysis.sampleRateHz, preferences),
      createDurationStatus(analysis.durationS),
    ];
  }
  const live = 'live' in state ? state.live : null;
  if (live === null) return [createDurationStatus(windowS)];
  return [
    ...(isSampleRateLow(live.sampleRateHz) ? [createWarningStatus('lowSampleRate')] : []),
    ...listRateStatuses(live.sampleRateHz, preferences),
    createDurationStatus(windowS),
  ];
};
