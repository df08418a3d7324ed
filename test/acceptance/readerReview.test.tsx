import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createJob } from '@/actions/jobs';
import { addPoints, setActivePoint } from '@/actions/points';
import { saveMeasurement } from '@/actions/saveMeasurement';

import {
  captureScene,
  confirmDisplayReading,
  confirmTypedReading,
  openReader,
} from '../support/reader';
import { layOutText } from '../support/recognizedText';
import {
  advanceTime,
  changeControls,
  createTestServices,
  press,
  typeText,
} from '../support/renderApp';

const NOTHING_RECOGNIZED = 'Nothing recognised — retake closer';

const getButton = (name) => screen.getByRole('button', { name });

describe('display', () => {
  it.each([
    ['lcd', '4512.6', 4512.6, 'kWh'],
    ['led', '-23.05', -23.05, 'V'],
  ])(
    'saves the %s reading %s with the unit beside it',
    async (scene, displayReading, value, unit) => {
      const app = await captureScene({ scene, displayReading });
      await confirmDisplayReading();
      await press('Save');
      expect(await app.listMeasurements()).toMatchObject([
        { tool: 'ocr', values: { Reading: value }, units: { Reading: unit } },
      ]);
    },
  );

  it('reads the point of 2.345 as decimal in a German locale', async () => {
    const app = await captureScene({ scene: 'led', displayReading: '2.345', locale: 'de' });
    await confirmDisplayReading();
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ values: { Reading: 2.345 } }]);
  });

  it('returns to the camera after a save', async () => {
    await captureScene();
    await confirmDisplayReading();
    await press('Save');
    expect(getButton('Capture')).toBeVisible();
  });

  it('decodes again when the frame is dragged', async () => {
    await captureScene();
    await act(async () =>
      fireGestureHandler(getByGestureTestId('frame-body'), [
        { state: State.ACTIVE, translationX: 0, translationY: 0 },
        { state: State.END, translationX: 0, translationY: -480 },
      ]),
    );
    await advanceTime(40);
    expect(screen.getByText('No display digits in the frame')).toBeVisible();
  });

  it('lets a screen reader move the frame', async () => {
    await captureScene();
    const getTop = () => screen.getByLabelText('Display frame').props.style.top;
    const initialTop = getTop();
    fireEvent(screen.getByLabelText('Display frame'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTime(40);
    expect(initialTop - getTop()).toBeCloseTo(12);
  });

  it('does not confirm a value that is not a number', async () => {
    await captureScene();
    await press('Check reading');
    typeText('Value', '45I2');
    expect(screen.getByText(/This is not a number/)).toBeVisible();
    expect(getButton('Confirm')).toBeDisabled();
  });

  it('asks before it discards a confirmed reading', async () => {
    await captureScene();
    await confirmDisplayReading();
    await press('Retake');
    expect(screen.getByText('Discard this reading?')).toBeVisible();
  });
});

describe('nameplate', () => {
  const captureNameplate = () => captureScene({ scene: 'nameplate' });

  it('saves nothing unconfirmed', async () => {
    await captureNameplate();
    expect(getButton('Save')).toBeDisabled();
  });

  it('saves the ticked fields in one entry', async () => {
    const app = await captureNameplate();
    await press('Include Power 7.5 kW', 'checkbox');
    await press('Include Power factor 0.85', 'checkbox');
    await press('Include Serial number 004512', 'checkbox');
    await press('Save 3 fields');
    const [{ values, units, textFields }] = await app.listMeasurements();
    expect({ values, units, textFields }).toEqual({
      values: { Power: 7.5, 'Power factor': 0.85 },
      units: { Power: 'kW', 'Power factor': '' },
      textFields: { 'Serial number': '004512' },
    });
  });

  it('fills in the value and the unit from a box on the photo', async () => {
    await captureNameplate();
    fireEvent.press(screen.getByTestId('box-Current', { includeHiddenElements: true }));
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('14.6');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('A');
  });

  it('shows a correction before it can be ticked', async () => {
    await captureNameplate();
    await press(/^Include Speed/, 'checkbox');
    expect(screen.getByText(/“145O” held a letter/)).toBeVisible();
  });

  it('marks a number whose unit is in doubt', async () => {
    const services = await createTestServices();
    services.textRecognizer = { recognizeText: async () => layOutText('V 400 Hz') };
    await captureScene({ scene: 'nameplate' }, services);
    expect(screen.getByText('check this reading')).toBeVisible();
  });

  it('saves the reading that the user chooses from two', async () => {
    const app = await captureNameplate();
    await press(/^Altitude .* choose one$/);
    expect(getButton('Confirm')).toBeDisabled();
    await press('1000 m');
    await press('Confirm');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ values: { Altitude: 1000 } }]);
  });

  it('saves a number as text, as it was recognised', async () => {
    const app = await captureNameplate();
    await press('Current 14.6 A');
    await press('Text', 'radio');
    await press('Confirm');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([{ textFields: { Current: '14,6' } }]);
  });
});

