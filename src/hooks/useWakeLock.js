import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Keeps the screen on while the component is mounted. */
export function useWakeLock() {
  const { wakeLock } = useServices();

  useEffect(() => {
    wakeLock.acquire();
    return () => wakeLock.release();
  }, [wakeLock]);
}
