import { deleteMeasurements } from '@/actions/deleteMeasurements';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { formatEntryCount } from '@/domain/text/count';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toast.store';

interface DeleteEntriesSheetProps {
  ids: string[];
  onDeleted: () => void;
  onClose: () => void;
}

export const DeleteEntriesSheet = ({ ids, onDeleted, onClose }: DeleteEntriesSheetProps) => {
  const services = useServices();
  const countText = formatEntryCount(ids.length);

  const deleteEntries = async (): Promise<void> => {
    await deleteMeasurements(services, ids);
    onDeleted();
    showToast({ tone: 'success', message: `${countText} deleted` });
  };

  return (
    <ConfirmSheet
      title={ids.length === 1 ? 'Delete this entry?' : `Delete ${countText}?`}
      message="Values, notes and photos are removed from this phone. This cannot be undone."
      confirmLabel="Delete"
      failureMessage="Nothing was deleted."
      onConfirm={deleteEntries}
      onClose={onClose}
    />
  );
};
