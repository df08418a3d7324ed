import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

const removeListener = jest.fn();
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));
const emitState = (state) => addNetworkStateListener.mock.calls[0][0](state);

const collectStates = () => {
  const states = [];
  const unsubscribe = deviceNetwork.subscribe((isOnline) => states.push(isOnline));
  return { states, unsubscribe };
};

beforeEach(() => {
  jest.resetAllMocks();
  addNetworkStateListener.mockReturnValue({ remove: removeListener });
  getNetworkStateAsync.mockResolvedValue(ONLINE);
});

it.each([
  ['a connection', ONLINE, true],
  ['airplane mode', OFFLINE, false],
  ['Wi-Fi without internet access', { ...ONLINE, isInternetReachable: false }, false],
  ['an unknown state', {}, false],
])('reports the initial state of %s', async (_description, state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  const { states } = collectStates();
  await flushPromises();
  expect(states).toEqual([expected]);
});

it('reports offline when the query rejects', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('unavailable'));
  const { states } = collectStates();
  await flushPromises();
  expect(states).toEqual([false]);
});

it('reports each change', async () => {
  const { states } = collectStates();
  await flushPromises();
  emitState(OFFLINE);
  expect(states).toEqual([true, false]);
});

it('discards an initial state that an event has overtaken', async () => {
  const { states } = collectStates();
  emitState(OFFLINE);
  await flushPromises();
  expect(states).toEqual([false]);
});

it('reports nothing after unsubscribe', async () => {
  const { states, unsubscribe } = collectStates();
  unsubscribe();
  await flushPromises();
  expect(states).toEqual([]);
  expect(removeListener).toHaveBeenCalled();
});
