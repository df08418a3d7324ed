import { readSettings, writeSetting } from '@/database/settings';
import { parseSettings, type Settings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

export const loadSettings = async ({
  database,
  system,
}: Pick<Services, 'database' | 'system'>): Promise<void> => {
  const decimalSeparator = system.getDecimalSeparator();
  // Spreadsheets in decimal-comma locales split columns at semicolons.
  const localeDefaults = { csvSeparator: JSON.stringify(decimalSeparator === ',' ? ';' : ',') };
  const settings = parseSettings({ ...localeDefaults, ...(await readSettings(database)) });
  useSettingsStore.setState({ ...settings, decimalSeparator });
};

export const updateSetting = async <Key extends keyof Settings>(
  { database }: Pick<Services, 'database'>,
  key: Key,
  value: Settings[Key],
): Promise<void> => {
  await writeSetting(database, key, JSON.stringify(value));
  useSettingsStore.setState({ [key]: value });
};
