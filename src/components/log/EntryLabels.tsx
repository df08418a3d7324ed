import { useState } from 'react';

import { moveMeasurement } from '@/actions/moveMeasurement';
import { updateNote } from '@/actions/updateNote';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { PointPickerSheet } from '@/components/jobs/PointPickerSheet';
import type { LogEntry } from '@/domain/measurements/logEntry';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useJobsStore } from '@/stores/jobs.store';

import { NoteSheet } from './NoteSheet';

interface EntryLabelsProps {
  entry: LogEntry;
}

/** The note and the point: the only parts of an entry that can change. */
export const EntryLabels = ({ entry: { measurement, pointName, jobName } }: EntryLabelsProps) => {
  const { id, note, pointId } = measurement;
  const services = useServices();
  const hasJob = useJobsStore(({ currentJob }) => currentJob !== null);
  const move = useAction('The entry was not moved.');
  const [openSheet, setOpenSheet] = useState<'note' | 'point' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Section>
        <ListRow
          icon="note-text-outline"
          title={note || 'Add note'}
          subtitle={note && 'Edit note'}
          color={note ? undefined : 'accent'}
          accessory={<Icon name="pencil-outline" size={20} color="secondary" />}
          onPress={() => setOpenSheet('note')}
        />
        {(hasJob || pointId !== null) && (
          <ListRow
            icon="map-marker-outline"
            title={pointName ?? 'No point'}
            subtitle={jobName ?? 'Choose a point'}
            onPress={() => setOpenSheet('point')}
          />
        )}
      </Section>
      {openSheet === 'note' && (
        <NoteSheet
          note={note}
          onSubmit={(text) => updateNote(services, id, text)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'point' && (
        <PointPickerSheet
          title="Move to a point"
          selectedPointId={pointId}
          onSelect={(point) => move.run(() => moveMeasurement(services, id, point?.id ?? null))}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
