import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { insertDayHeadings, type LogItem } from '@/domain/log/dayGroups';
import type { LogEntry } from '@/domain/measurements/logEntry';

import { MeasurementRow } from './MeasurementRow';

interface LogListProps {
  entries: LogEntry[];
  /** null outside selection mode. */
  selectedIds: string[] | null;
  onToggle: (id: string) => void;
  onEndReached: () => void;
}

export const LogList = ({ entries, selectedIds, onToggle, onEndReached }: LogListProps) => {
  const items = useMemo(() => insertDayHeadings(entries, new Date()), [entries]);

  const renderItem: ListRenderItem<LogItem> = ({ item }) => {
    if (item.type === 'day') {
      return (
        <AppText variant="label" color="secondary" role="heading" className="px-4 pb-2 pt-3">
          {item.title}
        </AppText>
      );
    }
    const { measurement, pointName } = item.entry;
    const { id } = measurement;
    return (
      <View className="px-4 pb-2">
        <MeasurementRow
          measurement={measurement}
          prefix={pointName}
          isSelected={selectedIds?.includes(id)}
          onPress={() => (selectedIds ? onToggle(id) : router.navigate(`/log/${id}`))}
          onLongPress={() => onToggle(id)}
        />
      </View>
    );
  };

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default would keep a newer entry out of sight, above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 8 }}
    />
  );
};
