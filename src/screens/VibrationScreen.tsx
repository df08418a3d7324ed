import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { navigateBack } from '@/components/layout/ScreenHeader';
import { NoteSheet } from '@/components/log/NoteSheet';
import { ToolLayout } from '@/components/tools/ToolLayout';
import { BaselineNameSheet } from '@/components/vibration/BaselineNameSheet';
import { CompareSheet } from '@/components/vibration/CompareSheet';
import { createVibrationControls, type VibrationSheet } from '@/components/vibration/controls';
import { listVibrationStatuses } from '@/components/vibration/statuses';
import { VibrationContent } from '@/components/vibration/VibrationContent';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisplayPreferences } from '@/hooks/useDisplayPreferences';
import { useSetting } from '@/hooks/useSetting';
import { useVibrationSession } from '@/hooks/vibration/useVibrationSession';

export const VibrationScreen = () => {
  const preferences = useDisplayPreferences();
  const [windowS] = useSetting('vibrationWindowS');
  const session = useVibrationSession(windowS);
  const [openSheet, setOpenSheet] = useState<VibrationSheet | null>(null);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);

  const { state, baseline } = session;
  const isRunning = state.status === 'countdown' || state.status === 'recording';
  const isUnsaved = state.status === 'finished' && session.savedId === null && !session.isBaseline;
  const confirmLeaving = (): void => setIsConfirmingLeave(true);
  const leaveHandler = isUnsaved ? confirmLeaving : null;
  useBackHandler(isRunning ? session.reset : leaveHandler);

  return (
    <ToolLayout
      toolId="vibration"
      leadingAction={{ icon: 'arrow-left', label: 'Back', onPress: leaveHandler ?? navigateBack }}
      actions={[
        {
          icon: 'playlist-edit',
          label: 'Baselines',
          isDisabled: isRunning,
          onPress: () => router.push('/baselines'),
        },
      ]}
      statuses={listVibrationStatuses(state, baseline, windowS, preferences)}
      controls={createVibrationControls(session, setOpenSheet)}
    >
      <VibrationContent session={session} onOpenSheet={setOpenSheet} />
      {openSheet === 'note' && (
        <NoteSheet note={session.note} onSubmit={session.setNote} onClose={closeSheet} />
      )}
      {openSheet === 'compare' && (
        <CompareSheet
          selectedId={baseline?.id ?? null}
          onSelect={session.chooseBaseline}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'baselineName' && (
        <BaselineNameSheet
          title="Set as baseline"
          initialName={session.suggestedBaselineName}
          onSubmit={session.setAsBaseline}
          onClose={closeSheet}
        />
      )}
      {isConfirmingLeave && (
        <ConfirmSheet
          title="Discard this recording?"
          message="It has not been saved to the log."
          confirmLabel="Discard"
          failureMessage="The recording was not discarded."
          onConfirm={navigateBack}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </ToolLayout>
  );
};
