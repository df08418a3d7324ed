export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A rectangle in photo pixels, with its origin at the top left. */
export interface Region extends Point, Size {}

export const getRight = (region: Region): number => region.x + region.width;

export const getBottom = (region: Region): number => region.y + region.height;

export const getCenter = (region: Region): Point => ({
  x: region.x + region.width / 2,
  y: region.y + region.height / 2,
});

export const containsPoint = (region: Region, point: Point): boolean =>
  point.x >= region.x &&
  point.x <= getRight(region) &&
  point.y >= region.y &&
  point.y <= getBottom(region);

export const expandRegion = (region: Region, margin: number): Region => ({
  x: region.x - margin,
  y: region.y - margin,
  width: region.width + 2 * margin,
  height: region.height + 2 * margin,
});

export const scaleRegion = (region: Region, scale: number): Region => ({
  x: region.x * scale,
  y: region.y * scale,
  width: region.width * scale,
  height: region.height * scale,
});

/** The smallest region that contains all `regions`, which must not be empty. */
export const getBoundingRegion = (regions: readonly Region[]): Region => {
  const x = Math.min(...regions.map((region) => region.x));
  const y = Math.min(...regions.map((region) => region.y));
  return {
    x,
    y,
    width: Math.max(...regions.map(getRight)) - x,
    height: Math.max(...regions.map(getBottom)) - y,
  };
};

/** The factor that makes `size` as large as possible inside `bounds`. */
export const getFitScale = (size: Size, bounds: Size): number =>
  Math.min(bounds.width / size.width, bounds.height / size.height);

/** `size` scaled down to fit `maxSize`, in whole pixels. Never enlarges. */
export const limitSize = (size: Size, maxSize: Size): Size => {
  const scale = Math.min(1, getFitScale(size, maxSize));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
};
