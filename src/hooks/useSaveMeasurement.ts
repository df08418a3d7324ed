import { router } from 'expo-router';

import { saveMeasurement } from '@/actions/saveMeasurement';
import { undoSave } from '@/actions/undoSave';
import { describeError } from '@/domain/errors';
import { type ActivePoint, isRouteStep } from '@/domain/jobs/activePoint';
import type { Measurement, MeasurementDraft } from '@/domain/measurements/measurement';
import type { Services } from '@/services/services';
import { useJobsStore } from '@/stores/jobs.store';
import { useSaveStore } from '@/stores/save.store';
import { showToast } from '@/stores/toast.store';

import { getToolRoute, showNextRouteStep } from './pointNavigation';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 600;

type SaveResult =
  | { status: 'saved'; measurement: Measurement }
  | { status: 'failed' }
  /** The second tap of a double tap. */
  | { status: 'ignored' };

interface SaveOptions {
  /** Called when the user has undone this save. */
  onUndo?: () => void;
  /** Replaces `saveMeasurement`, for a save that also writes files. */
  persist?: (draft: MeasurementDraft) => Promise<Measurement>;
}

type Save = (draft: MeasurementDraft, options?: SaveOptions) => Promise<SaveResult>;

const confirmSave = (
  services: Services,
  measurement: Measurement,
  activePoint: ActivePoint | null,
  onUndo?: () => void,
): void => {
  const isOnRoute = activePoint !== null && isRouteStep(activePoint, measurement.tool);

  const undo = async (): Promise<void> => {
    const nextTool = useJobsStore.getState().activePoint?.point.tool;
    try {
      await undoSave(services, measurement, isOnRoute);
    } catch (error) {
      showToast({ tone: 'error', message: describeError(error, 'The entry is still in the log.') });
      return;
    }
    showToast({ tone: 'info', message: 'Removed from the log' });
    onUndo?.();
    if (isOnRoute && nextTool !== activePoint.point.tool) {
      router.replace(getToolRoute(activePoint.point.tool));
    }
  };

  services.system.haptics.playTick();
  showToast({
    tone: 'success',
    message: activePoint ? `Saved to ${activePoint.point.name}` : 'Saved to the log',
    actions: [
      { label: 'Add note', onPress: () => useSaveStore.setState({ noteTarget: measurement }) },
      { label: 'Undo', onPress: undo },
    ],
  });
  if (isOnRoute) showNextRouteStep(activePoint.job.id, activePoint.point.tool);
};

/**
 * The save flow of every tool: one save per double tap, then a haptic tick and a toast with
 * "Add note" and "Undo". After a failure the caller keeps the reading on screen for a retry.
 */
export const useSaveMeasurement = (): Save => {
  const services = useServices();

  return async (draft, { onUndo, persist } = {}) => {
    // The lock is global: on a route, the second tap can land on the next point's screen.
    if (performance.now() < useSaveStore.getState().lockedUntilMs) return { status: 'ignored' };
    useSaveStore.setState({ lockedUntilMs: Infinity });
    const { activePoint } = useJobsStore.getState();

    let measurement: Measurement;
    try {
      measurement = await (persist ? persist(draft) : saveMeasurement(services, draft));
    } catch (error) {
      useSaveStore.setState({ lockedUntilMs: 0 });
      showToast({ tone: 'error', message: describeError(error, 'The reading was not saved.') });
      return { status: 'failed' };
    }
    useSaveStore.setState({ lockedUntilMs: performance.now() + DOUBLE_TAP_INTERVAL_MS });
    confirmSave(services, measurement, activePoint, onUndo);
    return { status: 'saved', measurement };
  };
};
