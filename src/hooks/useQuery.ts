import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useDataStore } from '@/stores/data.store';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; data: Data };

/**
 * Runs the memoised `load` while the screen is focused, and again after each database write.
 * The previous result stays during a reload, but is never returned for another `load` function.
 */
export const useQuery = <Data>(load: () => Promise<Data>): QueryState<Data> => {
  const isFocused = useIsFocused();
  const revision = useDataStore((store) => store.revision);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ load: typeof load; state: QueryState<Data> } | null>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    const settle = (state: QueryState<Data>): void => {
      if (isCurrent) setResult({ load, state });
    };
    load().then(
      (data) => settle({ status: 'loaded', data }),
      () => settle({ status: 'failed', retry: () => setAttemptCount((count) => count + 1) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isFocused, revision, attemptCount]);

  return result?.load === load ? result.state : { status: 'loading' };
};
