import type { Plane } from './image';

export interface Point {
  x: number;
  y: number;
}

/**
 * The position of a row of digits in a plane, which defines the row coordinates (u, v).
 * v is 0 on the centre line of the top segments and 1 on that of the bottom segments. That
 * distance is the "digit height", the unit of every length in the decoder. u runs from 0 at the
 * left corners to `length` at the right corners, and is constant along a vertical segment.
 */
export interface RowFrame {
  topLeft: Point;
  topRight: Point;
  bottomLeft: Point;
  bottomRight: Point;
  length: number;
}

interface Rectangle {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const mapToPlane = (frame: RowFrame, u: number, v: number): Point => {
  const { topLeft, topRight, bottomLeft, bottomRight } = frame;
  const fraction = u / frame.length;
  const topX = topLeft.x + (topRight.x - topLeft.x) * fraction;
  const topY = topLeft.y + (topRight.y - topLeft.y) * fraction;
  const bottomX = bottomLeft.x + (bottomRight.x - bottomLeft.x) * fraction;
  const bottomY = bottomLeft.y + (bottomRight.y - bottomLeft.y) * fraction;
  return { x: topX + (bottomX - topX) * v, y: topY + (bottomY - topY) * v };
};

export const createFrame = (corners: Omit<RowFrame, 'length'>): RowFrame => {
  const { topLeft, topRight, bottomLeft, bottomRight } = corners;
  const width = topRight.x - topLeft.x + bottomRight.x - bottomLeft.x;
  const height = bottomLeft.y - topLeft.y + bottomRight.y - topRight.y;
  return { ...corners, length: width / height };
};

export const mapCorners = (frame: RowFrame, mapPoint: (point: Point) => Point): RowFrame =>
  createFrame({
    topLeft: mapPoint(frame.topLeft),
    topRight: mapPoint(frame.topRight),
    bottomLeft: mapPoint(frame.bottomLeft),
    bottomRight: mapPoint(frame.bottomRight),
  });

/** The frame of a rectangle given in the row coordinates of `frame`. */
export const cropFrame = (frame: RowFrame, { left, right, top, bottom }: Rectangle): RowFrame =>
  createFrame({
    topLeft: mapToPlane(frame, left, top),
    topRight: mapToPlane(frame, right, top),
    bottomLeft: mapToPlane(frame, left, bottom),
    bottomRight: mapToPlane(frame, right, bottom),
  });

export const createUprightFrame = ({ left, right, top, bottom }: Rectangle): RowFrame =>
  createFrame({
    topLeft: { x: left, y: top },
    topRight: { x: right, y: top },
    bottomLeft: { x: left, y: bottom },
    bottomRight: { x: right, y: bottom },
  });

/** The pixel nearest to (x, y), or 0 outside the plane. */
export const samplePixel = ({ width, height, values }: Plane, x: number, y: number): number =>
  x <= -0.5 || y <= -0.5 || x >= width - 0.5 || y >= height - 0.5
    ? 0
    : values[((y + 0.5) | 0) * width + ((x + 0.5) | 0)];

/** The pixel nearest to the row coordinates (u, v), or 0 outside the plane. */
export const sampleFrame = (plane: Plane, frame: RowFrame, u: number, v: number): number => {
  const { x, y } = mapToPlane(frame, u, v);
  return samplePixel(plane, x, y);
};

/** Resamples the inside of `frame` into an upright plane, repeating the edge pixels beyond it. */
export const warpPlane = (plane: Plane, frame: RowFrame, width: number, height: number): Plane => {
  const { values: source, width: stride } = plane;
  // Just inside the last pixel, so that interpolation has a neighbour to the right and below.
  const maxX = plane.width - 1.001;
  const maxY = plane.height - 1.001;
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = mapToPlane(frame, 0, row / (height - 1));
    const end = mapToPlane(frame, frame.length, row / (height - 1));
    const stepX = (end.x - start.x) / (width - 1);
    const stepY = (end.y - start.y) / (width - 1);
    for (let column = 0; column < width; column++) {
      let x = start.x + column * stepX;
      let y = start.y + column * stepY;
      if (x < 0) x = 0;
      if (y < 0) y = 0;
      if (x > maxX) x = maxX;
      if (y > maxY) y = maxY;
      const fractionX = x - (x | 0);
      const index = (y | 0) * stride + (x | 0);
      const above = source[index] * (1 - fractionX) + source[index + 1] * fractionX;
      const below =
        source[index + stride] * (1 - fractionX) + source[index + stride + 1] * fractionX;
      values[row * width + column] = above + (below - above) * (y - (y | 0));
    }
  }
  return { width, height, values };
};
