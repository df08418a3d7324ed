import { router } from 'expo-router';

import { RouteCard } from '@/components/jobs/RouteCard';
import { useJobOverview } from '@/hooks/useJobOverview';
import { useJobsStore } from '@/stores/jobs.store';

export const CurrentJobCard = () => {
  const query = useJobOverview(useJobsStore(({ currentJob }) => currentJob?.id ?? null));
  if (query.status !== 'loaded' || query.data === null) return null;

  const { job } = query.data;
  return (
    <RouteCard
      overview={query.data}
      caption={job.name}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
};
