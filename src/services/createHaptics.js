import { trigger } from 'react-native-haptic-feedback';

/** @returns {import('./types').Haptics} */
export function createHaptics() {
  return {
    signalSelection: () => trigger('selection'),
    signalCountdown: () => trigger('impactMedium'),
    signalSuccess: () => trigger('notificationSuccess'),
  };
}
