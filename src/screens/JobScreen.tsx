import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { ButtonProps } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { MissingRecordScreen } from '@/components/feedback/MissingRecordScreen';
import { StateMessage } from '@/components/feedback/StateMessage';
import { AddPointsSheet } from '@/components/jobs/AddPointsSheet';
import { JobMenu } from '@/components/jobs/JobMenu';
import { JobPointList } from '@/components/jobs/JobPointList';
import { Screen } from '@/components/layout/Screen';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useJobOverview } from '@/hooks/useJobOverview';

export const JobScreen = () => {
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const query = useJobOverview(jobId);
  const [mode, setMode] = useState<'list' | 'menu' | 'adding' | 'reordering'>('list');
  const showList = (): void => setMode('list');
  useBackHandler(mode === 'reordering' ? showList : null);

  if (query.status !== 'loaded' || query.data === null) {
    return <MissingRecordScreen title="Job" query={query} />;
  }

  const overview = query.data;
  const { job, points } = overview;
  const addButton: ButtonProps = {
    label: 'Add points',
    icon: 'plus',
    onPress: () => setMode('adding'),
  };
  const reportButton: ButtonProps = {
    label: 'Report',
    icon: 'file-document-outline',
    variant: 'primary',
    isDisabled: points.every(({ latestMeasurement }) => latestMeasurement === null),
    onPress: () => router.push({ pathname: '/report', params: { jobId } }),
  };
  const doneButton: ButtonProps = { label: 'Done', variant: 'primary', onPress: showList };

  return (
    <Screen
      title={job.name}
      actions={[{ icon: 'dots-vertical', label: 'Job options', onPress: () => setMode('menu') }]}
      isScrollable={points.length === 0}
      footer={
        points.length > 0 && (
          <View className="px-4 py-3">
            <ButtonRow buttons={mode === 'reordering' ? [doneButton] : [addButton, reportButton]} />
          </View>
        )
      }
    >
      {points.length === 0 ? (
        <StateMessage
          icon="map-marker-plus-outline"
          title="No points yet"
          message="A point is a place that you measure each time, such as a pump bearing or a meter."
          actions={[addButton]}
        />
      ) : (
        <JobPointList overview={overview} isReordering={mode === 'reordering'} />
      )}
      <JobMenu
        overview={overview}
        isOpen={mode === 'menu'}
        onReorder={() => setMode('reordering')}
        onClose={showList}
      />
      {mode === 'adding' && (
        <AddPointsSheet
          jobId={jobId}
          initialTool={points.at(-1)?.point.tool ?? 'vibration'}
          onClose={showList}
        />
      )}
    </Screen>
  );
};
