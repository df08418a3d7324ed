import type { ReactNode } from 'react';
import { Image, View, type ViewStyle } from 'react-native';

import { getCenter, getFitScale, type Region, type Size } from '@/domain/reader/region';
import type { TemporaryImage } from '@/services/images';

interface PhotoCropProps {
  photo: TemporaryImage;
  /** The part of the photo that must be visible. Its surroundings fill the rest of the view. */
  region: Region;
  viewSize: Size;
  /** Drawn in the photo's own box. `scale` converts photo pixels to dp. */
  children?: (scale: number) => ReactNode;
}

/** Positions a region, given in dp, inside its parent. */
export const getRegionStyle = ({ x, y, width, height }: Region): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

export const PhotoCrop = ({ photo, region, viewSize, children }: PhotoCropProps) => {
  const scale = getFitScale(region, viewSize);
  const center = getCenter(region);
  const size = { width: photo.width * scale, height: photo.height * scale };
  const x = viewSize.width / 2 - center.x * scale;
  const y = viewSize.height / 2 - center.y * scale;
  return (
    <View style={getRegionStyle({ x, y, ...size })}>
      <Image aria-hidden source={{ uri: photo.uri }} style={size} />
      {children?.(scale)}
    </View>
  );
};
