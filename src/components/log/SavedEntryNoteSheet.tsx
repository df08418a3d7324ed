import { updateNote } from '@/actions/updateNote';
import { useServices } from '@/hooks/useServices';
import { useSaveStore } from '@/stores/save.store';

import { NoteSheet } from './NoteSheet';

/** The editor behind the toast's "Add note". It sits at the root, as a route may have moved on. */
export const SavedEntryNoteSheet = () => {
  const services = useServices();
  const noteTarget = useSaveStore((store) => store.noteTarget);
  if (noteTarget === null) return null;
  return (
    <NoteSheet
      note={noteTarget.note}
      onSubmit={(note) => updateNote(services, noteTarget.id, note)}
      onClose={() => useSaveStore.setState({ noteTarget: null })}
    />
  );
};
