import { clamp } from '@/domain/numbers/clamp';

import { getBottom, getRight, type Point, type Region, type Size } from './region';

/** What the user photographs. Only a display goes through the seven-segment decoder. */
export type ReaderSubject = 'display' | 'nameplate';

export const FRAME_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type FrameCorner = (typeof FRAME_CORNERS)[number];

/** The largest share of the preview's width and height that the guide takes, and its shape. */
const GUIDES = {
  display: { coverage: 0.78, aspectRatio: 2.8 },
  nameplate: { coverage: 0.88, aspectRatio: 1.4 },
};

/** As a share of the photo's shorter edge. */
const MIN_FRAME_EDGE = 0.03;

const centerRegion = ({ width, height }: Size, bounds: Size): Region => ({
  x: (bounds.width - width) / 2,
  y: (bounds.height - height) / 2,
  width,
  height,
});

export const getGuideRegion = (subject: ReaderSubject, previewSize: Size): Region => {
  const { coverage, aspectRatio } = GUIDES[subject];
  const width = coverage * Math.min(previewSize.width, previewSize.height * aspectRatio);
  return centerRegion({ width, height: width / aspectRatio }, previewSize);
};

/** The part of a photo that lay inside the display guide, given a preview that crops to fill. */
export const getInitialFrame = (photoSize: Size, previewSize: Size = photoSize): Region => {
  const guide = getGuideRegion('display', previewSize);
  const scale = Math.min(
    photoSize.width / previewSize.width,
    photoSize.height / previewSize.height,
  );
  return centerRegion({ width: guide.width * scale, height: guide.height * scale }, photoSize);
};

export const moveFrame = (frame: Region, offset: Point, photoSize: Size): Region => ({
  ...frame,
  x: clamp(frame.x + offset.x, 0, photoSize.width - frame.width),
  y: clamp(frame.y + offset.y, 0, photoSize.height - frame.height),
});

/** Moves one corner, which stops at the photo's edge and short of the opposite corner. */
export const resizeFrame = (
  frame: Region,
  corner: FrameCorner,
  offset: Point,
  photoSize: Size,
): Region => {
  const minEdge = MIN_FRAME_EDGE * Math.min(photoSize.width, photoSize.height);
  let [left, top, right, bottom] = [frame.x, frame.y, getRight(frame), getBottom(frame)];
  if (corner.endsWith('Left')) left = clamp(left + offset.x, 0, right - minEdge);
  else right = clamp(right + offset.x, left + minEdge, photoSize.width);
  if (corner.startsWith('top')) top = clamp(top + offset.y, 0, bottom - minEdge);
  else bottom = clamp(bottom + offset.y, top + minEdge, photoSize.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
};

/** The whole pixels that `frame` touches. Android rejects a crop that leaves the photo. */
export const getCropRegion = (frame: Region, photoSize: Size): Region => {
  const x = clamp(Math.floor(frame.x), 0, photoSize.width - 1);
  const y = clamp(Math.floor(frame.y), 0, photoSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.ceil(getRight(frame)), x + 1, photoSize.width) - x,
    height: clamp(Math.ceil(getBottom(frame)), y + 1, photoSize.height) - y,
  };
};
