import { ZONES } from '../../domain/zones';
import { selectIsErasing, selectPendingDeletions } from '../slices/deviceSlice';
import { selectScanById } from '../slices/scansSlice';
import { selectIsOnline } from '../slices/sessionSlice';
import { selectUnfinishedScans } from './scans';

const isAwaitingScores = scan =>
  scan?.status === 'pending' || scan?.status === 'analysing';

/** Whether a scan, a deletion or an erase still has to reach the server. */
export const selectNeedsSync = state =>
  selectIsErasing(state) ||
  selectPendingDeletions(state).length > 0 ||
  selectUnfinishedScans(state).some(isAwaitingScores);

export const selectCanSend = state =>
  selectIsOnline(state) && !selectIsErasing(state);

/** False once a deletion, restore or erase has superseded a scan in flight. */
export function selectIsSubmittable(state, scan) {
  const currentScan = selectScanById(state, scan.id);
  return (
    !selectIsErasing(state) &&
    isAwaitingScores(currentScan) &&
    ZONES.every(zone => currentScan.photos[zone].id === scan.photos[zone].id)
  );
}
