import type { ComponentType, Ref } from 'react';

import type { Permission } from './permission';

export interface CameraHandle {
  /** Resolves to the URI of a temporary image, which the caller deletes. Call after `onReady`. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** From 0 (none) to 1. The magnification that 1 gives depends on the phone. */
  zoom: number;
  onReady(): void;
  /** The camera could not start. */
  onError(): void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent, cropping the picture about its centre. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
