import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/camera';

import { createPermission } from './permission';

// iOS magnifies by maxZoomFactor ** zoom, and that maximum is far beyond a legible picture.
const IOS_ZOOM_LIMIT = 0.5;
const CAPTURE_QUALITY = 0.95;

const DeviceCameraPreview = ({ ref, isTorchOn, zoom, onReady, onError }: CameraPreviewProps) => {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const picture = await viewRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      if (!picture) throw new Error('capturePhoto was called on an unmounted camera view');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      zoom={Platform.OS === 'ios' ? zoom * IOS_ZOOM_LIMIT : zoom}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};

export const createDeviceCamera = (): Camera => ({
  permission: createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview: DeviceCameraPreview,
});
