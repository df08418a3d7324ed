import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/controls/TextField';
import { getMeasurementIcon } from '@/components/tools/registry';
import { describeDateRange } from '@/domain/log/dateRange';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import { MEASUREMENT_TOOLS } from '@/domain/measurements/measurement';
import type { LogFilterState } from '@/hooks/log/useLogFilter';

import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';
import { JobFilterChips } from './JobFilterChips';

const TOOL_OPTIONS = MEASUREMENT_TOOLS.map((tool) => ({
  value: tool,
  label: TOOL_DESCRIPTIONS[tool].title,
  icon: getMeasurementIcon(tool),
}));

export const LogFilterBar = ({
  filter,
  searchText,
  setSearchText,
  changeFilter,
}: LogFilterState) => {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const dateLabel = describeDateRange(filter, new Date());

  return (
    <View className="gap-2 px-4 pb-1 pt-3">
      <TextField
        label="Search notes"
        isLabelVisible={false}
        placeholder="Search notes"
        icon="magnify"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        accessory={
          searchText !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="secondary"
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      {/* The chips wrap, so that an active filter is never out of sight. */}
      <View className="flex-row flex-wrap gap-2">
        <FilterChip
          title="Tool"
          allLabel="All tools"
          options={TOOL_OPTIONS}
          value={filter.tool}
          onChange={(tool) => changeFilter({ tool })}
        />
        <Chip
          hasMenu
          label={dateLabel}
          accessibilityLabel={`Date: ${dateLabel}`}
          isSelected={Boolean(filter.fromDate ?? filter.toDate)}
          onPress={() => setIsChoosingDates(true)}
        />
        <JobFilterChips filter={filter} onChange={changeFilter} />
      </View>
      {isChoosingDates && (
        <DateRangeSheet
          range={filter}
          onSelect={changeFilter}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </View>
  );
};
