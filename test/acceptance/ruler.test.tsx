import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const DP_PER_MM = 6;

const layOutRuler = (lengthMm) =>
  fireEvent(screen.getByTestId('ruler'), 'layout', {
    // Each end has 48 dp for a handle.
    nativeEvent: { layout: { width: 170, height: lengthMm * DP_PER_MM + 96 } },
  });

const openRuler = async (options = {}) => {
  const app = await renderApp({
    route: '/ruler',
    controls: { dpPerInch: DP_PER_MM * 25.4 },
    ...options,
  });
  layOutRuler(100);
  return app;
};

const dragMarker = async (letter, distanceMm) => {
  const translationY = distanceMm * DP_PER_MM;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`marker${letter}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: State.END, translationY },
    ]),
  );
  await advanceTime(40);
};

const expectLength = (text) => expect(screen.getByLabelText(`Length: ${text}`)).toBeOnTheScreen();

// The router's test library installs Reanimated's mock, whose shared values last for one render
// and whose clamp returns nothing. A drag needs both to behave as documented.
const reanimated = jest.requireMock('react-native-reanimated');
const createSharedValue = reanimated.useSharedValue;
const useSharedValue = (initialValue) => useState(() => createSharedValue(initialValue))[0];
Object.assign(reanimated, {
  useSharedValue,
  clamp: (value, min, max) => Math.min(Math.max(value, min), max),
});

describe('markers', () => {
  it('shows the distance between the dragged markers', async () => {
    await openRuler();
    await dragMarker('A', 10);
    await dragMarker('B', 2.5);
    expectLength('42.5 mm');
  });

  it('stops marker B at the end of the ruler', async () => {
    await openRuler();
    await dragMarker('B', 500);
    expectLength('100.0 mm');
  });

  it('stops marker A at marker B, where there is nothing to save', async () => {
    await openRuler();
    await dragMarker('A', 80);
    expectLength('0.0 mm');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps a marker on a ruler that becomes shorter', async () => {
    await openRuler();
    layOutRuler(40);
    expectLength('40.0 mm');
  });

  it('nudges a marker by 0.1 mm', async () => {
    await openRuler();
    await press('Nudge B down');
    expectLength('50.1 mm');
  });

  it('moves a marker by one tick from a screen reader', async () => {
    await openRuler();
    fireEvent(screen.getByLabelText('Marker B'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByLabelText('Marker B')).toHaveAccessibilityValue({ text: '49.0 mm' });
  });

  it('shows inches as a decimal and as a fraction', async () => {
    await openRuler({ settings: { unitSystem: 'imperial' } });
    await dragMarker('B', -12.7);
    expectLength('1.500 in');
    expect(screen.getByLabelText('Nearest 1/16: 1 1/2 in')).toBeOnTheScreen();
  });

  it('saves the length in millimetres while inches are shown', async () => {
    const app = await openRuler();
    await press('inch', 'radio');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      {
        tool: 'ruler',
        values: { length: expect.closeTo(50, 6) },
        units: { length: 'mm' },
        calibrated: false,
      },
    ]);
  });
});

describe('calibration', () => {
  it('reads a bank card as 85.6 mm after checking against it', async () => {
    await openRuler({ route: '/ruler?calibrate=1' });
    await dragMarker('B', 39.88);
    await press('Set scale');
    expect(screen.getByText('Ruler scale ×1.050')).toBeOnTheScreen();
    await press('Save calibration');
    expectLength('85.6 mm');
  });

  it('refuses a card check whose scale is out of range', async () => {
    await openRuler({ route: '/ruler?calibrate=1' });
    await press('Set scale');
    expect(
      screen.getByText('That gives a scale of ×0.584. It must be between 0.8 and 1.2.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save calibration' })).toBeDisabled();
  });

  it('draws no ruler for an unknown density until the diagonal is entered', async () => {
    await renderApp({ route: '/ruler', controls: { dpPerInch: 0 } });
    expect(screen.queryByTestId('ruler')).toBeNull();
    await press('Enter the screen diagonal');
    typeText('Value', '6.1');
    await press('Save calibration');
    // 390 × 844 dp on a diagonal of 6.1 in are 6 dp per millimetre.
    await dragMarker('B', 25);
    expectLength('75.0 mm');
  });
});
