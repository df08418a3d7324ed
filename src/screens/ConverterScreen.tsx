import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { NumberField } from '@/components/controls/NumberField';
import { CategoryChips } from '@/components/converter/CategoryChips';
import { ConversionRow } from '@/components/converter/ConversionRow';
import { UnitSearch } from '@/components/converter/UnitSearch';
import { OptionSheet } from '@/components/layout/OptionSheet';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { convertValue } from '@/domain/converter/conversion';
import { useConverter } from '@/hooks/converter/useConverter';
import { useBackHandler } from '@/hooks/useBackHandler';

/** "gal (US)" gives "gal". The field's hint names the variant, which leaves room for digits. */
const removeVariant = (symbol: string): string => symbol.replace(/ \(.*\)$/, '');

export const ConverterScreen = () => {
  const { category, unit, value, fieldProps, selectUnit, convertFrom } = useConverter();
  const [isSearching, setIsSearching] = useState(false);
  const [isPickingUnit, setIsPickingUnit] = useState(false);
  const closeSearch = (): void => setIsSearching(false);
  useBackHandler(isSearching ? closeSearch : null);

  if (isSearching) {
    return (
      <ToolLayout
        toolId="converter"
        isScrollable={false}
        leadingAction={{ icon: 'close', label: 'Close search', onPress: closeSearch }}
      >
        <UnitSearch
          onSelect={(match) => {
            selectUnit(match.category, match.unit);
            closeSearch();
          }}
        />
      </ToolLayout>
    );
  }

  return (
    <ToolLayout
      toolId="converter"
      isScrollable={false}
      actions={[{ icon: 'magnify', label: 'Search units', onPress: () => setIsSearching(true) }]}
    >
      <View className="gap-3 pb-1 pt-4">
        <CategoryChips selectedCategory={category} onSelect={selectUnit} />
        <View className="px-4">
          <NumberField
            {...fieldProps}
            label="Value"
            isLabelVisible={false}
            hint={`From ${unit.name}`}
            placeholder="0"
            isLarge
            selectTextOnFocus
            allowsNegative
            allowsFraction={category.id === 'length'}
            accessory={
              <Chip
                hasMenu
                label={removeVariant(unit.symbol)}
                accessibilityLabel={`Unit: ${unit.symbol}`}
                onPress={() => setIsPickingUnit(true)}
              />
            }
          />
        </View>
      </View>
      <ScrollView
        key={category.id}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="pb-20"
      >
        {category.units.map((target) => (
          <ConversionRow
            key={target.symbol}
            unit={target}
            value={value === null ? null : convertValue(value, unit, target)}
            isSource={target === unit}
            onSelect={convertFrom}
          />
        ))}
      </ScrollView>
      {isPickingUnit && (
        <OptionSheet
          title={category.title}
          options={category.units.map((option) => ({
            label: option.symbol,
            description: option.name,
            isSelected: option === unit,
            onSelect: () => selectUnit(category, option),
          }))}
          onClose={() => setIsPickingUnit(false)}
        />
      )}
    </ToolLayout>
  );
};
