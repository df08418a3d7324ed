export type Point = readonly [x: number, y: number];

/** The vertices of a convex polygon, in either winding order. */
export type Polygon = Point[];

export const createRectangle = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): Polygon => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export const createLine = ([x0, y0]: Point, [x1, y1]: Point, thickness: number): Polygon => {
  const scale = thickness / 2 / Math.hypot(x1 - x0, y1 - y0);
  const [dx, dy] = [(x1 - x0) * scale, (y1 - y0) * scale];
  return [
    [x0 - dx + dy, y0 - dy - dx],
    [x1 + dx + dy, y1 + dy - dx],
    [x1 + dx - dy, y1 + dy + dx],
    [x0 - dx - dy, y0 - dy + dx],
  ];
};

export const createOctagon = ([x, y]: Point, diameter: number): Polygon =>
  Array.from({ length: 8 }, (_, index) => {
    const angleRad = ((index + 0.5) * Math.PI) / 4;
    const radius = diameter / 2 / Math.cos(Math.PI / 8);
    return [x + radius * Math.cos(angleRad), y + radius * Math.sin(angleRad)];
  });

export const transformPolygons = (
  polygons: Polygon[],
  transformPoint: (point: Point) => Point,
): Polygon[] => polygons.map((polygon) => polygon.map(transformPoint));

/** Each edge as the coefficients of the signed distance to it, positive inside the polygon. */
const computeEdgeEquations = (polygon: Polygon): [number, number, number][] => {
  const centreX = polygon.reduce((sum, [x]) => sum + x, 0) / polygon.length;
  const centreY = polygon.reduce((sum, [, y]) => sum + y, 0) / polygon.length;
  return polygon.map(([x0, y0], index) => {
    const [x1, y1] = polygon[(index + 1) % polygon.length];
    const [a, b, c] = [y1 - y0, x0 - x1, x1 * y0 - x0 * y1];
    const scale = Math.sign(a * centreX + b * centreY + c) / Math.hypot(a, b);
    return [a * scale, b * scale, c * scale];
  });
};

/** Returns the antialiased coverage of each pixel, in [0, 1]. */
export const rasterizePolygons = (
  polygons: Polygon[],
  width: number,
  height: number,
): Float32Array => {
  const coverage = new Float32Array(width * height);
  const { ceil, floor, max, min } = Math;
  for (const polygon of polygons) {
    const edges = computeEdgeEquations(polygon);
    const xs = polygon.map(([x]) => x);
    const ys = polygon.map(([, y]) => y);
    const [left, right] = [max(0, floor(min(...xs))), min(width, ceil(max(...xs)))];
    const [top, bottom] = [max(0, floor(min(...ys))), min(height, ceil(max(...ys)))];
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        let distance = 0.5;
        for (const edge of edges) {
          distance = min(distance, edge[0] * (x + 0.5) + edge[1] * (y + 0.5) + edge[2]);
        }
        const index = y * width + x;
        coverage[index] = min(1, coverage[index] + max(0, distance + 0.5));
      }
    }
  }
  return coverage;
};
