import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Sheet } from '@/components/layout/Sheet';
import { TOOLS } from '@/components/tools/registry';
import { listJobs } from '@/database/jobs';
import { listPoints } from '@/database/points';
import type { Job, Point } from '@/domain/jobs/job';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useJobsStore } from '@/stores/jobs.store';

interface PointPickerSheetProps {
  title: string;
  selectedPointId: string | null;
  /** Receives null for "No point". The sheet closes first. */
  onSelect: (point: Point | null) => void;
  onClose: () => void;
}

const PointChoices = ({
  jobs,
  points,
  selectedPointId,
  onSelect,
}: Pick<PointPickerSheetProps, 'selectedPointId' | 'onSelect'> & {
  jobs: Job[];
  points: Point[];
}) => {
  const currentJobId = useJobsStore(({ currentJob }) => currentJob?.id);
  const [jobId, setJobId] = useState(
    points.find(({ id }) => id === selectedPointId)?.jobId ?? currentJobId,
  );
  const jobPoints = points.filter((point) => point.jobId === jobId);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {jobs.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === jobId} onPress={() => setJobId(id)} />
        ))}
      </ScrollView>
      <Section>
        {[null, ...jobPoints].map((point) => {
          const isSelected = (point?.id ?? null) === selectedPointId;
          return (
            <ListRow
              key={point?.id ?? 'none'}
              title={point?.name ?? 'No point'}
              icon={point ? TOOLS[point.tool].icon : 'map-marker-off-outline'}
              isSelected={isSelected}
              accessory={isSelected ? <Icon name="check" color="accent" /> : null}
              onPress={() => onSelect(point)}
            />
          );
        })}
      </Section>
      {jobPoints.length === 0 && (
        <AppText color="secondary">This job has no points yet. Add them on its page.</AppText>
      )}
    </>
  );
};

/** Chooses one of the points that are not archived, or none. */
export const PointPickerSheet = ({
  title,
  selectedPointId,
  onSelect,
  onClose,
}: PointPickerSheetProps) => {
  const { database } = useServices();
  const query = useQuery(
    useCallback(
      async () => ({
        jobs: (await listJobs(database)).filter(({ archivedAt }) => archivedAt === null),
        points: (await listPoints(database)).filter(({ archivedAt }) => archivedAt === null),
      }),
      [database],
    ),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryContent query={query}>
        {(choices) => (
          <PointChoices
            {...choices}
            selectedPointId={selectedPointId}
            onSelect={(point) => {
              onClose();
              onSelect(point);
            }}
          />
        )}
      </QueryContent>
    </Sheet>
  );
};
