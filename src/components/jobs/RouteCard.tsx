import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { startOrResumeRoute } from '@/actions/inspectionRoute';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import {
  countSteps,
  findResumePoint,
  formatRoutePosition,
  getRouteProgress,
  isRouteInProgress,
} from '@/domain/jobs/inspectionRoute';
import type { JobOverview } from '@/domain/jobs/jobOverview';
import { formatNounCount } from '@/domain/text/count';
import { getToolRoute } from '@/hooks/pointNavigation';
import { useAction } from '@/hooks/useAction';
import { useActivePoint } from '@/hooks/useActivePoint';
import { useServices } from '@/hooks/useServices';

interface RouteCardProps {
  overview: JobOverview;
  caption: string;
  /** Opens the job. */
  onPress?: () => void;
  /** Replaces the progress bar. */
  chart?: ReactNode;
}

const describeRoute = (
  { inspectionRoute: route, points }: JobOverview,
  activePointId: string | null,
): { headline: string; status: string } => {
  const pointCount = points.filter(({ point }) => point.archivedAt === null).length;
  if (pointCount === 0) return { headline: 'No points yet', status: formatNounCount(0, 'point') };
  if (route === null)
    return { headline: 'Start the route', status: formatNounCount(pointCount, 'point') };

  const nextPoint = findResumePoint(route, activePointId);
  if (nextPoint) return { headline: `Next: ${nextPoint.name}`, status: formatRoutePosition(route) };

  const skippedCount = countSteps(route, 'skipped');
  const skippedText = skippedCount > 0 ? `, ${skippedCount} skipped` : '';
  return {
    headline: 'Route complete',
    status: `${countSteps(route, 'saved')} saved${skippedText}`,
  };
};

/** A job's route: what is next, the progress, and the round button that starts or continues it. */
export const RouteCard = ({ overview, caption, onPress, chart }: RouteCardProps) => {
  const { job, inspectionRoute, points } = overview;
  const services = useServices();
  const action = useAction('The route did not start.');
  const { headline, status } = describeRoute(overview, useActivePoint()?.id ?? null);
  const canStart = job.archivedAt === null && points.some(({ point }) => point.archivedAt === null);
  const isComplete = inspectionRoute !== null && countSteps(inspectionRoute, 'pending') === 0;

  const startRoute = (): Promise<boolean> =>
    action.run(async () => {
      const point = await startOrResumeRoute(services, job.id);
      router.navigate(getToolRoute(point.tool));
    });

  const titleBlock = (
    <>
      <AppText variant="label" color="secondary" numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="strong" numberOfLines={2} style={{ fontSize: 18, lineHeight: 24 }}>
        {headline}
      </AppText>
    </>
  );

  return (
    <View className="gap-2 rounded-2xl bg-surface px-4 py-3">
      <View className="flex-row items-center gap-3">
        {onPress ? (
          <Pressable
            role="button"
            aria-label={`Open ${job.name}. ${headline}`}
            onPress={onPress}
            className="min-h-14 flex-1 justify-center active:opacity-70"
          >
            {titleBlock}
          </Pressable>
        ) : (
          <View className="flex-1">{titleBlock}</View>
        )}
        {canStart && (
          <Pressable
            role="button"
            aria-label={isRouteInProgress(inspectionRoute) ? 'Continue route' : 'Start route'}
            onPress={startRoute}
            className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-70"
          >
            <Icon name={isComplete ? 'replay' : 'play'} size={28} color="onPrimary" />
          </Pressable>
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {chart ?? (
            <ProgressBar
              label="Route progress"
              progress={inspectionRoute ? getRouteProgress(inspectionRoute) : 0}
            />
          )}
        </View>
        <AppText variant="label" color="secondary" isNumeric className="max-w-[60%]">
          {status}
        </AppText>
      </View>
    </View>
  );
};
