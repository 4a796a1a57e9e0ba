import { useDispatch } from 'react-redux';
import { toastShown } from '../store/slices/sessionSlice';
import { deleteScan } from '../store/thunks/deletion';
import { logError } from '../utils/logError';

/** Returns a function that deletes a scan. A failure is a toast, because the scan's screen has closed by then. */
export function useDeleteScan() {
  const dispatch = useDispatch();

  return scanId =>
    dispatch(deleteScan(scanId)).catch(error => {
      logError('Failed to delete a scan', error);
      dispatch(
        toastShown('The scan couldn’t be fully removed from your phone yet.'),
      );
    });
}
