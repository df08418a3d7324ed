import { useCallback, useEffect, useMemo, useState } from 'react';

import type { VibrationAnalysis } from '@/domain/vibration/analysis';
import { createLiveMonitor, type LiveVibration } from '@/domain/vibration/liveMonitor';
import { createVibrationRecorder, type VibrationRecorder } from '@/domain/vibration/recorder';
import { subscribeToDisplayTicks } from '@/hooks/displayTicker';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { getLiveReading, useSensorReading } from '@/hooks/useSensorReading';
import { useServices } from '@/hooks/useServices';
import { useWakeLock } from '@/hooks/useWakeLock';

/** Lets the transient of the tap on Record decay before the first sample. */
const COUNTDOWN_S = 3;

type Phase =
  | { name: 'ready' }
  | { name: 'countdown' }
  | { name: 'recording'; recorder: VibrationRecorder; startedAt: string }
  | { name: 'finished'; recorder: VibrationRecorder; startedAt: string; isStoppedEarly: boolean }
  | { name: 'stalled' };

interface Progress {
  remainingS: number;
  /** In [0, 1]. */
  progress: number;
}

export type RecordingState =
  | { status: 'ready'; live: LiveVibration | null }
  | ({ status: 'countdown' } & Progress)
  | ({ status: 'recording'; live: LiveVibration | null } & Progress)
  | { status: 'finished'; analysis: VibrationAnalysis; startedAt: string }
  /** Interrupted before there was enough to analyse. */
  | { status: 'tooShort' }
  | { status: 'notResponding' };

interface VibrationRecording {
  state: RecordingState;
  start: () => void;
  /** Cancels a recording, or discards a result. */
  reset: () => void;
}

const READY: Phase = { name: 'ready' };

const getNextPhase = (phase: Phase, windowS: number): Phase =>
  phase.name === 'recording'
    ? { ...phase, name: 'finished', isStoppedEarly: false }
    : {
        name: 'recording',
        recorder: createVibrationRecorder(windowS),
        startedAt: new Date().toISOString(),
      };

/** Countdown, recording and analysis, with a live preview before them. */
export const useVibrationRecording = (windowS: number): VibrationRecording => {
  const { haptics } = useServices().system;
  const isScreenActive = useIsScreenActive();
  const [phase, setPhase] = useState<Phase>(READY);
  const [timer, setTimer] = useState<{ phase: Phase; elapsedS: number } | null>(null);

  const isRunning = phase.name === 'countdown' || phase.name === 'recording';
  const phaseDurationS = phase.name === 'countdown' ? COUNTDOWN_S : windowS;
  useWakeLock(isRunning);

  // The sensor is off during the countdown, so the recording has a subscription of its own.
  const recorder = phase.name === 'recording' ? phase.recorder : null;
  const sensor = useSensorReading(
    'accelerometer',
    useCallback(() => recorder ?? createLiveMonitor(), [recorder]),
    { rate: 'fastest', isEnabled: phase.name === 'ready' || phase.name === 'recording' },
  );

  if (phase.name === 'countdown' && !isScreenActive) setPhase(READY);
  if (phase.name === 'recording' && sensor.status === 'notResponding')
    setPhase({ name: 'stalled' });
  if (phase.name === 'recording' && !isScreenActive) {
    setPhase({ ...phase, name: 'finished', isStoppedEarly: true });
  }

  useEffect(() => {
    if (!isRunning) return undefined;
    const startMs = performance.now();
    const unsubscribe = subscribeToDisplayTicks(() =>
      setTimer({ phase, elapsedS: (performance.now() - startMs) / 1000 }),
    );
    const timeout = setTimeout(() => {
      recorder?.stop();
      setPhase(getNextPhase(phase, windowS));
    }, 1000 * phaseDurationS);
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [phase, recorder, isRunning, phaseDurationS, windowS]);

  const analysis = useMemo(
    () => (phase.name === 'finished' ? phase.recorder.analyze(phase.isStoppedEarly) : null),
    [phase],
  );

  // After the analysis, so that the haptic signal is never in the recording.
  useEffect(() => {
    if (analysis && !analysis.warnings.includes('interrupted')) haptics.playSuccess();
  }, [analysis, haptics]);

  const getState = (): RecordingState => {
    const live = getLiveReading(sensor);
    const elapsedS = timer?.phase === phase ? Math.min(timer.elapsedS, phaseDurationS) : 0;
    const progress = { remainingS: phaseDurationS - elapsedS, progress: elapsedS / phaseDurationS };
    switch (phase.name) {
      case 'ready':
        return sensor.status === 'notResponding' ? sensor : { status: 'ready', live };
      case 'countdown':
        return { status: 'countdown', ...progress };
      case 'recording':
        return { status: 'recording', live, ...progress };
      case 'finished':
        if (analysis) return { status: 'finished', analysis, startedAt: phase.startedAt };
        return { status: phase.isStoppedEarly ? 'tooShort' : 'notResponding' };
      case 'stalled':
        return { status: 'notResponding' };
    }
  };

  return {
    state: getState(),
    start: () => setPhase({ name: 'countdown' }),
    reset: useCallback(() => setPhase(READY), []),
  };
};
