import { act, renderHook } from '@testing-library/react-native';

import { computeBubbleTravel, useAnimatedHeading } from './motion';

describe('useAnimatedHeading', () => {
  beforeEach(() => jest.useFakeTimers());

  it.each([
    [359, 1, 361],
    [1, 359, -1],
  ])('turns the dial by 2° from %d° to %d°', (fromDeg, toDeg, expectedDeg) => {
    const { result, rerender } = renderHook(useAnimatedHeading, { initialProps: fromDeg });
    rerender(toDeg);
    act(() => jest.advanceTimersByTime(500));
    expect(result.current.get()).toBe(expectedDeg);
  });
});

describe('computeBubbleTravel', () => {
  it('keeps the bubble inside its vial at 90°', () => {
    expect(computeBubbleTravel(90)).toBeLessThan(1);
  });

  it('moves the bubble to the left for a negative angle', () => {
    expect(computeBubbleTravel(-1)).toBeLessThan(0);
  });
});
