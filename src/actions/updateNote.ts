import { updateMeasurementNote } from '@/database/measurements';
import { InputError } from '@/domain/errors';
import { MAX_NOTE_LENGTH } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

export const updateNote = async (
  { database }: Pick<Services, 'database'>,
  id: string,
  text: string,
): Promise<void> => {
  const note = text.trim();
  const characterCount = [...note].length;
  if (characterCount > MAX_NOTE_LENGTH) {
    throw new InputError(
      `note must have at most ${MAX_NOTE_LENGTH} characters, received ${characterCount}`,
      `Shorten the note to ${MAX_NOTE_LENGTH} characters.`,
    );
  }
  await updateMeasurementNote(database, id, note);
  markDataChanged();
};
