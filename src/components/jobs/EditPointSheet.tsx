import { useState } from 'react';

import { updatePoint } from '@/actions/points';
import { TextField } from '@/components/controls/TextField';
import { Banner } from '@/components/feedback/Banner';
import { FormSheet } from '@/components/layout/FormSheet';
import { MAX_MOUNTING_NOTE_LENGTH, type Point } from '@/domain/jobs/job';
import { describeExcessLength } from '@/domain/text/length';
import { useServices } from '@/hooks/useServices';

import { PointToolField } from './PointToolField';

interface EditPointSheetProps {
  point: Point;
  onClose: () => void;
}

export const EditPointSheet = ({ point, onClose }: EditPointSheetProps) => {
  const services = useServices();
  const [name, setName] = useState(point.name);
  const [tool, setTool] = useState(point.tool);
  const [noteText, setNoteText] = useState(point.mountingNote);
  const mountingNote = noteText.trim();
  const noteError = describeExcessLength(mountingNote, MAX_MOUNTING_NOTE_LENGTH);
  const losesReferences = tool !== point.tool && (point.baselineId ?? point.alertLimit) !== null;

  return (
    <FormSheet
      title="Edit point"
      submitLabel="Save point"
      failureMessage="The point was not saved."
      isSubmitDisabled={noteError !== null}
      hasUnsavedInput={name !== point.name || mountingNote !== point.mountingNote}
      onSubmit={() => updatePoint(services, point.id, { name, tool, mountingNote })}
      onClose={onClose}
    >
      <TextField label="Name" value={name} onChangeText={setName} />
      <TextField
        label="Mounting note"
        placeholder="Where and how to hold the phone, so that readings compare"
        multiline
        value={noteText}
        onChangeText={setNoteText}
        errorMessage={noteError}
      />
      <PointToolField tool={tool} onChange={setTool} />
      {losesReferences && (
        <Banner
          tone="warning"
          message="Changing the tool removes this point’s baseline and alert limit."
        />
      )}
    </FormSheet>
  );
};
