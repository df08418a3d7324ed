import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/services/permission';

const toPermissionStatus = (response: PermissionResponse): PermissionStatus => {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
};

/** Adapts the get and request functions that every Expo module exposes for a permission. */
export const createPermission = (
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission => ({
  getStatus: async () => toPermissionStatus(await getResponse()),
  request: async () => toPermissionStatus(await requestResponse()),
});
