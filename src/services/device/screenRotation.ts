import { getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { getDisplayRotation } from './fieldSensors';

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

// On Android the orientation does not tell the rotation: a tablet's natural one may be landscape.
const getQuarterTurns = async (): Promise<number> =>
  getDisplayRotation() ?? QUARTER_TURNS_BY_ORIENTATION[await getOrientationAsync()];

/** Reports the screen's rotation now and periodically. Returns the function that unsubscribes. */
export const subscribeToScreenRotation = (
  listener: (quarterTurns: number) => void,
): (() => void) => {
  // A failed call leaves the previous rotation in force until the next poll.
  const pollRotation = (): Promise<void> => getQuarterTurns().then(listener, () => undefined);
  pollRotation();
  const timer = setInterval(pollRotation, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};
