import notifee, { EventType } from '@notifee/react-native';
import once from 'lodash/once';
import { Platform } from 'react-native';
import { logError } from '../utils/logError';

/**
 * Starts listening at once, as notifee requires, and returns the function that
 * subscribes. A press made before the navigator mounts goes to the next subscriber.
 */
export function observeReminderPresses() {
  const listeners = new Set();
  let undeliveredKind = null;

  function deliverPress(kind) {
    undeliveredKind = listeners.size === 0 ? kind : null;
    listeners.forEach(listener => listener(kind));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification.data.kind);
    }
  }

  const deliverLaunchPress = once(async () => {
    try {
      const launchPress = await notifee.getInitialNotification();
      if (launchPress) {
        deliverPress(launchPress.notification.data.kind);
      }
    } catch (error) {
      logError('Failed to read the initial notification', error);
    }
  });

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    if (undeliveredKind) {
      deliverPress(undeliveredKind);
    }
    // iOS reports the press that launched the app as an event.
    if (Platform.OS === 'android') {
      deliverLaunchPress();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
