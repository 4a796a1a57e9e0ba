import { useDispatch, useSelector } from 'react-redux';
import { hasCheckIns } from '../../domain/routine/checkIns';
import { selectCheckIns } from '../../store/slices/checkInsSlice';
import { deleteTreatment } from '../../store/thunks/routine';
import ConfirmDialog from '../common/ConfirmDialog';

/** Says whether deleting archives or removes `treatment`, and deletes it on confirmation. */
export default function DeleteTreatmentDialog({
  treatment,
  onDeleted,
  onCancel,
}) {
  const dispatch = useDispatch();
  const checkIns = useSelector(selectCheckIns);
  const message = hasCheckIns(checkIns, treatment.id)
    ? `${treatment.name} moves to Archived. Its check-ins stay in your calendar, and you can restore it at any time.`
    : `${treatment.name} has no check-ins, so it will be removed for good.`;

  function handleConfirm() {
    dispatch(deleteTreatment(treatment.id));
    onDeleted();
  }

  return (
    <ConfirmDialog
      title="Delete this treatment?"
      message={message}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
