import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { movePoint } from '@/actions/points';
import { AppText } from '@/components/display/AppText';
import { formatEntryDay } from '@/components/log/entryDates';
import type { JobOverview } from '@/domain/jobs/jobOverview';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

import { PointCard, ReorderCard } from './PointCard';
import { RouteCard } from './RouteCard';
import { RouteChart } from './RouteChart';

const describeJob = ({ job, inspectionRoute }: JobOverview): string => {
  if (job.archivedAt !== null) return 'Archived job';
  if (inspectionRoute === null) return 'Inspection route';
  return `Inspection route · ${formatEntryDay(inspectionRoute.startedAt)}`;
};

interface JobPointListProps {
  overview: JobOverview;
  isReordering: boolean;
}

export const JobPointList = ({ overview, isReordering }: JobPointListProps) => {
  const services = useServices();
  const action = useAction('The order was not changed.');
  const routePoints = overview.points.filter(({ point }) => point.archivedAt === null);

  const createMoveHandler = (index: number, targetIndex: number): (() => void) | null => {
    const target = routePoints[targetIndex]?.point;
    if (target === undefined) return null;
    return () => action.run(() => movePoint(services, routePoints[index].point, target.id));
  };

  const header = isReordering ? (
    <AppText color="secondary">A route visits the points in this order.</AppText>
  ) : (
    <RouteCard
      overview={overview}
      caption={describeJob(overview)}
      chart={<RouteChart points={routePoints} />}
    />
  );

  return (
    <FlashList
      data={isReordering ? routePoints : overview.points}
      keyExtractor={({ point }) => point.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: 16 }}
      ListHeaderComponent={<View className="pb-4">{header}</View>}
      renderItem={({ item, index }) => (
        <View className="pb-2">
          {isReordering ? (
            <ReorderCard
              overview={item}
              onMoveUp={createMoveHandler(index, index - 1)}
              onMoveDown={createMoveHandler(index, index + 1)}
            />
          ) : (
            <PointCard overview={item} />
          )}
        </View>
      )}
    />
  );
};
