import type { Status } from '@/components/tools/StatusIndicators';
import { SOUND_FLAGS } from '@/domain/sound/description';
import { TIME_WEIGHTING_LABELS } from '@/domain/sound/notation';
import type { SoundFlag } from '@/domain/sound/result';
import type { FrequencyWeighting, TimeWeighting, Weighting } from '@/domain/sound/weighting';

export const FREQUENCY_WEIGHTING_HINTS: Record<FrequencyWeighting, string> = {
  A: 'A follows human hearing. Most noise limits use it.',
  C: 'C keeps more bass, for loud or low-pitched noise.',
  Z: 'Z is flat: every frequency counts equally.',
};

export const TIME_WEIGHTING_HINTS: Record<TimeWeighting, string> = {
  fast: 'Fast responds in an eighth of a second.',
  slow: 'Slow responds in a second, and steadies the level.',
};

const NO_CLIPPING_STATUS: Status = {
  id: 'clipping',
  label: 'No clipping',
  tone: 'active',
  explanation: 'The sound has stayed within the microphone’s digital range since the last reset.',
};

export const createWeightingStatus = (
  { frequency, time }: Weighting,
  onChange: () => void,
): Status => ({
  id: 'weighting',
  label: `${frequency} · ${TIME_WEIGHTING_LABELS[time]}`,
  tone: 'active',
  explanation: `${FREQUENCY_WEIGHTING_HINTS[frequency]} ${TIME_WEIGHTING_HINTS[time]} Every weighting is measured at once, so changing it loses nothing.`,
  actions: [{ label: 'Change', onPress: onChange }],
});

/** One warning per flag, or the assurance that there is none. */
export const createQualityStatuses = (flags: SoundFlag[]): Status[] =>
  flags.length === 0
    ? [NO_CLIPPING_STATUS]
    : flags.map((flag) => ({ id: flag, tone: 'warning', ...SOUND_FLAGS[flag] }));
