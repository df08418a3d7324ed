import { View } from 'react-native';

import type { UnitSystem } from '@/domain/preferences';
import type { RulerMarker } from '@/hooks/ruler/useRulerMarkers';

import { MarkedSpan } from './MarkedSpan';
import { HANDLE_HEIGHT_DP, MarkerHandle } from './MarkerHandle';
import { RulerTicks } from './RulerTicks';

interface RulerCanvasProps {
  start: RulerMarker;
  end: RulerMarker;
  dpPerMm: number;
  unitSystem: UnitSystem;
  formatPosition: (positionDp: number) => string;
  onAdjust: (marker: RulerMarker, direction: 1 | -1) => void;
  onChangeLength: (lengthDp: number) => void;
}

const PADDING_DP = 4;

/** The ruler itself, flush with the left edge of its parent. */
export const RulerCanvas = ({
  start,
  end,
  dpPerMm,
  unitSystem,
  formatPosition,
  onAdjust,
  onChangeLength,
}: RulerCanvasProps) => (
  <View className="w-[44%] max-w-80 overflow-hidden border-x border-border bg-panel">
    <View
      testID="ruler"
      style={{ position: 'absolute', top: PADDING_DP, bottom: PADDING_DP, left: 0, right: 0 }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report an empty layout.
        if (layout.height > 0) onChangeLength(Math.max(0, layout.height - 2 * HANDLE_HEIGHT_DP));
      }}
    >
      <MarkedSpan start={start} end={end} zeroOffsetDp={HANDLE_HEIGHT_DP} />
      <RulerTicks
        lengthDp={end.maxDp}
        marginDp={HANDLE_HEIGHT_DP}
        dpPerMm={dpPerMm}
        unitSystem={unitSystem}
      />
      {[start, end].map((marker) => (
        <MarkerHandle
          key={marker.letter}
          side={marker === start ? 'above' : 'below'}
          marker={marker}
          valueText={formatPosition(marker.positionDp)}
          onAdjust={(direction) => onAdjust(marker, direction)}
        />
      ))}
    </View>
  </View>
);
