import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface PanelProps {
  /** The text equivalent of the gauge or chart. Omit it when the panel holds controls. */
  label?: string;
  minHeight?: number;
  /** Called once the panel has been measured. */
  children: (size: Size) => ReactNode;
}

/** The black area of a gauge or chart. It takes the screen's spare height. */
export const Panel = ({ label, minHeight = 180, children }: PanelProps) => {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'img'}
      aria-label={label}
      className="grow overflow-hidden rounded-2xl border border-border bg-panel"
      style={{ minHeight }}
    >
      <View
        className="absolute inset-0"
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that is covered by another can report an empty layout.
          if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        {size && children(size)}
      </View>
    </View>
  );
};
