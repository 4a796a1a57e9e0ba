import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { logError } from '../utils/logError';
import { useIsForeground } from './useIsForeground';

const UNAVAILABLE_ACCESS = { status: 'unavailable', lenses: [] };

async function resolveAccess(camera, pendingPermission) {
  try {
    const permission = await pendingPermission;
    if (permission !== 'granted') {
      return { status: permission, lenses: [] };
    }
    const lenses = await camera.listLenses();
    return lenses.length > 0
      ? { status: 'granted', lenses }
      : UNAVAILABLE_ACCESS;
  } catch (error) {
    logError('Failed to read the camera permission and lenses', error);
    return UNAVAILABLE_ACCESS;
  }
}

/**
 * The camera's permission and lenses, read again on every return to the
 * foreground, because the user can change the permission in system settings.
 * `status` is `checking`, `unavailable` or a `Permission`.
 */
export function useCameraAccess() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState({ status: 'checking', lenses: [] });

  const refreshAccess = useCallback(
    async () => setAccess(await resolveAccess(camera, camera.getPermission())),
    [camera],
  );

  async function requestAccess() {
    setAccess(await resolveAccess(camera, camera.requestPermission()));
  }

  useEffect(() => {
    if (isForeground) {
      refreshAccess();
    }
  }, [isForeground, refreshAccess]);

  return { ...access, refreshAccess, requestAccess };
}
