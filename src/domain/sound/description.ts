import type {
  FlagDescription,
  FormattedValue,
  MeasurementContent,
  ToolDescription,
} from '@/domain/measurements/toolDescription';
import { formatFixed, joinUnit, MISSING_VALUE } from '@/domain/numbers/format';
import type { DisplayPreferences } from '@/domain/preferences';

import { formatElapsedTime, formatFrequency, formatLevel } from './notation';
import type { SoundFlag } from './result';
import { FREQUENCY_WEIGHTINGS } from './weighting';

const LEVEL_NAME_PATTERN = /^(estimated|relative)(L\w+)$/;

/**
 * In order of preference: the level that was the screen's large number. The Leq of a live reading
 * also covers the way to the location, so only a timed measurement, which has no level, uses it.
 */
const MAIN_VALUE_NAMES = ['estimated', 'relative'].flatMap((prefix) =>
  ['F', 'S', 'eq'].flatMap((suffix) =>
    FREQUENCY_WEIGHTINGS.map((weighting) => `${prefix}L${weighting}${suffix}`),
  ),
);

export const SOUND_FLAGS: Record<SoundFlag, FlagDescription> = {
  clipping: {
    label: 'Clipping',
    explanation:
      'The sound was too loud for the microphone, so the levels read low. Move further from the source and measure again.',
  },
  interrupted: {
    label: 'Interrupted',
    explanation:
      'The microphone stopped for part of the measurement. The levels and the duration leave that time out. Measure again for an unbroken result.',
  },
  limitedBand: {
    label: 'Limited band',
    explanation:
      'The microphone delivered a low sample rate, so high-pitched sound is missing from the levels. Disconnect any headset and measure again.',
  },
};

const getMainValueName = ({ values }: MeasurementContent): string | null =>
  MAIN_VALUE_NAMES.find((name) => name in values) ?? null;

const formatValue = (
  name: string,
  value: number,
  unit: string,
  { decimalSeparator }: DisplayPreferences,
): FormattedValue => {
  if (name === 'dominantFrequency') {
    return { label: 'Dominant frequency', text: formatFrequency(value, decimalSeparator), unit };
  }
  if (name === 'duration') {
    return { label: 'Duration', text: formatFixed(value, 1, decimalSeparator), unit };
  }
  const label = name.replace(
    LEVEL_NAME_PATTERN,
    (_, prefix, symbol) => `${symbol} · ${prefix === 'estimated' ? 'estimate' : 'relative'}`,
  );
  return { label, text: formatLevel(value, decimalSeparator), unit };
};

export const soundDescription: ToolDescription = {
  title: 'Sound',
  flags: SOUND_FLAGS,
  getMainValueName,
  formatValue,
  summarize: (measurement, preferences) => {
    const { values, units } = measurement;
    const name = getMainValueName(measurement);
    if (name === null) return { headline: MISSING_VALUE, change: null, detail: null };

    const { label, text, unit } = formatValue(name, values[name], units[name], preferences);
    const isTimed = name.endsWith('eq') && 'duration' in values;
    const details = isTimed ? [label, formatElapsedTime(values.duration)] : [label];
    return { headline: joinUnit(text, unit), change: null, detail: details.join(' · ') };
  },
};
