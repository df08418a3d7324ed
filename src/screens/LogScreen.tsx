import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import type { IconButtonProps } from '@/components/controls/IconButton';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { DeleteEntriesSheet } from '@/components/log/DeleteEntriesSheet';
import { ExportSheet } from '@/components/log/ExportSheet';
import { LogFilterBar } from '@/components/log/LogFilterBar';
import { LogList } from '@/components/log/LogList';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { parseReportParameters } from '@/domain/report/reportRoute';
import { useLogEntries } from '@/hooks/log/useLogEntries';
import { useLogSelection } from '@/hooks/log/useLogSelection';

interface LogProps {
  initialFilter: LogFilter;
}

interface NoEntriesProps {
  isLogEmpty: boolean;
  onClearFilter: () => void;
}

const NoEntries = ({ isLogEmpty, onClearFilter }: NoEntriesProps) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
    {isLogEmpty ? (
      <StateMessage
        icon="notebook-outline"
        title="No measurements yet — save one from any tool"
        actions={[
          { label: 'Choose a tool', onPress: () => router.dismissTo('/') },
          { label: 'Restore a backup', onPress: () => router.navigate('/backup') },
        ]}
      />
    ) : (
      <StateMessage
        icon="filter-off-outline"
        title="No entries match"
        message="Try another search, or clear the filters."
        actions={[{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilter }]}
      />
    )}
  </ScrollView>
);

const Log = ({ initialFilter }: LogProps) => {
  const [filter, setFilter] = useState(initialFilter);
  const [clearCount, setClearCount] = useState(0);
  const { query, loadNextPage } = useLogEntries(filter);
  const { selectedIds, setSelectedIds, toggleId } = useLogSelection(filter);
  const [exportedFilter, setExportedFilter] = useState<LogFilter | null>(null);
  const [idsToDelete, setIdsToDelete] = useState<string[] | null>(null);

  const hasEntries = query.status === 'loaded' && query.data.entries.length > 0;
  const showsFilterBar =
    query.status !== 'loading' && !(query.status === 'loaded' && query.data.isLogEmpty);

  const clearFilter = (): void => {
    setFilter({});
    // A new filter bar starts with an empty search field.
    setClearCount(clearCount + 1);
  };

  const exportAction: IconButtonProps = {
    icon: 'export-variant',
    label: 'Export',
    isDisabled: !hasEntries || selectedIds?.length === 0,
    onPress: () => setExportedFilter(selectedIds ? { ids: selectedIds } : filter),
  };
  const selectAction: IconButtonProps = {
    icon: 'checkbox-marked-circle-outline',
    label: 'Select entries',
    isDisabled: !hasEntries,
    onPress: () => setSelectedIds([]),
  };
  const deleteAction: IconButtonProps = {
    icon: 'trash-can-outline',
    label: 'Delete selected entries',
    color: 'danger',
    isDisabled: selectedIds?.length === 0,
    onPress: () => setIdsToDelete(selectedIds),
  };
  const header: ScreenHeaderProps = selectedIds
    ? {
        title: `${selectedIds.length} selected`,
        leadingAction: {
          icon: 'close',
          label: 'End selection',
          onPress: () => setSelectedIds(null),
        },
        actions: [deleteAction, exportAction],
      }
    : { title: 'Log', actions: [selectAction, exportAction] };

  return (
    <Screen {...header} isScrollable={false}>
      {showsFilterBar && <LogFilterBar key={clearCount} filter={filter} onChange={setFilter} />}
      <QueryContent query={query}>
        {(log) =>
          hasEntries ? (
            <LogList
              // Another filter starts at the top.
              key={JSON.stringify(log.filter)}
              entries={log.entries}
              selectedIds={selectedIds}
              onToggle={toggleId}
              onEndReached={loadNextPage}
            />
          ) : (
            <NoEntries isLogEmpty={log.isLogEmpty} onClearFilter={clearFilter} />
          )
        }
      </QueryContent>
      {exportedFilter && (
        <ExportSheet filter={exportedFilter} onClose={() => setExportedFilter(null)} />
      )}
      {idsToDelete && (
        <DeleteEntriesSheet
          ids={idsToDelete}
          onDeleted={() => setSelectedIds(null)}
          onClose={() => setIdsToDelete(null)}
        />
      )}
    </Screen>
  );
};

export const LogScreen = () => {
  const initialFilter = parseReportParameters(useLocalSearchParams()) ?? {};
  return <Log key={JSON.stringify(initialFilter)} initialFilter={initialFilter} />;
};
