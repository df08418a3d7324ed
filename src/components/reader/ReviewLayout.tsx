import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** The icon rail and the side controls leave room for two columns from this window width. */
const TWO_COLUMN_MIN_WIDTH_DP = 900;
/** The bars, the safe areas and the first reading, which stay in view below the photo. */
const RESERVED_HEIGHT_DP = 430;
const MIN_PHOTO_HEIGHT_DP = 226;

interface ReviewLayoutProps {
  photo: ReactNode;
  children: ReactNode;
}

/** The photo above its fields, or beside them. Its size does not change as results arrive. */
export const ReviewLayout = ({ photo, children }: ReviewLayoutProps) => {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH_DP;
  const photoHeight = Math.max(MIN_PHOTO_HEIGHT_DP, height - RESERVED_HEIGHT_DP);
  return (
    <View className="flex-1 flex-row">
      {photo && hasTwoColumns && <View className="w-[55%] gap-3 py-4 pl-4">{photo}</View>}
      <ScrollView tabIndex={0} className="flex-1" contentContainerClassName="gap-3 p-4">
        {photo && !hasTwoColumns && (
          <View className="gap-3" style={{ height: photoHeight }}>
            {photo}
          </View>
        )}
        {children}
      </ScrollView>
    </View>
  );
};
