import { useWindowDimensions } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Quantity } from '@/components/display/Quantity';
import type { DisplayPreferences, UnitSystem } from '@/domain/preferences';
import { rulerDescription } from '@/domain/ruler/description';
import { formatInchFraction } from '@/domain/ruler/graduation';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'mm' },
  { value: 'imperial', label: 'inch' },
] as const;

/** Wide enough that "1 1/16" is not read as "11/16". */
const EN_SPACE = '\u2002';

interface RulerReadoutProps {
  lengthMm: number;
  preferences: DisplayPreferences;
  onChangeUnitSystem: (unitSystem: UnitSystem) => void;
}

export const RulerReadout = ({ lengthMm, preferences, onChangeUnitSystem }: RulerReadoutProps) => {
  // Five digits and the unit must fit in the half of the window that the ruler leaves.
  const fontSize = Math.round(Math.min(64, useWindowDimensions().width / 8.6));
  return (
    <>
      <Quantity
        value={rulerDescription.formatValue('length', lengthMm, 'mm', preferences)}
        fontSize={fontSize}
      />
      {preferences.unitSystem === 'imperial' && (
        <Quantity
          value={{
            label: 'Nearest 1/16',
            text: formatInchFraction(lengthMm).replace(' ', EN_SPACE),
            unit: 'in',
          }}
          fontSize={Math.round(fontSize * 0.55)}
        />
      )}
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={preferences.unitSystem}
        onChange={onChangeUnitSystem}
      />
    </>
  );
};
