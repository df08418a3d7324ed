import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { setActivePoint } from '@/actions/points';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { MissingRecordScreen } from '@/components/feedback/MissingRecordScreen';
import { StateMessage } from '@/components/feedback/StateMessage';
import { EditPointSheet } from '@/components/jobs/EditPointSheet';
import { PointSettings } from '@/components/jobs/PointSettings';
import { PointTrend } from '@/components/jobs/PointTrend';
import { Screen } from '@/components/layout/Screen';
import { formatEntryDay } from '@/components/log/entryDates';
import { MeasurementRow } from '@/components/log/MeasurementRow';
import { TOOLS } from '@/components/tools/registry';
import { getLimitTarget } from '@/domain/jobs/alertLimit';
import { buildTrends } from '@/domain/jobs/trend';
import { getToolRoute } from '@/hooks/pointNavigation';
import { useAction } from '@/hooks/useAction';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { MAX_TREND_ENTRY_COUNT, type PointHistory, usePointHistory } from '@/hooks/usePointHistory';
import { useServices } from '@/hooks/useServices';

const LISTED_ENTRY_COUNT = 5;

const PointPage = ({ point, job, measurements, hasOlderMeasurements, baselines }: PointHistory) => {
  const services = useServices();
  const { unitSystem } = useDisplayPreferences();
  const action = useAction('The point could not be opened.');
  const [trendIndex, setTrendIndex] = useState(0);
  const [isEditing, setIsEditing] = useState(false);

  const baseline = baselines.find(({ id }) => id === point.baselineId);
  const trends = buildTrends(point, measurements, baseline?.rmsMps2 ?? null, unitSystem);
  const trend = trends.at(trendIndex) ?? trends.at(0) ?? null;
  const isArchived = (point.archivedAt ?? job.archivedAt) !== null;

  const measureNow = (): Promise<boolean> =>
    action.run(async () => {
      await setActivePoint(services, point.id);
      router.navigate(getToolRoute(point.tool));
    });

  return (
    <Screen
      title={point.name}
      actions={[{ icon: 'pencil-outline', label: 'Edit point', onPress: () => setIsEditing(true) }]}
      footer={
        !isArchived && (
          <View className="px-4 py-3">
            <Button label="Measure now" variant="primary" onPress={measureNow} />
          </View>
        )
      }
    >
      {isArchived && (
        <Banner
          tone="info"
          icon="archive-outline"
          message="Archived: routes leave this point out."
        />
      )}
      {trend ? (
        <PointTrend point={point} trends={trends} trend={trend} onSelectIndex={setTrendIndex} />
      ) : (
        <StateMessage
          icon={TOOLS[point.tool].icon}
          title="No readings yet"
          message="Measure this point to start its trend."
        />
      )}
      {hasOlderMeasurements && (
        <Banner
          tone="info"
          message={`The chart covers the latest ${MAX_TREND_ENTRY_COUNT} entries.`}
        />
      )}
      {point.mountingNote !== '' && <Banner tone="info" message={point.mountingNote} />}
      {measurements.slice(0, LISTED_ENTRY_COUNT).map((measurement) => (
        <MeasurementRow
          key={measurement.id}
          measurement={measurement}
          timeText={formatEntryDay(measurement.takenAt)}
          onPress={() => router.push(`/log/${measurement.id}`)}
        />
      ))}
      {measurements.length > LISTED_ENTRY_COUNT && (
        <Button
          label="All entries of this point"
          onPress={() => router.push({ pathname: '/log', params: { pointId: point.id } })}
        />
      )}
      <PointSettings
        point={point}
        baselines={baselines}
        limitTarget={getLimitTarget(point, trend)}
      />
      {isEditing && <EditPointSheet point={point} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
};

export const PointScreen = () => {
  const query = usePointHistory(useLocalSearchParams<{ id: string }>().id);
  if (query.status !== 'loaded' || query.data === null) {
    return <MissingRecordScreen title="Point" query={query} />;
  }
  return <PointPage {...query.data} />;
};
