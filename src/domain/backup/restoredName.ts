import { MAX_BASELINE_NAME_LENGTH } from '@/domain/vibration/baseline';

/** "Pump 7 (restored)" for attempt 1, then "Pump 7 (restored 2)", within the length limit. */
export const buildRestoredName = (name: string, attemptNumber: number): string => {
  const suffix = attemptNumber === 1 ? ' (restored)' : ` (restored ${attemptNumber})`;
  const stem = [...name].slice(0, MAX_BASELINE_NAME_LENGTH - suffix.length).join('');
  return stem.trimEnd() + suffix;
};
