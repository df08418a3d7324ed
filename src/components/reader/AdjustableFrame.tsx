import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FRAME_CORNERS, type FrameCorner, moveFrame, resizeFrame } from '@/domain/reader/frame';
import {
  getBottom,
  getRight,
  type Point,
  type Region,
  scaleRegion,
  type Size,
} from '@/domain/reader/region';

import { FrameOutline } from './FrameOutline';
import { getRegionStyle } from './PhotoCrop';

const HANDLE_SIZE_DP = 48;
/** A handle lies mostly outside the frame, so that a small frame can still be moved. */
const HANDLE_INSET_DP = 16;
const ACCESSIBILITY_STEP_DP = 12;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up', isResize: false, x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', isResize: false, x: 0, y: 1 },
  { name: 'moveLeft', label: 'Move left', isResize: false, x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', isResize: false, x: 1, y: 0 },
  { name: 'increaseWidth', label: 'Make wider', isResize: true, x: 1, y: 0 },
  { name: 'decreaseWidth', label: 'Make narrower', isResize: true, x: -1, y: 0 },
  { name: 'increaseHeight', label: 'Make taller', isResize: true, x: 0, y: 1 },
  { name: 'decreaseHeight', label: 'Make shorter', isResize: true, x: 0, y: -1 },
];

const getHandleRegion = (frame: Region, corner: FrameCorner): Region => {
  const outset = HANDLE_SIZE_DP - HANDLE_INSET_DP;
  return {
    x: corner.endsWith('Left') ? frame.x - outset : getRight(frame) - HANDLE_INSET_DP,
    y: corner.startsWith('top') ? frame.y - outset : getBottom(frame) - HANDLE_INSET_DP,
    width: HANDLE_SIZE_DP,
    height: HANDLE_SIZE_DP,
  };
};

interface AdjustableFrameProps {
  /** In photo pixels. */
  frame: Region;
  photoSize: Size;
  /** dp per photo pixel. */
  scale: number;
  /** Called when a drag ends. */
  onChange: (frame: Region) => void;
  /** Drawn above the dimmed surroundings and below the frame's touch areas. */
  children: ReactNode;
}

export const AdjustableFrame = ({
  frame,
  photoSize,
  scale,
  onChange,
  children,
}: AdjustableFrameProps) => {
  const [draggedFrame, setDraggedFrame] = useState<Region | null>(null);
  const frameDp = scaleRegion(draggedFrame ?? frame, scale);

  const adjustFrame = (corner: FrameCorner | null, offsetDp: Point): Region => {
    const offset = { x: offsetDp.x / scale, y: offsetDp.y / scale };
    return corner
      ? resizeFrame(frame, corner, offset, photoSize)
      : moveFrame(frame, offset, photoSize);
  };

  const createDrag = (corner: FrameCorner | null) =>
    Gesture.Pan()
      .withTestId(`frame-${corner ?? 'body'}`)
      .runOnJS(true)
      // Activates before the scroll view around the photo does.
      .minDistance(1)
      .onUpdate(({ translationX: x, translationY: y }) =>
        setDraggedFrame(adjustFrame(corner, { x, y })),
      )
      .onEnd(({ translationX: x, translationY: y }) => onChange(adjustFrame(corner, { x, y })))
      .onFinalize(() => setDraggedFrame(null));

  const runAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const offsetDp = { x: action.x * ACCESSIBILITY_STEP_DP, y: action.y * ACCESSIBILITY_STEP_DP };
    onChange(adjustFrame(action.isResize ? 'bottomRight' : null, offsetDp));
  };

  return (
    <>
      <FrameOutline
        frame={frameDp}
        size={{ width: photoSize.width * scale, height: photoSize.height * scale }}
      />
      {children}
      <GestureDetector gesture={createDrag(null)}>
        <View
          accessible
          role="group"
          aria-label="Display frame"
          accessibilityHint="Its actions move and resize it"
          accessibilityActions={ACCESSIBILITY_ACTIONS.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={runAccessibilityAction}
          style={getRegionStyle(frameDp)}
        />
      </GestureDetector>
      {FRAME_CORNERS.map((corner) => (
        <GestureDetector key={corner} gesture={createDrag(corner)}>
          <View aria-hidden style={getRegionStyle(getHandleRegion(frameDp, corner))} />
        </GestureDetector>
      ))}
    </>
  );
};
