import { router } from 'expo-router';
import { memo, useState } from 'react';
import { Pressable } from 'react-native';

import { skipRoutePoint } from '@/actions/inspectionRoute';
import { setActivePoint } from '@/actions/points';
import { AppText } from '@/components/display/AppText';
import { Icon } from '@/components/display/Icon';
import { OptionSheet, type SheetOption } from '@/components/layout/OptionSheet';
import type { ActivePoint } from '@/domain/jobs/activePoint';
import { formatRoutePosition } from '@/domain/jobs/inspectionRoute';
import type { Point, PointTool } from '@/domain/jobs/job';
import { showActivePointTool, showNextRouteStep } from '@/hooks/pointNavigation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useJobsStore } from '@/stores/jobs.store';
import { showToast } from '@/stores/toast.store';

import { PointPickerSheet } from './PointPickerSheet';

interface PointBarProps {
  openToolId: PointTool;
}

/** The point that the next save is attached to. Memoised, since a live tool renders often. */
export const PointBar = memo(function PointBar({ openToolId }: PointBarProps) {
  const services = useServices();
  const activePoint = useJobsStore((store) => store.activePoint);
  const [openSheet, setOpenSheet] = useState<'menu' | 'picker' | null>(null);
  const action = useAction('The point was not changed.');
  const closeSheet = (): void => setOpenSheet(null);

  const selectPoint = async (point: Point | null): Promise<void> => {
    if (await action.run(() => setActivePoint(services, point?.id ?? null))) {
      showActivePointTool(openToolId);
    }
  };

  const skipPoint = async (point: Point): Promise<void> => {
    if (!(await action.run(() => skipRoutePoint(services, point)))) return;
    showToast({ tone: 'info', message: `Skipped ${point.name}: not running` });
    showNextRouteStep(point.jobId, openToolId);
  };

  const listOptions = ({ point, inspectionRoute }: ActivePoint): SheetOption[] => {
    const skipOption: SheetOption = {
      label: 'Skip: not running',
      icon: 'skip-next',
      onSelect: () => skipPoint(point),
    };
    return [
      ...(inspectionRoute ? [skipOption] : []),
      {
        label: 'Choose another point',
        icon: 'map-marker-multiple-outline',
        onSelect: () => setOpenSheet('picker'),
      },
      {
        label: 'Trend and history',
        icon: 'chart-line',
        onSelect: () => router.push(`/points/${point.id}`),
      },
      {
        label: 'Save without a point',
        icon: 'map-marker-off-outline',
        onSelect: () => selectPoint(null),
      },
    ];
  };

  const title = activePoint ? `${activePoint.job.name} · ${activePoint.point.name}` : 'No point';
  const position = activePoint?.inspectionRoute && formatRoutePosition(activePoint.inspectionRoute);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Point: ${title}${position ? `, ${position}` : ''}`}
        onPress={() => setOpenSheet(activePoint ? 'menu' : 'picker')}
        className="mx-4 min-h-12 flex-row items-center gap-2 border-b border-border active:opacity-70"
      >
        <Icon name="map-marker-outline" size={20} color={activePoint ? 'accent' : 'secondary'} />
        {/* The point's name matters more than the job's, so the start is what gets cut. */}
        <AppText
          variant="label"
          color={activePoint ? 'foreground' : 'secondary'}
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {title}
        </AppText>
        <AppText variant="label" color="secondary" isNumeric maxFontSizeMultiplier={1.4}>
          {activePoint ? position : 'Choose'}
        </AppText>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Pressable>
      {openSheet === 'menu' && activePoint && (
        <OptionSheet
          title={activePoint.point.name}
          description={activePoint.point.mountingNote}
          options={listOptions(activePoint)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <PointPickerSheet
          title="Save to a point"
          selectedPointId={activePoint?.point.id ?? null}
          onSelect={selectPoint}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
