import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { buildReminderSchedule } from '../domain/reminderSchedule';
import { selectReminderInputs } from '../store/selectors/reminders';
import {
  selectNotificationPermission,
  toastShown,
} from '../store/slices/sessionSlice';
import { logError } from '../utils/logError';

/** Keeps the phone's scheduled notifications in step with the settings, routine and scans. */
export function useReminderSchedule() {
  const dispatch = useDispatch();
  const { clock, reminders } = useServices();
  const inputs = useSelector(selectReminderInputs);
  const isPermitted = useSelector(selectNotificationPermission) === 'granted';

  useEffect(() => {
    if (!isPermitted) {
      return undefined;
    }
    async function scheduleReminders() {
      try {
        await reminders.schedule(buildReminderSchedule(inputs, clock.getNow()));
      } catch (error) {
        logError('Failed to schedule reminders', error);
        dispatch(toastShown('Your reminders could not be updated.'));
      }
    }
    scheduleReminders();

    // The date or time zone may have changed while the app was in the background.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        scheduleReminders();
      }
    });
    return () => subscription.remove();
  }, [clock, dispatch, inputs, isPermitted, reminders]);
}
