import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useCountdown } from './useCountdown';

/**
 * The shutter of a `CameraView`. A press captures at once, starts the timer, or
 * stops a running one. `onCapture(cameraView)` resolves with whether it succeeded.
 */
export function useShutter({ isEnabled, timerSeconds, onCapture }) {
  const { haptics, speech } = useServices();
  const cameraRef = useRef(null);
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown({
    isEnabled,
    onFinish: capturePhoto,
  });

  async function capturePhoto() {
    const isCaptured = await onCapture(cameraRef.current);
    if (isCaptured) {
      haptics.signalSuccess();
    }
    // With the timer on, the user may be unable to see the screen.
    if (timerSeconds > 0) {
      speech.speak(isCaptured ? 'Photo taken' : 'No photo taken');
    }
  }

  function pressShutter() {
    if (!isEnabled) {
      return;
    }
    if (remainingSeconds > 0) {
      cancelCountdown();
      speech.speak('Timer stopped');
    } else if (timerSeconds > 0) {
      startCountdown(timerSeconds);
    } else {
      capturePhoto();
    }
  }

  return { cameraRef, remainingSeconds, pressShutter };
}
