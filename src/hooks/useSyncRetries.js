import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { INITIAL_BACKOFF_MS, MAX_BACKOFF_MS } from '../config/constants';
import { selectNeedsSync } from '../store/selectors/sync';
import { selectIsOnline } from '../store/slices/sessionSlice';
import { syncWithServer } from '../store/thunks/lifecycle';

/** Repeats the sync with exponential backoff while the server is unreachable. */
export function useSyncRetries() {
  const dispatch = useDispatch();
  const needsSync = useSelector(selectNeedsSync);
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (!needsSync || !isOnline) {
      return undefined;
    }
    let timerId;
    let isCancelled = false;
    function scheduleRetry(delayMs) {
      timerId = setTimeout(async () => {
        await dispatch(syncWithServer());
        if (!isCancelled) {
          scheduleRetry(Math.min(delayMs * 2, MAX_BACKOFF_MS));
        }
      }, delayMs);
    }
    scheduleRetry(INITIAL_BACKOFF_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timerId);
    };
  }, [dispatch, isOnline, needsSync]);
}
