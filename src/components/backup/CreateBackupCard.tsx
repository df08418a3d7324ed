import { useCallback } from 'react';

import { createBackup } from '@/actions/backup/createBackup';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { QueryContent } from '@/components/feedback/QueryContent';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { countPhotos, countRecords } from '@/database/backup';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import type { Task } from '@/hooks/useTask';

import { BackupCard } from './BackupCard';
import { RecordCountGrid } from './RecordCountGrid';

interface CreateBackupCardProps {
  task: Task;
  isDisabled: boolean;
}

export const CreateBackupCard = ({ task, isDisabled }: CreateBackupCardProps) => {
  const services = useServices();
  const query = useQuery(
    useCallback(
      async () => ({
        counts: await countRecords(services.database),
        photoCount: await countPhotos(services.database),
      }),
      [services],
    ),
  );

  return (
    <BackupCard
      icon="archive-arrow-up-outline"
      title="Back up"
      description="Your data is not in any cloud backup. Save it as one zip file, and keep that file off this phone."
    >
      <QueryContent query={query}>{(contents) => <RecordCountGrid {...contents} />}</QueryContent>
      {task.errorMessage !== null && <Banner tone="danger" message={task.errorMessage} />}
      {task.isRunning ? (
        <TaskProgress label="Writing the backup" task={task} />
      ) : (
        <Button
          label="Create backup"
          variant="primary"
          isDisabled={isDisabled}
          onPress={() => task.run((options) => createBackup(services, options))}
        />
      )}
    </BackupCard>
  );
};
