import type { ButtonProps } from '@/components/controls/Button';
import type { IconName } from '@/components/display/Icon';
import { LoadingState } from '@/components/feedback/LoadingState';
import { StateMessage } from '@/components/feedback/StateMessage';
import { useAction } from '@/hooks/useAction';
import type { PermissionState } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

interface PermissionMessageProps {
  permission: PermissionState;
  /** As the system's settings call it: "Microphone". */
  name: string;
  icon: IconName;
  /** Why the tool needs it, and what happens to the data. */
  reason: string;
  /** What works without the permission. */
  alternatives?: ButtonProps[];
}

/** A tool's content for as long as its permission is not granted. */
export const PermissionMessage = ({
  permission: { status, request },
  name,
  icon,
  reason,
  alternatives = [],
}: PermissionMessageProps) => {
  const { system } = useServices();
  const action = useAction('The settings did not open.');

  if (status === null) return <LoadingState />;
  if (status === 'undetermined') {
    return (
      <StateMessage
        icon={icon}
        iconColor="accent"
        title={`${name} access needed`}
        message={reason}
        actions={[{ label: 'Continue', onPress: request }, ...alternatives]}
      />
    );
  }
  return (
    <StateMessage
      icon={icon}
      iconColor="warning"
      title={`${name} access is off`}
      message={`${reason} Allow it in the phone’s settings, then come back.`}
      actions={[
        { label: 'Open settings', onPress: () => action.run(system.openSettings) },
        ...(status === 'denied' ? [{ label: 'Ask again', onPress: request }] : []),
        ...alternatives,
      ]}
    />
  );
};
