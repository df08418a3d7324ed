import type { Permission, PermissionStatus } from '@/services/permission';

import { defineControls } from '../simulator/controls';

const STATUSES = ['granted', 'undetermined', 'denied', 'blocked'] as const;

const permissionControls = defineControls('Permissions', {
  microphonePermission: { label: 'Microphone', initial: 'granted', options: STATUSES },
  cameraPermission: { label: 'Camera', initial: 'granted', options: STATUSES },
  motionPermission: { label: 'Motion (iPhone)', initial: 'granted', options: STATUSES },
  promptAnswer: {
    label: 'Answer to a prompt',
    initial: 'granted',
    options: ['granted', 'denied', 'blocked'],
  },
});

export const createFakePermission = (
  key: 'microphonePermission' | 'cameraPermission' | 'motionPermission',
): Permission => {
  const getStatus = async (): Promise<PermissionStatus> => permissionControls.getState()[key];
  return {
    getStatus,
    request: () => {
      const { [key]: status, promptAnswer } = permissionControls.getState();
      if (status === 'undetermined' || status === 'denied') {
        permissionControls.setState({ [key]: promptAnswer });
      }
      return getStatus();
    },
  };
};
