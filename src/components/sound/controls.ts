import type { SideControl, ToolControls } from '@/components/controls/ControlBar';
import { createLiveControls } from '@/components/tools/liveControls';
import { formatTimerDuration } from '@/domain/sound/notation';
import type { SoundSnapshot } from '@/domain/sound/result';
import type { SoundMeterControl } from '@/hooks/sound/useSoundMeter';
import type { HoldAndSave } from '@/hooks/useHoldAndSave';

/** With a timer, the primary action goes from Start through Stop to Save. */
export const createSoundControls = (
  meter: SoundMeterControl,
  holdAndSave: HoldAndSave<SoundSnapshot>,
  timerDurationS: number | null,
): ToolControls => {
  const { primary: saveControl, right: holdControl } = createLiveControls(holdAndSave);
  const disabledHoldControl = { ...holdControl, isDisabled: true };
  const resetControl: SideControl = {
    icon: 'refresh',
    label: 'Reset',
    onPress: () => {
      holdAndSave.release();
      meter.restart();
    },
  };

  if (meter.status === 'complete') {
    return { left: resetControl, primary: saveControl, right: disabledHoldControl };
  }
  if (meter.timerProgress !== null) {
    return {
      left: resetControl,
      primary: { icon: 'stop', label: 'Stop', onPress: meter.stop, progress: meter.timerProgress },
      right: disabledHoldControl,
    };
  }
  if (timerDurationS !== null && !holdAndSave.isHeld) {
    return {
      left: resetControl,
      primary: {
        icon: 'timer-outline',
        label: `Start ${formatTimerDuration(timerDurationS)}`,
        onPress: () => meter.restart(timerDurationS),
        isDisabled: meter.snapshot === null,
      },
      right: holdControl,
    };
  }
  return { left: resetControl, primary: saveControl, right: holdControl };
};
