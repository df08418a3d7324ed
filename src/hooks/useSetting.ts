import { updateSetting } from '@/actions/settings';
import { describeError } from '@/domain/errors';
import type { Settings } from '@/domain/settings';
import { useSettingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

import { useServices } from './useServices';

/** A persisted setting and its setter. The value changes once it is stored; a failure is shown. */
export const useSetting = <Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] => {
  const services = useServices();
  const value = useSettingsStore((settings: Settings) => settings[key]);

  const setValue = (newValue: Settings[Key]): void => {
    updateSetting(services, key, newValue).catch((error) =>
      showToast({ tone: 'error', message: describeError(error, 'The setting was not saved.') }),
    );
  };

  return [value, setValue];
};
