import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { buildReminderSchedule } from '../domain/reminderSchedule';
import { selectReminderInputs } from '../store/selectors/reminders';
import {
  selectNotificationPermission,
  toastShown,
} from '../store/slices/sessionSlice';
import { logError } from '../utils/logError';
import { useIsForeground } from './useIsForeground';

/** Keeps the phone's scheduled notifications in step with the settings, routine and scans. */
export function useReminderSchedule() {
  const dispatch = useDispatch();
  const { clock, reminders } = useServices();
  const inputs = useSelector(selectReminderInputs);
  const isPermitted = useSelector(selectNotificationPermission) === 'granted';
  // Each return to the foreground reschedules, as the date or time zone may have changed.
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isPermitted || !isForeground) {
      return;
    }
    reminders
      .schedule(buildReminderSchedule(inputs, clock.getNow()))
      .catch(error => {
        logError('Failed to schedule reminders', error);
        dispatch(toastShown('Your reminders couldn’t be updated.'));
      });
  }, [clock, dispatch, inputs, isForeground, isPermitted, reminders]);
}
