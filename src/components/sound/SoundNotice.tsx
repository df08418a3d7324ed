import { Banner } from '@/components/feedback/Banner';
import type { SoundFlag } from '@/domain/sound/result';

interface SoundNoticeProps {
  isSilent: boolean;
  flags: SoundFlag[];
}

const FLAG_MESSAGES: Record<SoundFlag, string> = {
  clipping: 'Too loud: the levels read low. Move further away, then tap Reset.',
  interrupted: 'Part of this measurement is missing. Tap Reset to start again.',
  limitedBand: 'This microphone misses high-pitched sound. Disconnect any headset.',
};

/** The most serious problem with the measurement, and what to do about it. */
export const SoundNotice = ({ isSilent, flags }: SoundNoticeProps) => {
  if (isSilent) {
    return (
      <Banner
        tone="warning"
        icon="microphone-off"
        title="No signal"
        message="The microphone is muted. End any call, and check the phone’s microphone switch."
      />
    );
  }
  return flags.length > 0 ? <Banner tone="warning" message={FLAG_MESSAGES[flags[0]]} /> : null;
};
