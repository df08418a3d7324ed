import { StateMessage } from '@/components/feedback/StateMessage';
import { PermissionMessage } from '@/components/tools/PermissionMessage';
import { NotRespondingMessage } from '@/components/tools/SensorMessages';
import type { PermissionState } from '@/hooks/usePermission';

interface MicrophoneMessageProps {
  permission: PermissionState;
  isBusy: boolean;
}

/** Why the microphone delivers nothing: no permission, a call, or no response. */
export const MicrophoneMessage = ({ permission, isBusy }: MicrophoneMessageProps) => {
  if (permission.status !== 'granted') {
    return (
      <PermissionMessage
        permission={permission}
        name="Microphone"
        icon="microphone-outline"
        reason="Sound is measured with the microphone. The audio is analysed on this phone and never recorded."
      />
    );
  }
  if (isBusy) {
    return (
      <StateMessage
        icon="phone-in-talk-outline"
        iconColor="warning"
        title="Microphone in use"
        message="A call or another app has the microphone. Measuring continues by itself when it is free."
      />
    );
  }
  return <NotRespondingMessage />;
};
