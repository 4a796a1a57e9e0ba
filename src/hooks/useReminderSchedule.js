import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { buildReminderSchedule } from '../domain/reminderSchedule';
import { selectReminderInputs } from '../store/selectors/reminders';
import {
  selectNotificationPermission,
  selectTimeZoneOffset,
  selectToday,
  toastShown,
} from '../store/slices/sessionSlice';
import { logError } from '../utils/logError';
import { useIsForeground } from './useIsForeground';

/** Synchronises the phone's scheduled notifications with the settings, routine and scans. */
export function useReminderSchedule() {
  const dispatch = useDispatch();
  const { clock, reminders } = useServices();
  const inputs = useSelector(selectReminderInputs);
  const isPermitted = useSelector(selectNotificationPermission) === 'granted';
  const isForeground = useIsForeground();
  // Reminders are timestamps in a window of dates, so either change outdates them.
  const today = useSelector(selectToday);
  const timeZoneOffset = useSelector(selectTimeZoneOffset);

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
  }, [
    clock,
    dispatch,
    inputs,
    isForeground,
    isPermitted,
    reminders,
    timeZoneOffset,
    today,
  ]);
}