describe('recognition without a result', () => {
  it('says that nothing was recognised on a blank photo', async () => {
    await captureScene({ scene: 'blank' });
    expect(screen.getByText(NOTHING_RECOGNIZED)).toBeVisible();
  });

  it('saves a typed reading with the photo', async () => {
    const app = await captureScene({ scene: 'blank' });
    await press('Type a reading');
    await confirmTypedReading('7', 'm³');
    await press('Save');
    expect(await app.listMeasurements()).toMatchObject([
      { values: { Reading: 7 }, photoPath: expect.any(String) },
    ]);
  });

  it('offers the display reading when text recognition finds nothing', async () => {
    await captureScene({ recognition: 'nothing' });
    expect(getButton(/^Reading 4.512\.6/)).toBeVisible();
    expect(screen.queryByText(NOTHING_RECOGNIZED)).toBeNull();
  });

  it('recognises the text on a second attempt after a failure', async () => {
    await captureScene({ scene: 'nameplate', recognition: 'fails' });
    expect(screen.getByText('Reading the text failed')).toBeVisible();
    await changeControls({ recognition: 'works' });
    await press('Try again');
    expect(getButton('Power 7.5 kW')).toBeVisible();
  });

  it('ends recognition that hangs with a message after 15 s', async () => {
    await captureScene({ scene: 'nameplate', recognition: 'hangs' });
    expect(screen.getByText('Reading the text…')).toBeVisible();
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByText('Reading the text is taking too long')).toBeVisible();
  });
});

describe('meter point', () => {
  /** Types a reading at a point whose previous reading is 4500.1 kWh. */
  const typeReadingAtPoint = async (valueText, unit) => {
    const services = await createTestServices();
    const job = await createJob(services, 'Plant 2');
    const [point] = await addPoints(services, job.id, ['Main meter'], 'reader');
    await setActivePoint(services, point.id);
    await saveMeasurement(services, {
      tool: 'ocr',
      takenAt: '2020-01-06T09:00:00.000Z',
      values: { Reading: 4500.1 },
      units: { Reading: 'kWh' },
    });
    const app = await openReader({}, services);
    await press('Type a reading');
    await confirmTypedReading(valueText, unit);
    return app;
  };

  it('shows the previous reading and the difference', async () => {
    await typeReadingAtPoint('4512.6');
    expect(screen.getByLabelText(/^Previous .*: 4.500\.1 kWh$/)).toBeVisible();
    expect(screen.getByLabelText('Difference: +12.5 kWh')).toBeVisible();
  });

  it('shows no difference between units', async () => {
    await typeReadingAtPoint('4.5', 'MWh');
    expect(screen.getByLabelText(/^Difference: no reading/)).toBeVisible();
  });

  it('saves a higher reading without a question', async () => {
    const app = await typeReadingAtPoint('4512.6');
    await press('Save');
    expect((await app.listMeasurements())[0]).toMatchObject({
      values: { Reading: 4512.6 },
      flags: [],
    });
  });

  it('asks before it saves a lower reading', async () => {
    const app = await typeReadingAtPoint('451.2');
    await press('Save');
    expect(screen.getByText('Lower than the last reading')).toBeVisible();
    expect(await app.listMeasurements()).toHaveLength(1);
  });

  it('flags a lower reading that the user confirms', async () => {
    const app = await typeReadingAtPoint('451.2');
    await press('Save');
    await press('Save lower reading');
    expect((await app.listMeasurements())[0].flags).toEqual(['lowerThanPrevious']);
  });
});
