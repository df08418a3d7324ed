import { View, type ViewStyle } from 'react-native';

import { expandRegion, type Region, scaleRegion } from '@/domain/reader/region';

import { getRegionStyle } from './PhotoCrop';

const PADDING_DP = 2;

/** Positions a box around `region`. `scale` converts photo pixels to dp. */
export const getBoxStyle = (region: Region, scale: number): ViewStyle =>
  getRegionStyle(expandRegion(scaleRegion(region, scale), PADDING_DP));

interface TextBoxProps {
  /** Six hexadecimal digits, to which the fill's opacity is appended. */
  color: string;
  isFilled?: boolean;
}

/** Marks text on a photo. The dark outer line keeps it visible on a bright plate. */
export const TextBox = ({ color, isFilled = false }: TextBoxProps) => (
  <View className="flex-1 rounded-[5px] border border-black/60">
    <View
      className="flex-1 rounded border-[1.5px]"
      style={{ borderColor: color, backgroundColor: `${color}${isFilled ? '55' : '1a'}` }}
    />
  </View>
);
