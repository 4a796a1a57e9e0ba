import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const TICK_INTERVAL_MS = 1000;

/** A spoken and haptic countdown that is cancelled when `isEnabled` turns false. */
export function useCountdown({ isEnabled, onFinish }) {
  const { haptics, speech } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const handleFinish = useEffectEvent(onFinish);

  if (!isEnabled && remainingSeconds > 0) {
    setRemainingSeconds(0);
  }

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    speech.speak(String(remainingSeconds));
    haptics.signalCountdown();
    const timerId = setTimeout(() => {
      setRemainingSeconds(remainingSeconds - 1);
      if (remainingSeconds === 1) {
        handleFinish();
      }
    }, TICK_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [haptics, remainingSeconds, speech]);

  // Becoming enabled must not stop speech, which may be announcing a failed photo.
  useEffect(
    () => (isEnabled ? () => speech.stop() : undefined),
    [isEnabled, speech],
  );

  return {
    remainingSeconds,
    startCountdown: setRemainingSeconds,
    cancelCountdown: () => setRemainingSeconds(0),
  };
}
