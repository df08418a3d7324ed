import type { Vector3 } from './vector';

/** Converts from the hardware's axes to the screen's, after counter-clockwise `quarterTurns`. */
export const rotateToScreenAxes = ({ x, y, z }: Vector3, quarterTurns: number): Vector3 => {
  switch (quarterTurns) {
    case 1:
      return { x: -y, y: x, z };
    case 2:
      return { x: -x, y: -y, z };
    case 3:
      return { x: y, y: -x, z };
    default:
      return { x, y, z };
  }
};
