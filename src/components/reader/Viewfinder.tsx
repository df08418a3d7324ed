import Slider from '@react-native-community/slider';
import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { getGuideRegion, type ReaderSubject } from '@/domain/reader/frame';
import type { Size } from '@/domain/reader/region';
import { useServices } from '@/hooks/useServices';
import type { CameraHandle, CameraPreviewProps } from '@/services/camera';

import { FrameOutline } from './FrameOutline';
import { LastCapture } from './LastCapture';
import { OVERLAY_COLORS } from './overlayColors';

const HINTS: Record<ReaderSubject, string> = {
  display: 'Fill the frame with one row of digits',
  nameplate: 'Fill the frame with the plate',
};

export interface ViewfinderHandle {
  camera: CameraHandle | null;
  size: Size;
}

interface ViewfinderProps extends Pick<CameraPreviewProps, 'isTorchOn' | 'onReady' | 'onError'> {
  ref: Ref<ViewfinderHandle>;
  subject: ReaderSubject;
  size: Size;
  /** A photo is being taken or prepared. */
  isBusy: boolean;
}

/** The camera's picture with the framing guide and the zoom. */
export const Viewfinder = ({ ref, subject, size, isBusy, ...previewProps }: ViewfinderProps) => {
  const { Preview } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [zoom, setZoom] = useState(0);
  useImperativeHandle(ref, () => ({ camera: cameraRef.current, size }));

  return (
    <View className="flex-1 justify-between bg-black p-3">
      <Preview ref={cameraRef} zoom={zoom} {...previewProps} />
      <FrameOutline frame={getGuideRegion(subject, size)} size={size} />
      <View className="self-center rounded-2xl bg-black/70 px-3 py-1.5">
        <AppText
          variant="caption"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {isBusy ? 'Preparing the photo…' : HINTS[subject]}
        </AppText>
      </View>
      <View className="w-full max-w-96 flex-row gap-3 self-center">
        <LastCapture />
        <View className="h-12 flex-1 flex-row items-center gap-2 rounded-full bg-black/70 px-4">
          <Icon name="magnify-minus-outline" size={20} color="onPrimary" />
          <Slider
            accessibilityLabel="Zoom"
            aria-valuenow={Math.round(zoom * 100)}
            tapToSeek
            onValueChange={setZoom}
            minimumTrackTintColor={OVERLAY_COLORS.accent}
            maximumTrackTintColor={OVERLAY_COLORS.secondary}
            thumbTintColor={OVERLAY_COLORS.foreground}
            style={{ flex: 1, height: 48 }}
          />
          <Icon name="magnify-plus-outline" size={20} color="onPrimary" />
        </View>
      </View>
    </View>
  );
};
