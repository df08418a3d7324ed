import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { getLogPage } from '@/database/log';
import { writeSetting } from '@/database/settings';
import type { Settings } from '@/domain/settings';
import { ServicesContext } from '@/hooks/useServices';

import { createSimulatedServices, type SimulatedServices } from '../../dev/simulatedServices';
import { type ControlValue, setControls } from '../../dev/simulator/controls';
import { resetStores } from './resetStores';
import { createMigratedDatabase } from './testDatabase';

const TIME_STEP_MS = 20;

/** Simulated services over an empty database in which the notice is acknowledged. */
export const createTestServices = async (settings: Partial<Settings> = {}) => {
  const database = await createMigratedDatabase();
  for (const [key, value] of Object.entries({ noticeAcknowledged: true, ...settings })) {
    await writeSetting(database, key, JSON.stringify(value));
  }
  return createSimulatedServices(database);
};

/** Advances the fake clock in short steps, so that React commits as often as on a phone. */
export const advanceTime = async (durationMs: number) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
};

interface RenderOptions {
  route?: string;
  controls?: Record<string, ControlValue>;
  /** Ignored when `services` is given. */
  settings?: Partial<Settings>;
  /** From `createTestServices`, to seed data or replace a service before launch. */
  services?: SimulatedServices;
}

/** Launches the app under fake timers, and resolves once startup has finished. */
export const renderApp = async (options: RenderOptions = {}) => {
  const { route = '/', controls = {} } = options;
  const services = options.services ?? (await createTestServices(options.settings));
  setControls(controls);
  let commitCount = 0;

  const view = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Profiler id="app" onRender={() => commitCount++}>
          {children}
        </Profiler>
      </ServicesContext>
    ),
  });
  await advanceTime(3 * TIME_STEP_MS);

  return {
    services,
    getCommitCount: () => commitCount,
    getPathname: view.getPathname,
    /** Newest first. */
    listMeasurements: async () =>
      (await getLogPage(services.database)).entries.map((entry) => entry.measurement),
    /** Closes the app and launches it again over the same database and files. */
    restart: (restartRoute = '/') => {
      view.unmount();
      resetStores();
      return renderApp({ route: restartRoute, services });
    },
  };
};

/** Changes simulator controls while the app runs. */
export const changeControls = (controls: Record<string, ControlValue>) =>
  act(async () => setControls(controls));

/** Presses the control with this accessible name, and lets its handler finish. */
export const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(2 * TIME_STEP_MS);
};

export const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
