import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const MILLISECONDS_PER_SECOND = 1000;

function countSecondsUntil(instant, now) {
  const milliseconds = instant ? Date.parse(instant) - now.getTime() : 0;
  return Math.max(Math.ceil(milliseconds / MILLISECONDS_PER_SECOND), 0);
}

/** The whole seconds left until `instant`; 0 once it has passed or when it is null. */
export function useSecondsUntil(instant) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const remainingSeconds = countSecondsUntil(instant, now);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const updateNow = () => setNow(clock.getNow());
    updateNow();
    const timerId = setInterval(updateNow, MILLISECONDS_PER_SECOND);
    return () => clearInterval(timerId);
  }, [clock, isWaiting]);

  return remainingSeconds;
}
