import { ScrollView } from 'react-native';

import { Chip } from '@/components/controls/Chip';

/** Common on meters, and several are hard to type on a phone. */
const SYMBOLS = ['kWh', 'm³', 'V', 'A', '°C', 'bar', 'h', 'm³/h', 'Ω', '°F', 'µA'];

interface CommonUnitsProps {
  unit: string;
  onChange: (unit: string) => void;
}

export const CommonUnits = ({ unit, onChange }: CommonUnitsProps) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Common units"
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    className="-mx-4 grow-0"
    contentContainerClassName="gap-2 px-4"
  >
    {SYMBOLS.map((symbol) => (
      <Chip
        key={symbol}
        label={symbol}
        isSelected={symbol === unit}
        onPress={() => onChange(symbol)}
      />
    ))}
  </ScrollView>
);
