import type { Microphone } from '@/services/microphone';

import { createPinkNoise } from '../signals/audio';
import { type AudioRecording, decodeWav } from '../signals/wav';
import { defineControls } from '../simulator/controls';
import { deviceControls } from '../simulator/deviceControls';
import { createFakePermission } from './permission';

const BUFFER_DURATION_MS = 100;
const NOISE_SAMPLE_COUNT = 2 ** 17;
const NOISE_SEED = 0.5;
const CLIPPING_AMPLITUDE = 1.5;

const microphoneControls = defineControls('Microphone', {
  soundSignal: {
    label: 'Signal',
    initial: 'toneAndNoise',
    options: ['toneAndNoise', 'tone', 'noise', 'silence', 'clipping', 'replay'],
  },
  soundToneHz: { label: 'Tone (Hz)', initial: 498 },
  soundToneDbfs: { label: 'Tone level (dBFS)', initial: -38 },
  soundNoiseDbfs: { label: 'Pink noise level (dBFS)', initial: -42 },
  soundSampleRateHz: {
    label: 'Delivered rate (Hz)',
    initial: 48_000,
    options: [48_000, 44_100, 16_000, 8000],
  },
  microphoneStream: { label: 'Stream', initial: 'running', options: ['running', 'stall', 'call'] },
});

type SampleSource = { sampleRateHz: number; getSample: (index: number) => number };

let replay: AudioRecording | null = null;
let noise: Float32Array | null = null;

/** Loops a WAV file through the microphone. Throws an error whose message the panel can show. */
export const loadMicrophoneReplay = (wavBytes: Uint8Array): void => {
  replay = decodeWav(wavBytes);
  microphoneControls.setState({ soundSignal: 'replay' });
};

const createSampleSource = (): SampleSource => {
  const { soundSignal, soundToneHz, soundToneDbfs, soundNoiseDbfs, soundSampleRateHz } =
    microphoneControls.getState();
  if (soundSignal === 'replay' && replay !== null) {
    const { samples, sampleRateHz } = replay;
    return { sampleRateHz, getSample: (index) => samples[index % samples.length] };
  }

  const toneAmplitude = Math.SQRT2 * 10 ** (soundToneDbfs / 20);
  const noiseRms = 10 ** (soundNoiseDbfs / 20);
  const [toneGain, noiseGain] = {
    toneAndNoise: [toneAmplitude, noiseRms],
    tone: [toneAmplitude, 0],
    noise: [0, noiseRms],
    clipping: [CLIPPING_AMPLITUDE, noiseRms],
    silence: [0, 0],
    replay: [0, 0],
  }[soundSignal];
  const noiseSamples = (noise ??= createPinkNoise(NOISE_SAMPLE_COUNT, 48_000, NOISE_SEED));
  const stepRad = (2 * Math.PI * soundToneHz) / soundSampleRateHz;
  const { sin, min, max } = Math;
  return {
    sampleRateHz: soundSampleRateHz,
    getSample: (index) => {
      const tone = toneGain * sin(stepRad * index);
      return min(1, max(-1, tone + noiseGain * noiseSamples[index % NOISE_SAMPLE_COUNT]));
    },
  };
};

export const createFakeMicrophone = (): Microphone => ({
  permission: createFakePermission('microphonePermission'),

  subscribe: ({ onBuffer, onBusy }) => {
    let sampleIndex = 0;
    let streamReplay = replay;

    const timer = setInterval(() => {
      const { microphoneStream } = microphoneControls.getState();
      if (microphoneStream === 'call') onBusy();
      if (microphoneStream !== 'running' || deviceControls.getState().stall === 'all') {
        sampleIndex = 0;
        return;
      }
      if (streamReplay !== replay) {
        streamReplay = replay;
        sampleIndex = 0;
      }

      const { sampleRateHz, getSample } = createSampleSource();
      const startIndex = sampleIndex;
      const sampleCount = Math.round((sampleRateHz * BUFFER_DURATION_MS) / 1000);
      const samples = new Float32Array(sampleCount).map((_, index) =>
        getSample(startIndex + index),
      );
      sampleIndex += sampleCount;
      onBuffer({ samples, sampleRateHz, isStreamStart: startIndex === 0 });
    }, BUFFER_DURATION_MS);

    return () => clearInterval(timer);
  },
});
