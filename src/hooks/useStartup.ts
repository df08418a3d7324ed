import { useEffect, useState } from 'react';

import { loadJobsState } from '@/actions/jobTransaction';
import { startPurchaseMonitor } from '@/actions/purchase';
import { startApp } from '@/actions/startApp';
import type { Services } from '@/services/services';
import { useDataStore } from '@/stores/data.store';
import { useSettingsStore } from '@/stores/settings.store';

import { useServices } from './useServices';

type StartupState =
  | { status: 'starting' }
  | { status: 'ready' }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Starts what runs for the app's lifetime, and returns the function that stops it. */
const startMonitors = (services: Services): (() => void) => {
  const { system } = services;
  const stopFunctions = [
    startPurchaseMonitor(services),
    // The locale can change while the app is in the background.
    system.appActivity.subscribe(() =>
      useSettingsStore.setState({ decimalSeparator: system.getDecimalSeparator() }),
    ),
    // Deleting an entry or a baseline, or restoring a backup, can change the active point.
    // After a failed read the store stays as it is until the next write.
    useDataStore.subscribe(() => loadJobsState(services).catch(() => undefined)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};

export const useStartup = (): StartupState => {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (state.status === 'ready') return startMonitors(services);
    if (state.status === 'starting') {
      const retry = (): void => setState({ status: 'starting' });
      startApp(services).then(
        () => setState({ status: 'ready' }),
        (error: unknown) => setState({ status: 'failed', error, retry }),
      );
    }
    return undefined;
  }, [services, state.status]);

  return state;
};
