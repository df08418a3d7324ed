import { router } from 'expo-router';

import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { useJobsStore } from '@/stores/jobs.store';

/** The way to a first job. Once there is one, its card leads to all of them. */
export const JobsLink = () => {
  const hasJob = useJobsStore(({ currentJob }) => currentJob !== null);
  if (hasJob) return null;
  return (
    <Section>
      <ListRow
        icon="map-marker-path"
        title="Jobs and routes"
        onPress={() => router.navigate('/jobs')}
      />
    </Section>
  );
};
