import { Pressable, useWindowDimensions, View } from 'react-native';

import { Panel } from '@/components/display/Panel';
import type { SuggestedItem } from '@/domain/reader/fieldItems';
import { acceptSuggestion } from '@/domain/reader/fields';
import { expandRegion, getBoundingRegion, type Region, scaleRegion } from '@/domain/reader/region';
import type { TemporaryImage } from '@/services/images';

import { AdjustableFrame } from './AdjustableFrame';
import { OVERLAY_COLORS } from './overlayColors';
import { getRegionStyle, PhotoCrop } from './PhotoCrop';

const WINDOW_HEIGHT_SHARE = 0.36;
const BOX_PADDING_DP = 2;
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
  const { height: windowHeight } = useWindowDimensions();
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
        style={getRegionStyle(
          expandRegion(scaleRegion(item.suggestion.region, scale), BOX_PADDING_DP),
        )}
      >
        {/* The dark outer line keeps the box visible on a bright plate. */}
        <View className="flex-1 rounded-[5px] border border-black/60">
          <View
            className="flex-1 rounded border-[1.5px]"
            style={{
              borderColor: getBoxColor(item),
              backgroundColor: `${getBoxColor(item)}${item.field ? '55' : '1a'}`,
            }}
          />
        </View>
      </Pressable>
    ));

  return (
    <View>
      <Panel minHeight={windowHeight * WINDOW_HEIGHT_SHARE}>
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
    </View>
  );
};
