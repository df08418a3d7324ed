import { useWindowDimensions, View } from 'react-native';

import { type DisplayValue, Quantity } from './Quantity';

interface ValueRowProps {
  values: DisplayValue[];
}

const MIN_COLUMN_WIDTH_DP = 100;
const HORIZONTAL_PADDING_DP = 48;
const LARGE_FONT_SCALE = 1.3;

/** At the full font size, from the mean widths of a digit and a unit's letter, plus the gaps. */
const estimateWidthDp = ({ text, unit = '' }: DisplayValue): number =>
  12.5 * (text?.length ?? 0) + 8 * unit.length + 12;

/** Secondary values on one card, three to a row; two with large text. */
export const ValueRow = ({ values }: ValueRowProps) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(values.length, fontScale > LARGE_FONT_SCALE ? 2 : 3);
  const requiredWidthDp = Math.max(MIN_COLUMN_WIDTH_DP, ...values.map(estimateWidthDp));
  const isCompact = (width - HORIZONTAL_PADDING_DP) / columnCount < requiredWidthDp;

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
