import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { discardImage, preparePhoto, rotatePhoto } from '@/actions/readerPhotos';
import { getInitialFrame } from '@/domain/reader/frame';
import type { Region, Size } from '@/domain/reader/region';
import type { CameraHandle } from '@/services/camera';
import type { TemporaryImage } from '@/services/images';

import { useAction } from './useAction';
import { useServices } from './useServices';

export interface Capture {
  id: string;
  photo: TemporaryImage;
  initialFrame: Region;
}

export interface CaptureState {
  capture: Capture | null;
  isBusy: boolean;
  takePhoto(camera: CameraHandle, previewSize: Size): void;
  pickPhoto(): void;
  rotate(): void;
  discard(): void;
}

/** Holds the photo under review, and deletes its file when it is replaced or the screen closes. */
export const useCapture = (): CaptureState => {
  const services = useServices();
  const captureAction = useAction('The photo was not taken.');
  const pickAction = useAction('That file could not be opened as a photo.');
  const rotateAction = useAction('The photo was not rotated.');
  const [capture, setCapture] = useState<Capture | null>(null);
  const photoRef = useRef<TemporaryImage | null>(null);
  const isMountedRef = useRef(false);

  const replacePhoto = (photo: TemporaryImage | null, previewSize?: Size): void => {
    if (photoRef.current) void discardImage(services, photoRef.current.uri);
    photoRef.current = photo;
    const id = services.system.createId();
    setCapture(photo && { id, photo, initialFrame: getInitialFrame(photo, previewSize) });
  };

  const showPhoto = async (photo: TemporaryImage, previewSize?: Size): Promise<void> => {
    if (isMountedRef.current) replacePhoto(photo, previewSize);
    else await discardImage(services, photo.uri);
  };

  const showPickedPhoto = (getUri: () => Promise<string | null>): void =>
    void pickAction.run(async () => {
      const uri = await getUri();
      if (uri !== null) await showPhoto(await preparePhoto(services, uri));
    });

  const onMount = useEffectEvent(() => showPickedPhoto(services.photoPicker.getPendingPhoto));
  const onUnmount = useEffectEvent(() => replacePhoto(null));
  useEffect(() => {
    isMountedRef.current = true;
    onMount();
    return () => {
      isMountedRef.current = false;
      onUnmount();
    };
  }, []);

  return {
    capture,
    isBusy: captureAction.isRunning || pickAction.isRunning || rotateAction.isRunning,
    takePhoto: (camera, previewSize) =>
      void captureAction.run(async () =>
        showPhoto(await preparePhoto(services, await camera.capturePhoto()), previewSize),
      ),
    pickPhoto: () => showPickedPhoto(services.photoPicker.pickPhoto),
    rotate: () =>
      void rotateAction.run(async () => {
        if (capture) await showPhoto(await rotatePhoto(services, capture.photo));
      }),
    discard: () => replacePhoto(null),
  };
};
