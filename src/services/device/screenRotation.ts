import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import type { Vector3 } from '@/domain/vector';

/** Counter-clockwise quarter turns of the device from its natural orientation. */
const QUARTER_TURNS_BY_ORIENTATION: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 1,
  [Orientation.PORTRAIT_DOWN]: 2,
  [Orientation.LANDSCAPE_LEFT]: 3,
};

// Android emits no orientation event for a half turn, because the window keeps its size.
const POLL_INTERVAL_MS = 500;

const getQuarterTurns = async (): Promise<number> =>
  QUARTER_TURNS_BY_ORIENTATION[await getOrientationAsync()];

/** Reports the screen's rotation now and periodically. Returns the function that unsubscribes. */
export const subscribeToScreenRotation = (
  listener: (quarterTurns: number) => void,
): (() => void) => {
  // The call rejects while Android has no foreground activity; the next poll repeats it.
  const pollRotation = (): Promise<void> => getQuarterTurns().then(listener, () => undefined);
  pollRotation();
  const timer = setInterval(pollRotation, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** Converts a vector from the hardware's axes to those of the rotated screen. */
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
