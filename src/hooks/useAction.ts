import { useRef, useState } from 'react';

import { describeError } from '@/domain/errors';
import { showToast } from '@/stores/toast.store';

interface Action {
  /** Resolves true when `operation` succeeded, and false when it failed or another was running. */
  run: (operation: () => Promise<unknown>) => Promise<boolean>;
  isRunning: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/**
 * Runs one user operation at a time and keeps its failure as a message for the user.
 *
 * @param failureMessage What did not happen, such as "The note was not saved."
 * @param errorDisplay 'inline' inside a sheet, which would cover a toast.
 */
export const useAction = (
  failureMessage: string,
  errorDisplay: 'toast' | 'inline' = 'toast',
): Action => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const run: Action['run'] = async (operation) => {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await operation();
      return true;
    } catch (error) {
      const message = describeError(error, failureMessage);
      if (errorDisplay === 'toast') showToast({ tone: 'error', message });
      else setErrorMessage(message);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning, errorMessage, clearError: () => setErrorMessage(null) };
};
