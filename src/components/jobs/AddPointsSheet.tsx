import { useState } from 'react';

import { addPoints } from '@/actions/points';
import { TextField } from '@/components/controls/TextField';
import { FormSheet } from '@/components/layout/FormSheet';
import type { PointTool } from '@/domain/jobs/job';
import { splitPointList } from '@/domain/jobs/names';
import { formatNounCount } from '@/domain/text/count';
import { useServices } from '@/hooks/useServices';

import { PointToolField } from './PointToolField';

interface AddPointsSheetProps {
  jobId: string;
  initialTool: PointTool;
  onClose: () => void;
}

export const AddPointsSheet = ({ jobId, initialTool, onClose }: AddPointsSheetProps) => {
  const services = useServices();
  const [text, setText] = useState('');
  const [tool, setTool] = useState(initialTool);
  const names = splitPointList(text);

  return (
    <FormSheet
      title="Add points"
      submitLabel={names.length === 0 ? 'Add' : `Add ${formatNounCount(names.length, 'point')}`}
      failureMessage="No point was added."
      isSubmitDisabled={names.length === 0}
      hasUnsavedInput={names.length > 0}
      onSubmit={() => addPoints(services, jobId, names, tool)}
      onClose={onClose}
    >
      <PointToolField tool={tool} onChange={setTool} />
      <TextField
        label="Names"
        hint="Type one name, or paste a list with one name a line."
        placeholder={'Pump 1, drive end\nPump 1, fan end'}
        multiline
        value={text}
        onChangeText={setText}
      />
    </FormSheet>
  );
};
