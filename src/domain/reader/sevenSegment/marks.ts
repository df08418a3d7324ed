import type { Cell } from './cells';
import type { Plane } from './image';
import { mapToPlane, samplePixel } from './rowFrame';
import { createRange } from './statistics';
import type { Strip } from './strip';

const sampleAt = (strip: Strip, plane: Plane, u: number, v: number): number => {
  const { x, y } = mapToPlane(strip.frame, u, v);
  return samplePixel(plane, x, y);
};

export const measurePoint = (strip: Strip, before: Cell, after: Cell): number => {
  const gap = after.left - before.right;
  const clearance = Math.min(0.13, gap / 2);
  let best = 0;
  for (const u of createRange(before.right + clearance, after.left - clearance, 0.03)) {
    for (const v of createRange(0.95, 1.1, 0.03)) {
      best = Math.max(best, sampleAt(strip, strip.strokes.horizontal, u, v));
    }
  }
  return best / ((before.contrast + after.contrast) / 2);
};

export const measureMinus = (strip: Strip): number => {
  const [first] = strip.row.cells;
  const { horizontal } = strip.strokes;
  const end = first.glyph.text === '1' ? first.right - 0.25 : first.left - 0.2;
  let best = 0;
  for (const u of createRange(end - 1.2, end, 0.03)) {
    const sample = (du: number, v: number): number => sampleAt(strip, horizontal, u + du, v);
    const bar = Math.min(sample(-0.05, 0.5), sample(0.05, 0.5));
    best = Math.max(best, bar - Math.max(sample(0, 0.33), sample(0, 0.67)));
  }
  return best / strip.row.contrast;
};
