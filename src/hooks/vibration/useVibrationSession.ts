import { useState } from 'react';

import { createBaseline } from '@/actions/baselines';
import type { VibrationAnalysis } from '@/domain/vibration/analysis';
import type { Baseline } from '@/domain/vibration/baseline';
import { createVibrationDraft } from '@/domain/vibration/draft';
import { useActivePoint } from '@/hooks/useActivePoint';
import { usePointChange } from '@/hooks/usePointChange';
import type { QueryState } from '@/hooks/useQuery';
import { useSaveMeasurement } from '@/hooks/useSaveMeasurement';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast.store';

import { useBaseline } from './useBaselines';
import { type RecordingState, useVibrationRecording } from './useVibrationRecording';

/** A row of the database, and the recording that it was made from. */
interface StoredRecording {
  id: string;
  analysis: VibrationAnalysis;
}

interface BaselineChoice {
  baselineId: string | null;
  /** The point that was active when the user chose. */
  pointId: string | undefined;
}

export interface VibrationSession {
  state: RecordingState;
  start: () => void;
  reset: () => void;
  /** The compared baseline: the user's choice, else the active point's. */
  baseline: Baseline | null;
  baselineQuery: QueryState<Baseline | null>;
  chooseBaseline: (id: string | null) => void;
  /** The recording on screen has been made a baseline. */
  isBaseline: boolean;
  suggestedBaselineName: string;
  setAsBaseline: (name: string) => Promise<void>;
  /** The active point's, or ''. */
  mountingNote: string;
  note: string;
  setNote: (note: string) => void;
  /** The log entry that holds what is on screen. */
  savedId: string | null;
  save: () => void;
}

/** A recording with its baseline, note and log entry. */
export const useVibrationSession = (windowS: number): VibrationSession => {
  const services = useServices();
  const saveDraft = useSaveMeasurement();
  const activePoint = useActivePoint();
  const { state, start, reset } = useVibrationRecording(windowS);
  const [choice, setChoice] = useState<BaselineChoice | null>(null);
  const [note, setNote] = useState('');
  const [newBaseline, setNewBaseline] = useState<StoredRecording | null>(null);
  const [entry, setEntry] = useState<(StoredRecording & { baselineId?: string }) | null>(null);

  usePointChange(() => {
    reset();
    setChoice(null);
    setNote('');
  });

  const point = activePoint?.tool === 'vibration' ? activePoint : null;
  const pointWithoutBaseline = point?.baselineId === null ? point : null;
  const analysis = state.status === 'finished' ? state.analysis : null;
  const isBaseline = newBaseline !== null && newBaseline.analysis === analysis;

  // A point's own baseline replaces a choice that was made before the point was chosen.
  const isChoiceReplaced = Boolean(point?.baselineId) && choice?.pointId !== point?.id;
  const selectedId = (isChoiceReplaced ? point : (choice ?? point))?.baselineId ?? null;
  // A recording is not compared with the baseline that was made from it.
  const baselineQuery = useBaseline(
    isBaseline && selectedId === newBaseline.id ? null : selectedId,
  );
  const baseline = baselineQuery.status === 'loaded' ? baselineQuery.data : null;
  const isSaved =
    entry !== null && entry.analysis === analysis && entry.baselineId === baseline?.id;

  const setAsBaseline = async (name: string): Promise<void> => {
    if (analysis === null) return;
    const { id } = await createBaseline(services, name, analysis, pointWithoutBaseline?.id ?? null);
    setNewBaseline({ id, analysis });
    showToast({
      tone: 'success',
      message: pointWithoutBaseline
        ? `Baseline set for ${pointWithoutBaseline.name}`
        : 'Baseline set',
    });
  };

  const save = async (): Promise<void> => {
    if (state.status !== 'finished') return;
    const draft = {
      ...createVibrationDraft(state.analysis, baseline),
      takenAt: state.startedAt,
      note,
    };
    const onUndo = (): void => {
      setEntry(null);
      setNote(note);
    };
    const result = await saveDraft(draft, { onUndo });
    if (result.status !== 'saved') return;
    setEntry({ id: result.measurement.id, analysis: state.analysis, baselineId: baseline?.id });
    setNote('');
  };

  return {
    state,
    start,
    reset,
    baseline,
    baselineQuery,
    chooseBaseline: (baselineId) => setChoice({ baselineId, pointId: point?.id }),
    isBaseline,
    suggestedBaselineName: pointWithoutBaseline?.name ?? '',
    setAsBaseline,
    mountingNote: point?.mountingNote ?? '',
    note,
    setNote,
    savedId: isSaved ? entry.id : null,
    save,
  };
};
