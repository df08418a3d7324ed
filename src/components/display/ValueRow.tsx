import { useWindowDimensions, View } from 'react-native';

import { type DisplayValue, Quantity } from './Quantity';

interface ValueRowProps {
  values: DisplayValue[];
}

const MIN_COLUMN_WIDTH_DP = 100;
const LARGE_FONT_SCALE = 1.3;

/** Secondary values on one card, three to a row; two with large text. */
export const ValueRow = ({ values }: ValueRowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(values.length, fontScale > LARGE_FONT_SCALE ? 2 : 3);
  const isCompact = (width - 64) / columnCount < MIN_COLUMN_WIDTH_DP;

  return (
    <View className="flex-row flex-wrap gap-y-3 rounded-2xl bg-surface py-3 pl-4 pr-1">
      {values.map((value) => (
        <View key={value.label} className="pr-1" style={{ width: `${99.9 / columnCount}%` }}>
          <Quantity value={value} fontSize={isCompact ? 18 : 22} />
        </View>
      ))}
    </View>
  );
};
