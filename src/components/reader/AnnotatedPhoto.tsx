import { Pressable } from 'react-native';

import { Panel } from '@/components/display/Panel';
import type { SuggestedItem } from '@/domain/reader/fieldItems';
import { acceptSuggestion } from '@/domain/reader/fields';
import { expandRegion, getBoundingRegion, type Region } from '@/domain/reader/region';
import type { TemporaryImage } from '@/services/images';

import { AdjustableFrame } from './AdjustableFrame';
import { OVERLAY_COLORS } from './overlayColors';
import { PhotoCrop } from './PhotoCrop';
import { getBoxStyle, TextBox } from './TextBox';

const BOX_HIT_SLOP_DP = 6;
/** The margin around the recognised text, as a share of the photo's width. */
const TEXT_MARGIN = 0.05;

const getBoxColor = ({ suggestion, field }: SuggestedItem): string => {
  if (field) return OVERLAY_COLORS.accent;
  return acceptSuggestion(suggestion) ? OVERLAY_COLORS.foreground : OVERLAY_COLORS.warning;
};

interface AnnotatedPhotoProps {
  photo: TemporaryImage;
  items: SuggestedItem[];
  onPressItem: (item: SuggestedItem) => void;
  /** With a frame the whole photo is shown; without one, the part that holds text. */
  frame: Region | null;
  onFrameChange: (frame: Region) => void;
}

/** The photo with a box over each suggestion. Screen readers use the list below it instead. */
export const AnnotatedPhoto = ({
  photo,
  items,
  onPressItem,
  frame,
  onFrameChange,
}: AnnotatedPhotoProps) => {
  const textRegions = items.map(({ suggestion }) => suggestion.region);
  const visibleRegion =
    frame || items.length === 0
      ? { x: 0, y: 0, width: photo.width, height: photo.height }
      : expandRegion(getBoundingRegion(textRegions), TEXT_MARGIN * photo.width);

  const renderBoxes = (scale: number) =>
    items.map((item) => (
      <Pressable
        key={item.key}
        aria-hidden
        tabIndex={-1}
        testID={`box-${item.suggestion.name}`}
        hitSlop={BOX_HIT_SLOP_DP}
        onPress={() => onPressItem(item)}
        className="active:opacity-50"
        style={getBoxStyle(item.suggestion.region, scale)}
      >
        <TextBox color={getBoxColor(item)} isFilled={item.field !== undefined} />
      </Pressable>
    ));

  return (
    <Panel minHeight={150}>
      {(viewSize) => (
        <PhotoCrop photo={photo} region={visibleRegion} viewSize={viewSize}>
          {(scale) =>
            frame ? (
              <AdjustableFrame
                frame={frame}
                photoSize={photo}
                scale={scale}
                onChange={onFrameChange}
              >
                {renderBoxes(scale)}
              </AdjustableFrame>
            ) : (
              renderBoxes(scale)
            )
          }
        </PhotoCrop>
      )}
    </Panel>
  );
};
