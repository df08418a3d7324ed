import { updateMeasurementNote } from '@/database/measurements';
import { MAX_NOTE_LENGTH } from '@/domain/measurements/measurement';
import { assertMaxLength } from '@/domain/text/length';
import type { Services } from '@/services/services';
import { markDataChanged } from '@/stores/data.store';

export const updateNote = async (
  { database }: Pick<Services, 'database'>,
  id: string,
  text: string,
): Promise<void> => {
  const note = text.trim();
  assertMaxLength('note', note, MAX_NOTE_LENGTH);
  await updateMeasurementNote(database, id, note);
  markDataChanged();
};
