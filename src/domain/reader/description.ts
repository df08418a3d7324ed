import type { MeasurementContent, ToolDescription } from '@/domain/measurements/toolDescription';
import { formatSignificant, joinUnit } from '@/domain/numbers/format';
import type { DecimalSeparator } from '@/domain/preferences';

import { READING_NAME } from './suggestion';

export const LOWER_THAN_PREVIOUS_FLAG = 'lowerThanPrevious';

/** A double holds this many decimal digits exactly, so a reading is never rounded. */
export const MAX_READING_DIGITS = 15;

export const formatReading = (value: number, separator: DecimalSeparator): string =>
  formatSignificant(value, MAX_READING_DIGITS, separator);

const getMainValueName = ({ values }: MeasurementContent): string | null => {
  const names = Object.keys(values);
  return names.includes(READING_NAME) ? READING_NAME : (names[0] ?? null);
};

const describeOtherFields = (mainName: string, otherFieldCount: number): string | null => {
  if (otherFieldCount === 0) return mainName === READING_NAME ? null : mainName;
  return `${mainName} and ${otherFieldCount} more`;
};

/** Names and units are the user's own text: they are shown as typed and never converted. */
export const readerDescription: ToolDescription = {
  title: 'Reader',

  flags: {
    [LOWER_THAN_PREVIOUS_FLAG]: {
      label: 'Lower than before',
      explanation:
        'This reading was lower than the previous one at its point, and was confirmed as correct.',
    },
  },

  getMainValueName,

  formatValue: (name, value, unit, { decimalSeparator }) => ({
    label: name,
    text: formatReading(value, decimalSeparator),
    unit,
  }),

  summarize: (measurement, { decimalSeparator }) => {
    const { values, units, textFields } = measurement;
    const otherFieldCount = Object.keys(values).length + Object.keys(textFields).length - 1;
    const valueName = getMainValueName(measurement);
    if (valueName === null) {
      const [name, text] = Object.entries(textFields)[0] ?? [READING_NAME, 'Photo'];
      const detail = describeOtherFields(name, Math.max(0, otherFieldCount));
      return { headline: text, change: null, detail };
    }
    return {
      headline: joinUnit(formatReading(values[valueName], decimalSeparator), units[valueName]),
      change: null,
      detail: describeOtherFields(valueName, otherFieldCount),
    };
  },
};
