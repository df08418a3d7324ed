/** Seconds from an arbitrary origin. A change of the phone's date or time does not affect it. */
export const getMonotonicTimeS = (): number => performance.now() / 1000;
