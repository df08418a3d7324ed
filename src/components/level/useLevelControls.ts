import type { SideControl, ToolControls } from '@/components/controls/ControlBar';
import { createLiveControls } from '@/components/tools/liveControls';
import type { LevelReading } from '@/domain/level/reading';
import { type SteadyCapture, useSteadyCapture } from '@/hooks/level/useSteadyCapture';
import { useZeroCapture } from '@/hooks/level/useZeroCapture';
import type { HoldAndSave } from '@/hooks/useHoldAndSave';
import { useSetting } from '@/hooks/useSetting';

/** Time to carry the phone to the surface after the tap. */
const AUTO_HOLD_DELAY_MS = 3000;

interface LevelControls {
  controls: ToolControls;
  /** What the tool is waiting for, in the user's words. */
  waitingMessage: string | null;
}

const createCaptureControl = (
  capture: SteadyCapture,
  idleControl: Omit<SideControl, 'onPress'>,
): SideControl =>
  capture.isWaiting
    ? { icon: 'timer-sand', label: 'Cancel', isActive: true, onPress: capture.cancel }
    : { ...idleControl, onPress: capture.start };

export const useLevelControls = (
  liveReading: LevelReading | null,
  holdAndSave: HoldAndSave<LevelReading>,
): LevelControls => {
  const [holdWhenSteady] = useSetting('holdWhenSteady');
  const zero = useZeroCapture(liveReading);
  const autoHold = useSteadyCapture(liveReading, {
    delayMs: AUTO_HOLD_DELAY_MS,
    onCapture: holdAndSave.hold,
  });

  const { primary, right: holdControl } = createLiveControls(holdAndSave);
  const isBusy = liveReading === null || holdAndSave.isHeld || zero.isWaiting || autoHold.isWaiting;
  const isAutoHoldShown = autoHold.isWaiting || (holdWhenSteady && !holdAndSave.isHeld);

  const getWaitingMessage = (): string | null => {
    if (zero.isWaiting) return 'Setting zero. Keep the phone still.';
    return autoHold.isWaiting ? 'Place the phone. It vibrates once the reading is held.' : null;
  };

  return {
    controls: {
      left: createCaptureControl(zero, { icon: 'crosshairs', label: 'Zero', isDisabled: isBusy }),
      primary,
      right: isAutoHoldShown
        ? createCaptureControl(autoHold, {
            icon: 'motion-pause-outline',
            label: 'Auto hold',
            isDisabled: isBusy,
          })
        : holdControl,
    },
    waitingMessage: getWaitingMessage(),
  };
};
