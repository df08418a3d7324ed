import { useState } from 'react';

import { type CategoryUnit, resolveSelection } from '@/domain/converter/categories';
import {
  formatConversion,
  getAbsoluteZero,
  isBelowAbsoluteZero,
} from '@/domain/converter/conversion';
import type { Unit, UnitCategory } from '@/domain/converter/unit';
import { joinUnit } from '@/domain/numbers/format';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useImmediateSetting } from '@/hooks/useImmediateSetting';
import { type NumberInput, useNumberInput } from '@/hooks/useNumberInput';

interface Converter extends CategoryUnit, NumberInput {
  /** Keeps the typed number. Without `unit`, the category's default is selected. */
  selectUnit: (category: UnitCategory, unit?: Unit) => void;
  /** Makes a result the input. */
  convertFrom: (unit: Unit, value: number) => void;
}

export const useConverter = (): Converter => {
  const { unitSystem, decimalSeparator } = useDisplayPreferences();
  const [selection, setSelection] = useImmediateSetting('converterSelection');
  // The field shows a result rounded. Converting from that text would change the other results.
  const [unroundedValue, setUnroundedValue] = useState<number | null>(null);
  const source = resolveSelection(selection, unitSystem);

  const { value, fieldProps } = useNumberInput('1', (typedValue) => {
    if (!isBelowAbsoluteZero(typedValue, source)) return null;
    const limitText = formatConversion(getAbsoluteZero(source.unit), decimalSeparator);
    return `This is below absolute zero (${joinUnit(limitText, source.unit.symbol)}).`;
  });

  const selectUnit: Converter['selectUnit'] = (category, unit) => {
    setUnroundedValue(null);
    setSelection({
      categoryId: category.id,
      unitSymbol: unit?.symbol ?? category.defaultSymbols[unitSystem],
    });
  };

  return {
    ...source,
    value: value === null ? null : (unroundedValue ?? value),
    fieldProps: {
      ...fieldProps,
      onChangeText: (text) => {
        setUnroundedValue(null);
        fieldProps.onChangeText(text);
      },
    },
    selectUnit,
    convertFrom: (unit, result) => {
      selectUnit(source.category, unit);
      setUnroundedValue(result);
      fieldProps.onChangeText(formatConversion(result, decimalSeparator, { plain: true }));
    },
  };
};
