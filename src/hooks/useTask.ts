import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/actions/progress';

import { useAction } from './useAction';
import { useWakeLock } from './useWakeLock';

export interface Task {
  /** Resolves true when `operation` completed, and false when it failed or was cancelled. */
  run: (operation: (options: TaskOptions) => Promise<unknown>) => Promise<boolean>;
  cancel: () => void;
  isRunning: boolean;
  /** In [0, 1]. */
  progress: number;
  errorMessage: string | null;
}

/** A long `useAction`: it reports progress, keeps the screen on, and is cancelled on unmount. */
export const useTask = (failureMessage: string): Task => {
  const action = useAction(failureMessage, 'inline');
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState(0);

  useWakeLock(action.isRunning);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const run: Task['run'] = async (operation) => {
    let isComplete = false;
    await action.run(async () => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      try {
        await operation({
          signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
        isComplete = true;
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    });
    return isComplete;
  };

  return {
    run,
    cancel: () => controllerRef.current?.abort(),
    isRunning: action.isRunning,
    progress: percent / 100,
    errorMessage: action.errorMessage,
  };
};
