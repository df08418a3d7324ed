import { updateSetting } from '@/actions/settings';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { showToast } from '@/stores/toast.store';

/** Returns the function that sets the reference to a pressure, or clears it, and offers Undo. */
export const usePressureReference = (): ((p0Hpa: number | null) => void) => {
  const services = useServices();
  const [previousReference, restoreReference] = useSetting('pressureReference');
  const action = useAction('The reference was not changed.');

  return (p0Hpa) =>
    action.run(async () => {
      const reference = p0Hpa === null ? null : { p0Hpa, setAt: new Date().toISOString() };
      await updateSetting(services, 'pressureReference', reference);
      services.system.haptics.playTick();
      showToast({
        tone: 'success',
        message: reference ? 'Reference set' : 'Reference cleared',
        actions: [{ label: 'Undo', onPress: () => restoreReference(previousReference) }],
      });
    });
};
