import { z } from 'zod';

import { converterSelectionSchema } from './converter/categories';
import { pressureReferenceSchema } from './environment/altitude';
import { DEFAULT_EXPOSURE_SETTINGS, exposureSettingsSchema } from './exposure/exposure';
import { FREQUENCY_WEIGHTINGS, TIME_WEIGHTINGS } from './sound/weighting';

/** Every persisted setting with its default, which also replaces a value that fails to parse. */
const settingsSchema = z.object({
  unitSystem: z.enum(['metric', 'imperial']).catch('metric'),
  csvSeparator: z.enum([',', ';']).catch(','),
  csvExtraColumns: z.boolean().catch(false),
  theme: z.enum(['dark', 'sunlight']).catch('dark'),
  noticeAcknowledged: z.boolean().catch(false),
  pressureReference: pressureReferenceSchema.nullable().catch(null),
  converterSelection: converterSelectionSchema.nullable().catch(null),
  exposureSettings: exposureSettingsSchema.catch(DEFAULT_EXPOSURE_SETTINGS),
  vibrationWindowS: z.int().min(2).max(60).catch(10),
  holdWhenSteady: z.boolean().catch(false),
  soundFrequencyWeighting: z.enum(FREQUENCY_WEIGHTINGS).catch('Z'),
  soundTimeWeighting: z.enum(TIME_WEIGHTINGS).catch('fast'),
  /** Null measures until Reset. */
  soundDurationS: z.literal([10, 60, 300]).nullable().catch(null),
  reportAuthor: z.string().catch(''),
  /** Null follows the unit system. */
  reportPaperSize: z.enum(['A4', 'Letter']).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** @param storedTexts JSON text by key, as in the settings table. */
export const parseSettings = (storedTexts: Record<string, string>): Settings =>
  settingsSchema.parse(
    Object.fromEntries(Object.entries(storedTexts).map(([key, text]) => [key, parseJson(text)])),
  );
