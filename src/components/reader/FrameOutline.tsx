import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getBottom, getRight, type Region, type Size } from '@/domain/reader/region';

import { OVERLAY_COLORS } from './overlayColors';

const CORNER_LENGTH_DP = 20;

interface FrameOutlineProps {
  /** In dp. */
  frame: Region;
  size: Size;
}

/** Draws a frame's corners, and dims what lies outside it. */
export const FrameOutline = ({ frame, size }: FrameOutlineProps) => {
  const [left, top, right, bottom] = [frame.x, frame.y, getRight(frame), getBottom(frame)];
  const length = Math.min(CORNER_LENGTH_DP, frame.width / 3, frame.height / 3);
  const outline = `M${left} ${top}H${right}V${bottom}H${left}Z`;
  const corners = [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right} ${top + length}V${top}h${-length}`,
    `M${left} ${bottom - length}V${bottom}h${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
  ];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={size.width} height={size.height}>
        <Path
          d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
          fill={OVERLAY_COLORS.panel}
          fillOpacity={0.45}
          fillRule="evenodd"
        />
        <Path d={outline} fill="none" stroke={OVERLAY_COLORS.foreground} strokeOpacity={0.5} />
        <Path
          d={corners.join('')}
          fill="none"
          stroke={OVERLAY_COLORS.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};
