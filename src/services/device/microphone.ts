import {
  AudioModule,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import type { Microphone, MicrophoneListener } from '@/services/microphone';

import { createPermission } from './permission';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

// A call or a route change stops the iOS audio engine without an event, and only a new stream
// recovers. The timeout is below the 3 s after which a sensor counts as not responding.
const RESTART_TIMEOUT_MS = 2000;

/**
 * Several channels arrive only when iOS cannot convert the hardware format, which stores them one
 * after another. The floor drops the trailing bytes of a short Android read.
 */
const readFirstChannel = ({ data, channels }: AudioStreamBuffer): Float32Array =>
  new Float32Array(
    data,
    0,
    Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels),
  );

/** Resolves after `timeoutMs`, or as soon as `signal` aborts. */
const waitForTimeout = (timeoutMs: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, timeoutMs);
    signal.addEventListener('abort', finishWaiting);
  });

/** Runs one native stream. Resolves, with the stream released, after a timeout or `signal`. */
const runStream = async (listener: MicrophoneListener, signal: AbortSignal): Promise<void> => {
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  let isStreamStart = true;
  let lastActivityMs = 0;

  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    if (signal.aborted) return;
    lastActivityMs = performance.now();
    const samples = readFirstChannel(buffer);
    listener.onBuffer({ samples, sampleRateHz: buffer.sampleRate, isStreamStart });
    isStreamStart = false;
  });

  // stop() does nothing until start() has settled, so an abort also waits for it.
  await stream.start().catch(() => {
    if (!signal.aborted) listener.onBusy();
  });
  lastActivityMs = performance.now();

  const getRemainingMs = (): number => lastActivityMs + RESTART_TIMEOUT_MS - performance.now();
  while (!signal.aborted && getRemainingMs() > 0) await waitForTimeout(getRemainingMs(), signal);

  subscription.remove();
  stream.stop();
  stream.release();
};

export const createDeviceMicrophone = (): Microphone => {
  // Stopping a stream deactivates the app's one iOS audio session, so streams never overlap.
  let previousSubscription = Promise.resolve();

  return {
    permission: createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),

    subscribe: (listener) => {
      const controller = new AbortController();
      const runStreams = async (): Promise<void> => {
        while (!controller.signal.aborted) await runStream(listener, controller.signal);
      };
      previousSubscription = previousSubscription.then(runStreams, runStreams);
      return () => controller.abort();
    },
  };
};
