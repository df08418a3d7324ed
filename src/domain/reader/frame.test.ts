import fc from 'fast-check';

import {
  FRAME_CORNERS,
  getCropRegion,
  getGuideRegion,
  getInitialFrame,
  moveFrame,
  resizeFrame,
} from './frame';
import { scaleRegion } from './region';

const PHOTO = { width: 1500, height: 2000 };
const FRAME = { x: 200, y: 800, width: 1000, height: 400 };

describe('getInitialFrame', () => {
  it('scales the guide when the photo has the shape of the preview', () => {
    const preview = { width: 375, height: 500 };
    expect(getInitialFrame(PHOTO, preview)).toEqual(
      scaleRegion(getGuideRegion('display', preview), 4),
    );
  });

  it('accounts for the sides that a tall preview crops', () => {
    // The preview shows the middle 1000 px of the photo's width, and the guide covers 78% of it.
    const { x, width } = getInitialFrame(PHOTO, { width: 250, height: 500 });
    expect([x, width]).toEqual([360, 780]);
  });

  it('stays inside a photo that is only a strip', () => {
    expect(getInitialFrame({ width: 2000, height: 100 }).height).toBeCloseTo(78);
  });
});

describe('moveFrame', () => {
  it('stops at the edge of the photo and keeps the size', () => {
    expect(moveFrame(FRAME, { x: 900, y: -900 }, PHOTO)).toEqual({ ...FRAME, x: 500, y: 0 });
  });
});

describe('resizeFrame', () => {
  it('keeps the opposite corner in position', () => {
    expect(resizeFrame(FRAME, 'topLeft', { x: 100, y: -50 }, PHOTO)).toEqual({
      x: 300,
      y: 750,
      width: 900,
      height: 450,
    });
  });

  it('does not turn the frame inside out', () => {
    expect(resizeFrame(FRAME, 'bottomRight', { x: -5000, y: -5000 }, PHOTO)).toEqual({
      ...FRAME,
      width: 45,
      height: 45,
    });
  });
});

describe('getCropRegion', () => {
  it('gives whole pixels inside the photo after any drag', () => {
    const distance = fc.double({ min: -3000, max: 3000, noNaN: true });
    const offsets = fc.record({ x: distance, y: distance });
    const property = fc.property(fc.constantFrom(...FRAME_CORNERS), offsets, (corner, offset) => {
      const frame = moveFrame(resizeFrame(FRAME, corner, offset, PHOTO), offset, PHOTO);
      const { x, y, width, height } = getCropRegion(frame, PHOTO);
      const margins = [x, y, PHOTO.width - x - width, PHOTO.height - y - height];
      expect(margins.every((margin) => Number.isInteger(margin) && margin >= 0)).toBe(true);
    });
    fc.assert(property, { seed: 6 });
  });
});
