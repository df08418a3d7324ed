import { router } from 'expo-router';

import type { SideControl, ToolControls } from '@/components/controls/ControlBar';
import { createSaveControl } from '@/components/tools/liveControls';
import type { VibrationSession } from '@/hooks/vibration/useVibrationSession';

export type VibrationSheet = 'baselineName' | 'compare' | 'note';

export const createVibrationControls = (
  session: VibrationSession,
  openSheet: (sheet: VibrationSheet) => void,
): ToolControls => {
  const { state, savedId } = session;
  const noteControl: SideControl = {
    icon: 'note-edit-outline',
    label: 'Note',
    isActive: session.note !== '',
    onPress: () => openSheet('note'),
  };

  if (state.status === 'countdown' || state.status === 'recording') {
    const progress = state.status === 'countdown' ? 1 - state.progress : state.progress;
    return { primary: { icon: 'close', label: 'Cancel', progress, onPress: session.reset } };
  }

  if (state.status !== 'finished') {
    return {
      left: {
        icon: 'compare-horizontal',
        label: 'Compare',
        isActive: session.baseline !== null,
        onPress: () => openSheet('compare'),
      },
      primary: { icon: 'record', label: 'Record', onPress: session.start },
      right: noteControl,
    };
  }

  const againControl: SideControl = { icon: 'refresh', label: 'Again', onPress: session.reset };
  if (savedId === null) {
    // Saving before the baseline has loaded would store the recording without its comparison.
    const primary = createSaveControl(session.save, session.baselineQuery.status !== 'loaded');
    return { left: againControl, primary, right: noteControl };
  }
  return {
    left: againControl,
    primary: { ...createSaveControl(session.save, true), icon: 'check', label: 'Saved' },
    right: {
      icon: 'format-list-bulleted',
      label: 'View entry',
      onPress: () => router.push(`/log/${savedId}`),
    },
  };
};
