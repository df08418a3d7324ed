import type { VectorSample } from '@/domain/sensors';

import type { VibrationAnalysis } from './analysis';
import { analyzeVibration } from './analysis';
import type { LiveMonitor } from './liveMonitor';
import { createLiveMonitor } from './liveMonitor';
import { createRecording } from './recording';

export const MIN_WINDOW_S = 2;
export const MAX_WINDOW_S = 60;

const MIN_ANALYSIS_DURATION_S = 1;

// A sensor takes a moment to start, so a complete recording is slightly shorter than its window.
const MAX_START_DELAY_S = 0.6;

export interface VibrationRecorder extends LiveMonitor {
  /** Ignores the samples that arrive between the end of the window and unsubscribing. */
  stop(): void;
  /** Null when too little was recorded. A sensor that fell silent also counts as an interruption. */
  analyze(isStoppedEarly: boolean): VibrationAnalysis | null;
}

export const createVibrationRecorder = (windowS: number): VibrationRecorder => {
  const samples: VectorSample[] = [];
  const monitor = createLiveMonitor();
  let isStopped = false;

  return {
    append: (sample) => {
      if (isStopped) return;
      samples.push(sample);
      monitor.append(sample);
    },
    read: monitor.read,
    stop: () => {
      isStopped = true;
    },
    analyze: (isStoppedEarly) => {
      let analysis: VibrationAnalysis;
      try {
        analysis = analyzeVibration(createRecording(samples));
      } catch (error) {
        if (error instanceof RangeError) return null;
        throw error;
      }
      if (analysis.durationS < MIN_ANALYSIS_DURATION_S) return null;
      const isComplete = !isStoppedEarly && analysis.durationS >= windowS - MAX_START_DELAY_S;
      return isComplete
        ? analysis
        : { ...analysis, warnings: ['interrupted', ...analysis.warnings] };
    },
  };
};
