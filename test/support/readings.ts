import { screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Long enough for a changed sensor value to fill the one-second smoothing window. */
export const waitForSmoothing = () => advanceTime(1300);

/** Waits for the first sample and the display tick after it. */
export const waitForFirstReading = () => advanceTime(300);

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
