import { format } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import type { BackupPreview } from '@/actions/backup/inspectBackup';
import { restoreBackup } from '@/actions/backup/restoreBackup';
import { Button } from '@/components/controls/Button';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Section } from '@/components/display/Section';
import { Banner } from '@/components/feedback/Banner';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { Screen } from '@/components/layout/Screen';
import { CALIBRATION_DEFINITIONS } from '@/domain/calibration/definitions';
import { formatEntryCount, formatNounCount } from '@/domain/text/count';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { showToast } from '@/stores/toast.store';

import { BackupCard } from './BackupCard';
import { RecordCountGrid } from './RecordCountGrid';

interface RestorePreviewProps {
  preview: BackupPreview;
  onClose: () => void;
}

const listNotices = (preview: BackupPreview): string[] => {
  const { manifest, renamedBaselineCount, missingPhotoCount, canApplyCalibration } = preview;
  const notices: string[] = [];
  if (renamedBaselineCount > 0) {
    const baselines = formatNounCount(renamedBaselineCount, 'baseline');
    notices.push(`${baselines} will get “(restored)” after a name that this phone already uses.`);
  }
  if (missingPhotoCount > 0) {
    notices.push(
      `${formatEntryCount(missingPhotoCount)} will have no photo: it is not in the backup.`,
    );
  }
  if (manifest.calibrations.length > 0 && !canApplyCalibration) {
    notices.push('Its calibration is for another phone model and will not be applied.');
  }
  return notices;
};

/** Shows what an inspected backup would add, and restores it. */
export const RestorePreview = ({ preview, onClose }: RestorePreviewProps) => {
  const { manifest, newCounts } = preview;
  const services = useServices();
  const task = useTask('The backup was not restored, and nothing has changed.');
  const [appliesCalibration, setAppliesCalibration] = useState(false);
  useBackHandler(onClose);

  const hasNewRecords = Object.values(newCounts).some((count) => count > 0);
  const origin = `Made on ${format(manifest.createdAt, "d MMMM yyyy 'at' HH:mm")}, on ${manifest.deviceModel}.`;
  const calibrationLabels = manifest.calibrations.map(
    ({ key }) => CALIBRATION_DEFINITIONS[key].label,
  );

  const restore = async (): Promise<void> => {
    const isRestored = await task.run((options) =>
      restoreBackup(services, { appliesCalibration }, options),
    );
    if (!isRestored) return;
    onClose();
    const addedText = `: ${formatEntryCount(newCounts.measurements)} added`;
    showToast({
      tone: 'success',
      message: `Backup restored${newCounts.measurements > 0 ? addedText : ''}`,
    });
  };

  const footer = (
    <View className="gap-3 p-4">
      {task.errorMessage !== null && <Banner tone="danger" message={task.errorMessage} />}
      {task.isRunning ? (
        <TaskProgress label="Restoring" task={task} />
      ) : (
        <Button
          label="Restore"
          variant="primary"
          isDisabled={!hasNewRecords && !appliesCalibration}
          onPress={restore}
        />
      )}
    </View>
  );

  return (
    <Screen
      title="Restore backup"
      leadingAction={{ icon: 'close', label: 'Close', onPress: onClose }}
      footer={footer}
    >
      <BackupCard
        icon={hasNewRecords ? 'archive-plus-outline' : 'archive-check-outline'}
        title={hasNewRecords ? 'This backup will add' : 'Nothing new to add'}
        description={`${origin} ${hasNewRecords ? 'What is already on this phone stays as it is.' : 'All its entries, baselines and jobs are already on this phone.'}`}
      >
        {hasNewRecords && <RecordCountGrid counts={newCounts} photoCount={preview.newPhotoCount} />}
      </BackupCard>
      {listNotices(preview).map((notice) => (
        <Banner key={notice} tone="info" message={notice} />
      ))}
      {preview.canApplyCalibration && (
        <Section footer="Sensors differ even between phones of one model. On a new phone, check the calibration against your reference.">
          <SwitchRow
            title="Apply its calibration"
            subtitle={`Replaces on this phone: ${calibrationLabels.join(', ')}`}
            isOn={appliesCalibration}
            onChange={setAppliesCalibration}
          />
        </Section>
      )}
    </Screen>
  );
};
