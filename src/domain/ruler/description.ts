import type { ToolDescription } from '@/domain/measurements/toolDescription';
import { formatFixed, joinUnit } from '@/domain/numbers/format';
import { convertToUnitSystem } from '@/domain/units/unitSystem';

import { formatInchFraction } from './graduation';

const formatValue: ToolDescription['formatValue'] = (_name, lengthMm, storedUnit, preferences) => {
  const { value, unit } = convertToUnitSystem(lengthMm, storedUnit, preferences.unitSystem);
  const text = formatFixed(value, unit === 'in' ? 3 : 1, preferences.decimalSeparator);
  return { label: 'Length', text, unit };
};

export const rulerDescription: ToolDescription = {
  title: 'Ruler',
  flags: {},
  getMainValueName: () => 'length',
  formatValue,
  summarize: ({ values, units }, preferences) => {
    const { text, unit } = formatValue('length', values.length, units.length, preferences);
    return {
      headline: joinUnit(text, unit),
      change: null,
      detail: unit === 'in' ? `about ${formatInchFraction(values.length)} in` : null,
    };
  },
};
