import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { UNIT_CATEGORIES } from '@/domain/converter/categories';
import type { UnitCategory } from '@/domain/converter/unit';

interface CategoryChipsProps {
  selectedCategory: UnitCategory;
  onSelect: (category: UnitCategory) => void;
}

/** Keeps part of the previous chip in view, which shows that the row scrolls. */
const LEADING_SPACE_DP = 88;

export const CategoryChips = ({ selectedCategory, onSelect }: CategoryChipsProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsDp, setOffsetsDp] = useState<Record<string, number>>({});
  const selectedOffsetDp = offsetsDp[selectedCategory.id] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffsetDp - LEADING_SPACE_DP, 0) });
  }, [selectedOffsetDp]);

  return (
    <View role="radiogroup" aria-label="Category">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {UNIT_CATEGORIES.map((category) => (
          <View
            key={category.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsDp((offsets) => ({ ...offsets, [category.id]: layout.x }))
            }
          >
            <Chip
              label={category.title}
              isSelected={category === selectedCategory}
              onPress={() => category !== selectedCategory && onSelect(category)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
};
