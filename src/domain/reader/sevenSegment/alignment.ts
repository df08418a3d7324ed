import type { Cell } from './cells';
import type { Plane } from './image';
import { createFrame, mapToPlane, type Point, type RowFrame, samplePixel } from './rowFrame';
import type { StrokeMaps } from './strokes';

interface Probe {
  plane: Plane;
  u: number;
  v: number;
  weight: number;
  x: number;
  y: number;
  position: number;
}

const STEPS = [0.08, 0.04, 0.02];

export const alignFrame = (strokes: StrokeMaps, frame: RowFrame, cells: Cell[]): RowFrame => {
  const centre = (cells[0].left + cells[cells.length - 1].right) / 2;
  const halfSpan = Math.max(1, centre - cells[0].left);
  const heightPx = mapToPlane(frame, centre, 1).y - mapToPlane(frame, centre, 0).y;
  const probes: Probe[] = [];
  for (const { left, right, glyph, contrast } of cells) {
    const addProbe = (plane: Plane, u: number, v: number, weight: number): void => {
      const { x, y } = mapToPlane(frame, u, v);
      probes.push({
        plane,
        u,
        v,
        weight: weight / Math.max(contrast, 2),
        x,
        y,
        position: (u - centre) / halfSpan,
      });
    };
    for (const segment of glyph.litSegments) {
      if (segment % 3 === 0) {
        const v = [0, 1, 0.5][segment / 3];
        addProbe(strokes.horizontal, (left + right) / 2, v - 0.03, 1);
        addProbe(strokes.horizontal, (left + right) / 2, v + 0.03, 1);
      } else {
        const u = segment < 3 ? right : left;
        const isUpper = segment === 1 || segment === 5;
        const flip = (v: number): number => (isUpper ? v : 1 - v);
        addProbe(strokes.vertical, u - 0.025, flip(0.15), 0.5);
        addProbe(strokes.vertical, u + 0.025, flip(0.15), 0.5);
        addProbe(strokes.vertical, u, flip(0.38), 0.7);
        addProbe(strokes.vertical, u, flip(0.06), 0.4);
        addProbe(strokes.vertical, u, flip(-0.08), -0.5);
      }
    }
  }
  // top, bottom, tilt, taper, lean, lean gradient, shift
  const displace = (p: number[], point: Point, position: number, v: number): Point => ({
    x: point.x + ((p[4] + p[5] * position) * (1 - 2 * v) + p[6]) * heightPx,
    y: point.y + (p[0] * (1 - v) + p[1] * v + (p[2] + p[3] * (1 - 2 * v)) * position) * heightPx,
  });
  const scoreParameters = (p: number[]): number => {
    const [top, bottom, tilt, taper, lean, fan, shift] = p.map((value) => value * heightPx);
    let score = -20 * (p[2] ** 2 + 3 * p[3] ** 2 + 5 * p[5] ** 2);
    for (let index = 0; index < probes.length; index++) {
      const { plane, v, x, y, position, weight } = probes[index];
      const side = 1 - 2 * v;
      score +=
        weight *
        samplePixel(
          plane,
          x + (lean + fan * position) * side + shift,
          y + top * (1 - v) + bottom * v + (tilt + taper * side) * position,
        );
    }
    return score;
  };
  let parameters = [0, 0, 0, 0, 0, 0, 0];
  let bestScore = scoreParameters(parameters);
  for (const step of STEPS) {
    for (let index = 0; index < parameters.length; index++) {
      const start = parameters;
      for (const change of [-step, step]) {
        const candidate = start.map((value, i) =>
          i === index ? value + change * (i > 2 ? 0.5 : 1) : value,
        );
        const score = scoreParameters(candidate);
        if (score > bestScore) [parameters, bestScore] = [candidate, score];
      }
    }
  }
  const [leftPosition, rightPosition] = [-centre / halfSpan, (frame.length - centre) / halfSpan];
  return createFrame({
    topLeft: displace(parameters, frame.topLeft, leftPosition, 0),
    topRight: displace(parameters, frame.topRight, rightPosition, 0),
    bottomLeft: displace(parameters, frame.bottomLeft, leftPosition, 1),
    bottomRight: displace(parameters, frame.bottomRight, rightPosition, 1),
  });
};
