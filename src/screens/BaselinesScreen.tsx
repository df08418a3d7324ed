import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';

import { deleteBaseline, renameBaseline } from '@/actions/baselines';
import { QueryContent } from '@/components/feedback/QueryContent';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { OptionSheet } from '@/components/layout/OptionSheet';
import { Screen } from '@/components/layout/Screen';
import { BaselineNameSheet } from '@/components/vibration/BaselineNameSheet';
import { BaselineRow } from '@/components/vibration/BaselineRow';
import { NoBaselinesMessage } from '@/components/vibration/NoBaselinesMessage';
import type { Baseline } from '@/domain/vibration/baseline';
import { useServices } from '@/hooks/useServices';
import { useBaselines } from '@/hooks/vibration/useBaselines';

interface OpenSheet {
  name: 'menu' | 'rename' | 'delete';
  baseline: Baseline;
}

const RECORD_ACTION = { label: 'Open Vibration', onPress: () => router.dismissTo('/vibration') };

export const BaselinesScreen = () => {
  const services = useServices();
  const query = useBaselines();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen title="Baselines" isScrollable={query.status !== 'loaded' || query.data.length === 0}>
      <QueryContent query={query}>
        {(baselines) =>
          baselines.length === 0 ? (
            <NoBaselinesMessage actions={[RECORD_ACTION]} />
          ) : (
            <FlashList
              data={baselines}
              keyExtractor={({ id }) => id}
              contentContainerStyle={{ padding: 16 }}
              renderItem={({ item: baseline }) => (
                <BaselineRow
                  baseline={baseline}
                  onPress={() => setSheet({ name: 'menu', baseline })}
                />
              )}
            />
          )
        }
      </QueryContent>
      {sheet?.name === 'menu' && (
        <OptionSheet
          title={sheet.baseline.name}
          options={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              onSelect: () => setSheet({ ...sheet, name: 'rename' }),
            },
            {
              label: 'Delete',
              icon: 'delete-outline',
              isDestructive: true,
              onSelect: () => setSheet({ ...sheet, name: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'rename' && (
        <BaselineNameSheet
          title="Rename baseline"
          initialName={sheet.baseline.name}
          onSubmit={(name) => renameBaseline(services, sheet.baseline.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmSheet
          title={`Delete “${sheet.baseline.name}”?`}
          message="Saved entries keep their comparison with it. A point that uses it will have no baseline. This cannot be undone."
          confirmLabel="Delete baseline"
          failureMessage="The baseline was not deleted."
          onConfirm={() => deleteBaseline(services, sheet.baseline.id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};
