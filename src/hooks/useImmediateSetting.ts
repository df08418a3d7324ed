import { useState } from 'react';

import type { Settings } from '@/domain/settings';

import { useSetting } from './useSetting';

/** `useSetting` for a tool's controls, which respond at once and also when the write fails. */
export const useImmediateSetting = <Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] => {
  const [storedValue, storeValue] = useSetting(key);
  const [value, setValue] = useState(storedValue);
  return [
    value,
    (newValue) => {
      setValue(newValue);
      storeValue(newValue);
    },
  ];
};
