import { TextSheet } from '@/components/layout/TextSheet';
import { type Job, MAX_JOB_NAME_LENGTH } from '@/domain/jobs/job';

interface JobNameSheetProps {
  /** Null for a new job. */
  job: Job | null;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export const JobNameSheet = ({ job, onSubmit, onClose }: JobNameSheetProps) => (
  <TextSheet
    title={job ? 'Rename job' : 'New job'}
    label="Name"
    placeholder="The site or survey"
    initialText={job?.name}
    maxLength={MAX_JOB_NAME_LENGTH}
    isRequired
    submitLabel={job ? 'Rename' : 'Create job'}
    failureMessage="The job was not saved."
    onSubmit={onSubmit}
    onClose={onClose}
  />
);
