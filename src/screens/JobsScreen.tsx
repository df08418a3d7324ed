import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import { createJob } from '@/actions/jobs';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StateMessage } from '@/components/feedback/StateMessage';
import { JobNameSheet } from '@/components/jobs/JobNameSheet';
import { Screen } from '@/components/layout/Screen';
import { listJobs } from '@/database/jobs';
import { listPoints } from '@/database/points';
import type { Job, Point } from '@/domain/jobs/job';
import { formatNounCount } from '@/domain/text/count';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

interface JobSectionProps {
  title?: string;
  jobs: Job[];
  points: Point[];
}

const JobSection = ({ title, jobs, points }: JobSectionProps) =>
  jobs.length > 0 && (
    <Section title={title}>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          icon={job.archivedAt === null ? 'map-marker-path' : 'archive-outline'}
          title={job.name}
          subtitle={formatNounCount(
            points.filter(({ jobId, archivedAt }) => jobId === job.id && !archivedAt).length,
            'point',
          )}
          onPress={() => router.push(`/jobs/${job.id}`)}
        />
      ))}
    </Section>
  );

export const JobsScreen = () => {
  const services = useServices();
  const { database } = services;
  const [isCreating, setIsCreating] = useState(false);
  const query = useQuery(
    useCallback(
      async () => ({ jobs: await listJobs(database), points: await listPoints(database) }),
      [database],
    ),
  );

  const createAndOpenJob = async (name: string): Promise<void> => {
    const job = await createJob(services, name);
    router.push(`/jobs/${job.id}`);
  };

  return (
    <Screen
      title="Jobs"
      actions={[{ icon: 'plus', label: 'New job', onPress: () => setIsCreating(true) }]}
    >
      <QueryContent query={query}>
        {({ jobs, points }) =>
          jobs.length === 0 ? (
            <StateMessage
              icon="map-marker-path"
              title="No jobs yet"
              message="A job is a site or a survey with named points. Walk them as a route, follow each one’s trend, and hand over a report."
              actions={[{ label: 'Create a job', onPress: () => setIsCreating(true) }]}
            />
          ) : (
            <>
              <JobSection jobs={jobs.filter(({ archivedAt }) => !archivedAt)} points={points} />
              <JobSection
                title="Archived"
                jobs={jobs.filter(({ archivedAt }) => archivedAt)}
                points={points}
              />
            </>
          )
        }
      </QueryContent>
      {isCreating && (
        <JobNameSheet job={null} onSubmit={createAndOpenJob} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
};
