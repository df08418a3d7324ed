import { Buffer } from 'buffer';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Camera, CameraPreviewProps } from '@/services/camera';
import type { Files } from '@/services/files';

import { getCurrentSceneJpeg, readerControls } from '../simulator/readerControls';
import { writeTemporaryImage } from './images';
import { createFakePermission } from './permission';

const TORCH_STYLE = [StyleSheet.absoluteFill, { backgroundColor: '#ffffff22' }];

/** Shows the simulator's scene. The torch and the zoom change the preview, not the photo. */
export const createFakeCamera = (files: Files): Camera => {
  const FakeCameraPreview = ({ ref, isTorchOn, zoom, onReady, onError }: CameraPreviewProps) => {
    const jpeg = useStore(readerControls, getCurrentSceneJpeg);
    const source = useMemo(
      () => ({ uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` }),
      [jpeg],
    );

    const reportStart = useEffectEvent(() =>
      readerControls.getState().camera === 'startFails' ? onError() : onReady(),
    );
    useEffect(() => reportStart(), []);

    useImperativeHandle(ref, () => ({
      capturePhoto: async () => {
        if (readerControls.getState().camera === 'captureFails') {
          throw new Error('Simulated capture failure');
        }
        return writeTemporaryImage(files, jpeg);
      },
    }));

    return (
      <View style={StyleSheet.absoluteFill} aria-hidden testID="camera-preview">
        <Image source={source} style={{ flex: 1, transform: [{ scale: 1 + zoom }] }} />
        {isTorchOn && <View style={TORCH_STYLE} testID="torch-light" />}
      </View>
    );
  };

  return { permission: createFakePermission('cameraPermission'), Preview: FakeCameraPreview };
};
