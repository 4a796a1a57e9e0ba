import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { connectionChanged } from '../store/slices/sessionSlice';
import {
  refreshSession,
  refreshToday,
  syncWithServer,
} from '../store/thunks/lifecycle';
import {
  refreshEntitlement,
  refreshStaleSubscription,
} from '../store/thunks/subscription';
import { useSyncRetries } from './useSyncRetries';

const MINUTE_MS = 60_000;

/** Keeps the store current with the clock, the network and the app store. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { billing, clock, network } = useServices();

  useEffect(() => {
    dispatch(refreshSession());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(refreshSession());
        dispatch(syncWithServer());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  // The first report of the network status starts the sync at launch.
  useEffect(
    () =>
      network.subscribe(isOnline => {
        dispatch(connectionChanged(isOnline));
        dispatch(refreshStaleSubscription());
        dispatch(syncWithServer());
      }),
    [dispatch, network],
  );

  useEffect(
    () => billing.subscribe(() => dispatch(refreshEntitlement())),
    [billing, dispatch],
  );

  // Checking at the start of each minute detects midnight, a new time zone and an expiry.
  useEffect(() => {
    let timerId;
    function scheduleClockCheck() {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timerId = setTimeout(() => {
        dispatch(refreshToday());
        dispatch(refreshStaleSubscription());
        scheduleClockCheck();
      }, delayMs);
    }
    scheduleClockCheck();
    return () => clearTimeout(timerId);
  }, [clock, dispatch]);

  useSyncRetries();
}
