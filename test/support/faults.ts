import { sweepPhotos } from '@/actions/sweepPhotos';
import { createDatabase } from '@/services/database';

import { createMigratedDatabase } from './testDatabase';

/** Wraps every asynchronous method of `target`, and of the readers and writers that it opens. */
const interceptCalls = (target, onCall) =>
  Object.fromEntries(
    Object.entries(target).map(([name, method]) => {
      if (typeof method !== 'function' || name === 'getUri') return [name, method];
      const interceptedMethod = async (...parameters) => {
        onCall(name, parameters);
        const result = await method(...parameters);
        return name.startsWith('open') ? interceptCalls(result, onCall) : result;
      };
      return [name, interceptedMethod];
    }),
  );

/** Fails the database, file or sharing call number `failingIndex`, BEGIN and COMMIT included. */
const injectFault = (services, failingIndex) => {
  const fault = { call: null };
  let callIndex = 0;
  const onCall = (name, parameters) => {
    if (callIndex++ !== failingIndex) return;
    fault.call = `${name} ${typeof parameters[0] === 'string' ? parameters[0] : ''}`.trim();
    throw new Error(`Injected fault in ${fault.call}`);
  };
  const { run, query, runScript } = services.database;
  const faultyServices = {
    ...services,
    database: createDatabase(async () => interceptCalls({ run, query, runScript }, onCall)),
    files: {
      ...services.files,
      document: interceptCalls(services.files.document, onCall),
      cache: interceptCalls(services.files.cache, onCall),
    },
    sharing: interceptCalls(services.sharing, onCall),
  };
  return { faultyServices, fault };
};

/** What a launch does to the stored data. */
const restartApp = async (services) => {
  const database = await createMigratedDatabase(services.database.exportBytes());
  await sweepPhotos({ ...services, database });
  return { ...services, database };
};

/**
 * Runs `runAction` once for each call that it makes, with that call failing, and then restarts
 * the app. The state must be the complete result if the action resolved, and unchanged if it
 * rejected. Returns the calls whose failure the action did not report.
 */
export const checkEveryFault = async ({ createServices, runAction, readState }) => {
  const referenceServices = await createServices();
  const initialState = await readState(referenceServices);
  await runAction(referenceServices);
  const finalState = await readState(referenceServices);

  const unreportedCalls = [];
  for (let failingIndex = 0; ; failingIndex++) {
    const services = await createServices();
    const { faultyServices, fault } = injectFault(services, failingIndex);
    const isAcknowledged = await runAction(faultyServices).then(
      () => true,
      () => false,
    );
    if (fault.call === null) {
      expect(failingIndex).toBeGreaterThan(0);
      return unreportedCalls;
    }
    if (isAcknowledged) unreportedCalls.push(fault.call);
    expect({ call: fault.call, state: await readState(await restartApp(services)) }).toEqual({
      call: fault.call,
      state: isAcknowledged ? finalState : initialState,
    });
  }
};
