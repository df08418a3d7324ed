import { useWindowDimensions, View } from 'react-native';

import { type DisplayValue, Quantity } from './Quantity';

interface PrimaryReadingProps {
  value: DisplayValue;
  /** A second value, at the right. */
  secondaryValue?: DisplayValue;
}

const COMPACT_MAX_WIDTH_DP = 360;
const FULL_SIZE_MAX_LENGTH = 6;
/** Fifteen grouped digits fit the narrowest phone at this size. */
const MIN_FONT_SIZE = 22;

/** The dominant number of a screen. */
export const PrimaryReading = ({ value, secondaryValue }: PrimaryReadingProps) => {
  const isCompact = useWindowDimensions().width < COMPACT_MAX_WIDTH_DP;
  const length = Math.max(value.text?.length ?? 0, FULL_SIZE_MAX_LENGTH);
  const fontSize = Math.max(MIN_FONT_SIZE, ((isCompact ? 42 : 54) * FULL_SIZE_MAX_LENGTH) / length);

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
      <Quantity value={value} fontSize={Math.round(fontSize)} />
      {secondaryValue && (
        <View className="ml-auto pb-1">
          <Quantity value={secondaryValue} fontSize={isCompact ? 22 : 28} alignment="end" />
        </View>
      )}
    </View>
  );
};
