import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { TextField } from '@/components/controls/TextField';
import { ListRow } from '@/components/display/ListRow';
import { StateMessage } from '@/components/feedback/StateMessage';
import type { CategoryUnit } from '@/domain/converter/categories';
import { searchUnits } from '@/domain/converter/search';

interface UnitSearchProps {
  onSelect: (match: CategoryUnit) => void;
}

export const UnitSearch = ({ onSelect }: UnitSearchProps) => {
  const [query, setQuery] = useState('');
  return (
    <>
      <View className="px-4 pb-2 pt-4">
        <TextField
          label="Unit name or symbol"
          isLabelVisible={false}
          placeholder="Unit name or symbol"
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          maxLength={60}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlatList
        data={searchUnits(query)}
        keyExtractor={({ category, unit }) => `${category.id} ${unit.symbol}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow"
        renderItem={({ item }) => (
          <ListRow
            title={item.unit.symbol}
            subtitle={item.unit.name}
            value={item.category.title}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="magnify"
            title="No such unit"
            message="Try a name or a symbol, such as gallon, psi or m3/h."
          />
        }
      />
    </>
  );
};
