import { createDeviceMicrophone } from './microphone';

const mockStreams = [];
let mockStartStream;

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ granted: false, status: 'undetermined' }),
  requestRecordingPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  AudioModule: {
    AudioStream: class {
      isStreaming = false;
      isReleased = false;
      listener = null;

      constructor(options) {
        this.options = options;
        mockStreams.push(this);
      }
      addListener(eventName, listener) {
        if (eventName === 'audioStreamBuffer') this.listener = listener;
        return { remove: () => (this.listener = null) };
      }
      async start() {
        await mockStartStream();
        this.isStreaming = true;
      }
      stop() {
        this.isStreaming = false;
      }
      release() {
        this.isReleased = true;
      }
    },
  },
}));

const emitBuffer = (overrides = {}) =>
  mockStreams.at(-1).listener({
    data: Float32Array.of(0.5, -0.25).buffer,
    sampleRate: 48_000,
    channels: 1,
    timestamp: 0,
    ...overrides,
  });

const subscribe = async (microphone = createDeviceMicrophone()) => {
  const listener = { onBuffer: jest.fn(), onBusy: jest.fn() };
  const unsubscribe = microphone.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listener, unsubscribe };
};

const delayStart = (delayMs) => {
  mockStartStream = () => new Promise((resolve) => setTimeout(resolve, delayMs));
};

beforeEach(() => {
  jest.useFakeTimers();
  mockStreams.length = 0;
  mockStartStream = async () => {};
});

afterEach(() => jest.clearAllTimers());

it('reads and requests the recording permission', async () => {
  const { permission } = createDeviceMicrophone();
  expect(await permission.getStatus()).toBe('undetermined');
  expect(await permission.request()).toBe('granted');
});

it('requests mono float32 at 48 kHz', async () => {
  await subscribe();
  expect(mockStreams[0].options).toEqual({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
});

it('delivers the samples with the sample rate of their buffer', async () => {
  const { onBuffer } = await subscribe();
  emitBuffer({ sampleRate: 44_100 });
  expect(onBuffer).toHaveBeenCalledWith(
    expect.objectContaining({ samples: Float32Array.of(0.5, -0.25), sampleRateHz: 44_100 }),
  );
});

it('ignores trailing bytes', async () => {
  const { onBuffer } = await subscribe();
  emitBuffer({ data: new ArrayBuffer(10) });
  expect(onBuffer.mock.calls[0][0].samples).toHaveLength(2);
});

it('reads the first channel of an unconverted stereo buffer', async () => {
  const { onBuffer } = await subscribe();
  emitBuffer({ data: Float32Array.of(0.5, 0.25, -1, -1).buffer, channels: 2 });
  expect(onBuffer.mock.calls[0][0].samples).toEqual(Float32Array.of(0.5, 0.25));
});

it('keeps one stream while buffers arrive', async () => {
  await subscribe();
  for (let bufferIndex = 0; bufferIndex < 50; bufferIndex++) {
    await jest.advanceTimersByTimeAsync(100);
    emitBuffer();
  }
  expect(mockStreams).toHaveLength(1);
});

it('replaces a stream that delivers nothing for 2 s', async () => {
  await subscribe();
  await jest.advanceTimersByTimeAsync(2000);
  expect(mockStreams.map((stream) => stream.isStreaming)).toEqual([false, true]);
});

it('marks the first buffer of each stream', async () => {
  const { onBuffer } = await subscribe();
  emitBuffer();
  emitBuffer();
  await jest.advanceTimersByTimeAsync(2000);
  emitBuffer();
  expect(onBuffer.mock.calls.map(([buffer]) => buffer.isStreamStart)).toEqual([true, false, true]);
});

it('reports a rejected start as busy', async () => {
  mockStartStream = () => Promise.reject(new Error('Session activation failed'));
  const { onBusy } = await subscribe();
  expect(onBusy).toHaveBeenCalledTimes(1);
});

it('starts again once the microphone is free', async () => {
  mockStartStream = jest.fn().mockRejectedValueOnce(new Error('Session activation failed'));
  await subscribe();
  await jest.advanceTimersByTimeAsync(2000);
  expect(mockStreams.at(-1).isStreaming).toBe(true);
});

it('leaves no stream, listener or timer after unsubscribing', async () => {
  const { unsubscribe } = await subscribe();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);
  expect(mockStreams).toMatchObject([{ isStreaming: false, isReleased: true, listener: null }]);
  expect(jest.getTimerCount()).toBe(0);
});

it('stops a stream whose start completes after unsubscribing', async () => {
  delayStart(300);
  const { unsubscribe } = await subscribe();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(300);
  expect(mockStreams).toMatchObject([{ isStreaming: false, isReleased: true }]);
});

it('opens no stream until the previous one is released', async () => {
  delayStart(300);
  const microphone = createDeviceMicrophone();
  (await subscribe(microphone)).unsubscribe();
  await subscribe(microphone);
  expect(mockStreams).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(600);
  expect(mockStreams.map((stream) => stream.isStreaming)).toEqual([false, true]);
});
