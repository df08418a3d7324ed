import { useEffect, useState } from 'react';

import {
  type BackupPreview,
  discardInspectedBackup,
  inspectBackup,
} from '@/actions/backup/inspectBackup';
import { BackupCard } from '@/components/backup/BackupCard';
import { CreateBackupCard } from '@/components/backup/CreateBackupCard';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { Screen } from '@/components/layout/Screen';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';

export const BackupScreen = () => {
  const services = useServices();
  const backupTask = useTask('The backup was not created.');
  const inspectionTask = useTask('The file could not be read.');
  const [preview, setPreview] = useState<BackupPreview | null>(null);

  // The inspected copy can be gigabytes, so it lives only as long as its preview.
  useEffect(() => {
    if (preview === null) return undefined;
    return () => void discardInspectedBackup(services);
  }, [preview, services]);

  const chooseBackup = (): Promise<boolean> =>
    inspectionTask.run(async (options) => {
      const file = await services.files.pickFile();
      if (file) setPreview(await inspectBackup(services, file, options));
    });

  if (preview) return <RestorePreview preview={preview} onClose={() => setPreview(null)} />;

  return (
    <Screen title="Backup and restore">
      <CreateBackupCard task={backupTask} isDisabled={inspectionTask.isRunning} />
      <BackupCard
        icon="backup-restore"
        title="Restore"
        description="Add a backup’s data to this phone. You see what it adds first, and nothing is overwritten."
      >
        {inspectionTask.errorMessage !== null && (
          <Banner tone="danger" message={inspectionTask.errorMessage} />
        )}
        {inspectionTask.isRunning ? (
          <TaskProgress label="Checking the file" task={inspectionTask} />
        ) : (
          <Button
            label="Choose backup file"
            isDisabled={backupTask.isRunning}
            onPress={chooseBackup}
          />
        )}
      </BackupCard>
    </Screen>
  );
};
