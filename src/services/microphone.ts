import type { Permission } from './permission';

export interface PcmBuffer {
  /** Mono, full scale ±1. */
  samples: Float32Array;
  /** The delivered rate, which can differ from the requested one. */
  sampleRateHz: number;
  /** True for the first buffer of a stream: it does not continue the previous buffer. */
  isStreamStart: boolean;
}

export interface MicrophoneListener {
  onBuffer(buffer: PcmBuffer): void;
  /** A call or another app holds the microphone. Repeats until buffers resume by themselves. */
  onBusy(): void;
}

export interface Microphone {
  permission: Permission;
  /** Streams buffers of about 100 ms. Returns the function that releases the microphone. */
  subscribe(listener: MicrophoneListener): () => void;
}
