import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import type { IconButtonProps } from '@/components/controls/IconButton';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { navigateBack } from '@/components/layout/ScreenHeader';
import { DeleteEntriesSheet } from '@/components/log/DeleteEntriesSheet';
import { EntryLabels } from '@/components/log/EntryLabels';
import { EntryHeadline, EntryValues } from '@/components/log/EntryReadings';
import { EntryTraceability } from '@/components/log/EntryTraceability';
import { PhotoViewer } from '@/components/reader/PhotoViewer';
import { getLatestLogEntry } from '@/database/log';
import { TOOL_DESCRIPTIONS } from '@/domain/measurements/descriptions';
import type { LogEntry } from '@/domain/measurements/logEntry';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

const renderEntry = (entry: LogEntry | null) => {
  if (entry === null) {
    return (
      <StateMessage
        icon="notebook-remove-outline"
        title="This entry is no longer in the log"
        actions={[{ label: 'Go back', onPress: navigateBack }]}
      />
    );
  }
  const { measurement } = entry;
  const { photoPath, thumbnailPath } = measurement;
  return (
    <>
      <EntryHeadline measurement={measurement} />
      {photoPath !== null && <PhotoViewer photoPath={photoPath} thumbnailPath={thumbnailPath} />}
      <EntryLabels entry={entry} />
      <EntryValues measurement={measurement} />
      <EntryTraceability measurement={measurement} />
    </>
  );
};

export const LogEntryScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useServices();
  const query = useQuery(
    useCallback(() => getLatestLogEntry(database, { ids: [id] }), [database, id]),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const tool = query.status === 'loaded' ? query.data?.measurement.tool : undefined;
  const deleteAction: IconButtonProps = {
    icon: 'trash-can-outline',
    label: 'Delete entry',
    onPress: () => setIsConfirmingDelete(true),
  };

  return (
    <Screen title={tool ? TOOL_DESCRIPTIONS[tool].title : 'Entry'} actions={tool && [deleteAction]}>
      <QueryContent query={query}>{renderEntry}</QueryContent>
      {isConfirmingDelete && (
        <DeleteEntriesSheet
          ids={[id]}
          onDeleted={navigateBack}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
};
