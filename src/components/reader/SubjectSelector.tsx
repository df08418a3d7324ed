import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { ReaderSubject } from '@/domain/reader/frame';

const OPTIONS = [
  { value: 'display', label: 'Display' },
  { value: 'nameplate', label: 'Nameplate' },
] as const;

export interface SubjectProps {
  subject: ReaderSubject;
  onSubjectChange: (subject: ReaderSubject) => void;
}

export const SubjectSelector = ({ subject, onSubjectChange }: SubjectProps) => (
  <SegmentedControl
    label="What to read"
    options={OPTIONS}
    value={subject}
    onChange={onSubjectChange}
  />
);
