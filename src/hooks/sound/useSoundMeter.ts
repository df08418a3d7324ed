import { useCallback, useState } from 'react';

import { createSoundMeter, type SoundMeter, type SoundMeterState } from '@/domain/sound/meter';
import type { SoundSnapshot } from '@/domain/sound/result';
import { type SampleProcessor, type Subscribe, useLiveReading } from '@/hooks/useLiveReading';
import { usePointChange } from '@/hooks/usePointChange';
import { useServices } from '@/hooks/useServices';
import type { PcmBuffer } from '@/services/microphone';

type MicrophoneEvent = PcmBuffer | 'busy';
type StreamState = SoundMeterState | { status: 'busy' };

interface Run {
  meter: SoundMeter;
  /** Null measures until the next restart. */
  durationS: number | null;
  completed: SoundSnapshot | null;
}

export interface SoundMeterControl {
  status: StreamState['status'] | 'notResponding';
  /** Null unless `status` is 'measuring' or 'complete'. */
  snapshot: SoundSnapshot | null;
  /** The progress of a running timed measurement, in [0, 1]; null when none is running. */
  timerProgress: number | null;
  restart: (durationS?: number) => void;
  /** Ends a timed measurement early, with what it has measured. */
  stop: () => void;
}

const createRun = (durationS: number | null): Run => ({
  meter: createSoundMeter(durationS),
  durationS,
  completed: null,
});

const completeRun = (run: Run): Run => {
  const reading = run.meter.getLatestReading();
  if (reading === null) return createRun(null);
  return { ...run, completed: { reading, completedAt: new Date().toISOString() } };
};

const createStreamProcessor = (
  meter: SoundMeter,
  onComplete: () => void,
): SampleProcessor<MicrophoneEvent, StreamState> => {
  let state: StreamState | null = null;
  return {
    append: (event) => {
      if (state?.status === 'complete') return;
      if (event === 'busy') {
        state = { status: 'busy' };
        return;
      }
      if (event.isStreamStart) meter.markGap();
      state = meter.appendBuffer(event.samples, event.sampleRateHz);
      if (state.status === 'complete') onComplete();
    },
    read: () => state,
  };
};

/**
 * A measurement outlives the microphone stream, which is released on blur, in the background and
 * once a timed measurement is complete.
 */
export const useSoundMeter = (hasPermission: boolean): SoundMeterControl => {
  const { microphone, system } = useServices();
  const [run, setRun] = useState(() => createRun(null));
  const { meter, durationS, completed } = run;

  usePointChange(() => setRun(createRun(null)));

  const subscribe = useCallback<Subscribe<MicrophoneEvent>>(
    (listener) => microphone.subscribe({ onBuffer: listener, onBusy: () => listener('busy') }),
    [microphone],
  );
  const createProcessor = useCallback(
    () =>
      createStreamProcessor(meter, () => {
        setRun(completeRun);
        system.haptics.playSuccess();
      }),
    [meter, system],
  );
  const live = useLiveReading(hasPermission && !completed ? subscribe : null, createProcessor);

  const commands = {
    restart: (newDurationS?: number) => setRun(createRun(newDurationS ?? null)),
    stop: () => setRun(completeRun),
  };
  if (completed) {
    return { ...commands, status: 'complete', snapshot: completed, timerProgress: null };
  }

  const inactiveStatus = live.status === 'notResponding' ? 'notResponding' : 'starting';
  const state = live.status === 'live' ? live.reading : null;
  return {
    ...commands,
    status: state?.status ?? inactiveStatus,
    snapshot: state && 'reading' in state ? { reading: state.reading, completedAt: null } : null,
    timerProgress:
      durationS === null ? null : (meter.getLatestReading()?.durationS ?? 0) / durationS,
  };
};
