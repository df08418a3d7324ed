import { useWindowDimensions, View } from 'react-native';

import { type DisplayValue, Quantity } from './Quantity';

interface ValueRowProps {
  values: DisplayValue[];
}

const MIN_COLUMN_WIDTH_DP = 100;
/** Of a full-size digit, with a share of the unit. */
const CHARACTER_WIDTH_DP = 17;
const LARGE_FONT_SCALE = 1.3;

/** Secondary values on one card, three to a row; two with large text. */
export const ValueRow = ({ values }: ValueRowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(values.length, fontScale > LARGE_FONT_SCALE ? 2 : 3);
  const longestLength = Math.max(...values.map(({ text }) => text?.length ?? 0));
  const isCompact =
    (width - 64) / columnCount < Math.max(MIN_COLUMN_WIDTH_DP, longestLength * CHARACTER_WIDTH_DP);

  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-2xl bg-surface py-3 pl-4">
      {values.map((value) => (
        <View key={value.label} className="pr-2" style={{ width: `${99.9 / columnCount}%` }}>
          <Quantity value={value} fontSize={isCompact ? 18 : 22} />
        </View>
      ))}
    </View>
  );
};
