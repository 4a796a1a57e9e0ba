import { useDeleteScan } from '../../hooks/useDeleteScan';
import ConfirmDialog from '../common/ConfirmDialog';

const VARIANTS = {
  delete: {
    title: 'Delete this scan?',
    message:
      'Its photos and any scores will be removed from your phone and from Whorl’s server. This can’t be undone.',
    confirmLabel: 'Delete',
  },
  discard: {
    title: 'Discard this scan?',
    message: 'The photos you have taken so far will be deleted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
  },
  restart: {
    title: 'Start a new scan?',
    message: 'This scan’s photos will be deleted first.',
    confirmLabel: 'Delete and start again',
  },
};

/** Deletes `scanId` after confirmation. */
export default function DeleteScanDialog({
  variant = 'delete',
  scanId,
  onDeleted,
  onCancel,
}) {
  const deleteScan = useDeleteScan();

  function handleConfirm() {
    deleteScan(scanId);
    onDeleted();
  }

  return (
    <ConfirmDialog
      {...VARIANTS[variant]}
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
