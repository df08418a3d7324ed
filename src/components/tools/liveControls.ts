import type { SideControl } from '@/components/controls/ControlBar';
import type { RingButtonProps } from '@/components/controls/RingButton';
import type { HoldAndSave } from '@/hooks/useHoldAndSave';

export const createSaveControl = (onPress: () => void, isDisabled: boolean): RingButtonProps => ({
  icon: 'content-save',
  label: 'Save',
  onPress,
  isDisabled,
});

/** Save in the centre and Hold at the right, as in every live tool. */
export const createLiveControls = <Reading>({
  reading,
  isHeld,
  save,
  toggleHold,
}: HoldAndSave<Reading>): { primary: RingButtonProps; right: SideControl } => ({
  primary: createSaveControl(save, reading === null),
  right: {
    icon: isHeld ? 'play' : 'pause',
    label: isHeld ? 'Resume' : 'Hold',
    onPress: toggleHold,
    isActive: isHeld,
    isDisabled: reading === null,
  },
});
