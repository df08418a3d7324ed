import { useState } from 'react';

import { deletePoint, updatePoint } from '@/actions/points';
import { ListRow } from '@/components/display/ListRow';
import { Section } from '@/components/display/Section';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { navigateBack } from '@/components/layout/ScreenHeader';
import { formatAlertLimit, type LimitTarget } from '@/domain/jobs/alertLimit';
import type { Point } from '@/domain/jobs/job';
import type { Baseline } from '@/domain/vibration/baseline';
import { useAction } from '@/hooks/useAction';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useServices } from '@/hooks/useServices';

import { AlertLimitSheet } from './AlertLimitSheet';
import { PointBaselineSheet } from './PointBaselineSheet';

interface PointSettingsProps {
  point: Point;
  baselines: Baseline[];
  limitTarget: LimitTarget | null;
}

export const PointSettings = ({ point, baselines, limitTarget }: PointSettingsProps) => {
  const services = useServices();
  const preferences = useDisplayPreferences();
  const action = useAction('The point was not changed.');
  const [openSheet, setOpenSheet] = useState<'limit' | 'baseline' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isArchived = point.archivedAt !== null;

  const toggleArchived = (): Promise<boolean> =>
    action.run(() =>
      updatePoint(services, point.id, { archivedAt: isArchived ? null : new Date().toISOString() }),
    );

  return (
    <>
      <Section title="This point">
        <ListRow
          icon="bell-outline"
          title="Alert limit"
          subtitle={limitTarget ? undefined : 'Save one reading first'}
          value={point.alertLimit ? formatAlertLimit(point, point.alertLimit, preferences) : 'None'}
          isDisabled={limitTarget === null}
          onPress={() => setOpenSheet('limit')}
        />
        {point.tool === 'vibration' && (
          <ListRow
            icon="chart-bell-curve"
            title="Baseline"
            value={baselines.find(({ id }) => id === point.baselineId)?.name ?? 'None'}
            onPress={() => setOpenSheet('baseline')}
          />
        )}
        <ListRow
          icon="archive-outline"
          title={isArchived ? 'Restore from archive' : 'Archive'}
          accessory={null}
          onPress={toggleArchived}
        />
        <ListRow
          icon="delete-outline"
          title="Delete point"
          color="danger"
          accessory={null}
          onPress={() => setOpenSheet('delete')}
        />
      </Section>
      {openSheet === 'limit' && limitTarget && (
        <AlertLimitSheet point={point} target={limitTarget} onClose={closeSheet} />
      )}
      {openSheet === 'baseline' && (
        <PointBaselineSheet point={point} baselines={baselines} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${point.name}?`}
          message="Its trend and limit are deleted. Its measurements stay in the log, without a point."
          confirmLabel="Delete"
          failureMessage="The point was not deleted."
          onConfirm={() => deletePoint(services, point.id).then(navigateBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
