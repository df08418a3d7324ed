import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { getMeasurementIcon } from '@/components/tools/registry';
import { describeDateRange } from '@/domain/log/dateRange';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { MEASUREMENT_TOOLS } from '@/domain/measurements/measurement';

import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';
import { JobFilterChips } from './JobFilterChips';
import { NoteSearchField } from './NoteSearchField';

const TOOL_OPTIONS = MEASUREMENT_TOOLS.map((tool) => ({
  value: tool,
  label: TOOL_DESCRIPTIONS[tool].title,
  icon: getMeasurementIcon(tool),
}));

interface LogFilterBarProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export const LogFilterBar = ({ filter, onChange }: LogFilterBarProps) => {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const dateLabel = describeDateRange(filter, new Date());
  const changeFilter = (changes: LogFilter): void => onChange({ ...filter, ...changes });

  return (
    <View className="gap-2 px-4 pb-1 pt-3">
      <NoteSearchField search={filter.search} onChange={(search) => changeFilter({ search })} />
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
