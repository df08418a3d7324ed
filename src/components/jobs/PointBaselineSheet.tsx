import { updatePoint } from '@/actions/points';
import { OptionSheet } from '@/components/layout/OptionSheet';
import { formatEntryDay } from '@/components/log/entryDates';
import type { Point } from '@/domain/jobs/job';
import type { Baseline } from '@/domain/vibration/baseline';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface PointBaselineSheetProps {
  point: Point;
  baselines: Baseline[];
  onClose: () => void;
}

export const PointBaselineSheet = ({ point, baselines, onClose }: PointBaselineSheetProps) => {
  const services = useServices();
  const action = useAction('The baseline was not changed.');
  return (
    <OptionSheet
      title="Baseline"
      description="Recordings at this point are compared with it. To make one, record here and tap “Set as baseline”."
      options={[null, ...baselines].map((baseline) => ({
        label: baseline?.name ?? 'No baseline',
        description: baseline ? formatEntryDay(baseline.createdAt) : undefined,
        isSelected: (baseline?.id ?? null) === point.baselineId,
        onSelect: () =>
          action.run(() => updatePoint(services, point.id, { baselineId: baseline?.id ?? null })),
      }))}
      onClose={onClose}
    />
  );
};
