import { useRef, useState } from 'react';

import type { ButtonProps } from '@/components/controls/Button';
import { Panel } from '@/components/display/Panel';
import { StateMessage } from '@/components/feedback/StateMessage';
import { PermissionMessage } from '@/components/tools/PermissionMessage';
import { ToolLayout } from '@/components/tools/ToolLayout';
import type { CaptureState } from '@/hooks/useCapture';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

import { type SubjectProps, SubjectSelector } from './SubjectSelector';
import { Viewfinder, type ViewfinderHandle } from './Viewfinder';

interface CameraStepProps extends SubjectProps {
  captureState: CaptureState;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onEnterManually: () => void;
}

export const CameraStep = ({
  captureState,
  isTorchOn,
  onTorchChange,
  onEnterManually,
  ...subjectProps
}: CameraStepProps) => {
  const { isBusy, takePhoto, pickPhoto } = captureState;
  const permission = usePermission(useServices().camera.permission);
  const isScreenActive = useIsScreenActive();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  // The preview is unmounted while the screen is inactive, and has to start again afterwards.
  if (!isScreenActive && cameraStatus !== 'starting') setCameraStatus('starting');

  const alternatives: ButtonProps[] = [
    { label: 'Choose from gallery', onPress: pickPhoto, isBusy },
    { label: 'Type a reading', onPress: onEnterManually },
  ];

  if (permission.status !== 'granted') {
    return (
      <ToolLayout toolId="reader">
        <PermissionMessage
          permission={permission}
          name="Camera"
          icon="camera-outline"
          reason="The camera reads displays and nameplates. Photos stay on this phone."
          alternatives={alternatives}
        />
      </ToolLayout>
    );
  }

  if (cameraStatus === 'failed') {
    return (
      <ToolLayout toolId="reader">
        <StateMessage
          icon="camera-off-outline"
          iconColor="warning"
          title="The camera did not start"
          message="Another app may be using it. Close that app and try again."
          actions={[
            { label: 'Try again', onPress: () => setCameraStatus('starting') },
            ...alternatives,
          ]}
        />
      </ToolLayout>
    );
  }

  const capturePhoto = (): void => {
    const viewfinder = viewfinderRef.current;
    if (viewfinder?.camera) takePhoto(viewfinder.camera, viewfinder.size);
  };

  return (
    <ToolLayout
      toolId="reader"
      actions={[{ icon: 'keyboard-outline', label: 'Type a reading', onPress: onEnterManually }]}
      controls={{
        left: { icon: 'image-outline', label: 'Gallery', onPress: pickPhoto, isDisabled: isBusy },
        primary: {
          icon: 'camera',
          label: 'Capture',
          onPress: capturePhoto,
          isDisabled: isBusy || cameraStatus !== 'ready',
        },
        right: {
          icon: isTorchOn ? 'flashlight' : 'flashlight-off',
          label: isTorchOn ? 'Torch on' : 'Torch off',
          isActive: isTorchOn,
          onPress: () => onTorchChange(!isTorchOn),
        },
      }}
    >
      <SubjectSelector {...subjectProps} />
      <Panel minHeight={250}>
        {(size) =>
          isScreenActive && (
            <Viewfinder
              ref={viewfinderRef}
              subject={subjectProps.subject}
              size={size}
              isBusy={isBusy}
              isTorchOn={isTorchOn}
              onReady={() => setCameraStatus('ready')}
              onError={() => setCameraStatus('failed')}
            />
          )
        }
      </Panel>
    </ToolLayout>
  );
};
