import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionStatus } from '@/services/permission';

import { useIsScreenActive } from './useIsScreenActive';

export interface PermissionState {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  request: () => void;
}

/** Reads the status again whenever the screen becomes active, such as on return from settings. */
export const usePermission = (permission: Permission): PermissionState => {
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const applyStatus = useCallback((pendingStatus: Promise<PermissionStatus>) => {
    pendingStatus.then(setStatus, () => setStatus('denied'));
  }, []);

  useEffect(() => {
    if (isScreenActive) applyStatus(permission.getStatus());
  }, [permission, isScreenActive, applyStatus]);

  return { status, request: () => applyStatus(permission.request()) };
};
