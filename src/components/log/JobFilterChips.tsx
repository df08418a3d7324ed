import { useCallback } from 'react';

import { TOOLS } from '@/components/tools/registry';
import { listJobs } from '@/database/jobs';
import { listPoints } from '@/database/points';
import type { LogFilter } from '@/domain/measurements/logFilter';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';

import { FilterChip } from './FilterChip';

interface JobFilterChipsProps {
  filter: LogFilter;
  onChange: (changes: LogFilter) => void;
}

const describeArchived = (archivedAt: string | null): string | undefined =>
  archivedAt === null ? undefined : 'Archived';

/** The job filter once the user has a job, and the point filter once a job is chosen. */
export const JobFilterChips = ({ filter, onChange }: JobFilterChipsProps) => {
  const { database } = useServices();
  const query = useQuery(
    useCallback(
      async () => ({ jobs: await listJobs(database), points: await listPoints(database) }),
      [database],
    ),
  );
  if (query.status !== 'loaded' || query.data.jobs.length === 0) return null;

  const { jobs, points } = query.data;
  const jobId = filter.jobId ?? points.find(({ id }) => id === filter.pointId)?.jobId;

  return (
    <>
      <FilterChip
        title="Job"
        allLabel="All jobs"
        options={jobs.map((job) => ({
          value: job.id,
          label: job.name,
          description: describeArchived(job.archivedAt),
          icon: 'map-marker-path',
        }))}
        value={jobId}
        onChange={(newJobId) => onChange({ jobId: newJobId, pointId: undefined })}
      />
      {jobId !== undefined && (
        <FilterChip
          title="Point"
          allLabel="All points"
          options={points
            .filter((point) => point.jobId === jobId)
            .map((point) => ({
              value: point.id,
              label: point.name,
              description: describeArchived(point.archivedAt),
              icon: TOOLS[point.tool].icon,
            }))}
          value={filter.pointId}
          onChange={(pointId) => onChange({ jobId, pointId })}
        />
      )}
    </>
  );
};
