import { TextSheet } from '@/components/layout/TextSheet';
import { MAX_NOTE_LENGTH } from '@/domain/measurements/measurement';

interface NoteSheetProps {
  note: string;
  onSubmit: (note: string) => Promise<unknown> | void;
  onClose: () => void;
}

export const NoteSheet = ({ note, onSubmit, onClose }: NoteSheetProps) => (
  <TextSheet
    title={note === '' ? 'Add note' : 'Edit note'}
    label="Note"
    placeholder="Where, what, and anything unusual"
    initialText={note}
    maxLength={MAX_NOTE_LENGTH}
    isMultiline
    submitLabel="Save note"
    failureMessage="The note was not saved."
    onSubmit={onSubmit}
    onClose={onClose}
  />
);
