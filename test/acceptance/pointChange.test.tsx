import { act, screen } from '@testing-library/react-native';

import { setActivePoint } from '@/actions/points';

import { seedJob } from '../support/jobs';
import { confirmTypedReading } from '../support/reader';
import { advanceTime, createTestServices, press, renderApp } from '../support/renderApp';

const SETTLING_TIME_MS = 1500;

const CASES = [
  {
    subject: 'a held reading',
    tool: 'light',
    measure: () => press('Hold'),
    queryResult: () => screen.queryByRole('button', { name: 'Resume' }),
  },
  {
    subject: 'a light survey',
    tool: 'light',
    measure: async () => {
      await press('Survey', 'radio');
      await press('Add spot');
    },
    queryResult: () => screen.queryByRole('button', { name: '1 spot' }),
  },
  {
    subject: 'a timed sound measurement',
    tool: 'sound',
    measure: async () => {
      await press('Start 10 s');
      await advanceTime(SETTLING_TIME_MS);
      await press('Stop');
    },
    queryResult: () => screen.queryByRole('button', { name: 'Save' }),
  },
  {
    subject: 'a confirmed meter reading',
    tool: 'reader',
    measure: async () => {
      await press('Type a reading');
      await confirmTypedReading('4512.6');
    },
    queryResult: () => screen.queryByRole('button', { name: 'Save' }),
  },
  {
    subject: 'a vibration recording',
    tool: 'vibration',
    measure: async () => {
      await press('Record');
      await advanceTime(5500);
    },
    queryResult: () => screen.queryByRole('button', { name: 'Save' }),
  },
];

describe.each(CASES)('$subject', ({ tool, measure, queryResult }) => {
  /** Measures at the first of `pointNames`, then activates the others in turn. Null is no point. */
  const measureAndChangePoints = async (...pointNames) => {
    const services = await createTestServices({ soundDurationS: 10, vibrationWindowS: 2 });
    const { points } = await seedJob(services, { First: tool, Second: tool });
    const [initialId, ...laterIds] = pointNames.map(
      (pointName) => points.find(({ name }) => name === pointName)?.id ?? null,
    );
    await setActivePoint(services, initialId);
    await renderApp({ services, route: `/${tool}` });
    await advanceTime(SETTLING_TIME_MS);
    await measure();
    for (const pointId of laterIds) await act(() => setActivePoint(services, pointId));
  };

  it('stays when the user chooses a point for it', async () => {
    await measureAndChangePoints(null, 'First');
    expect(queryResult()).toBeVisible();
  });

  it('stays when the user chooses to save it without a point', async () => {
    await measureAndChangePoints('First', null);
    expect(queryResult()).toBeVisible();
  });

  it('does not pass from the point that was chosen for it to the next', async () => {
    await measureAndChangePoints(null, 'First', 'Second');
    expect(queryResult()).toBeNull();
  });

  it('does not pass to another point by way of no point', async () => {
    await measureAndChangePoints('First', null, 'Second');
    expect(queryResult()).toBeNull();
  });
});
