const DEVICE_ID_KEY = 'preview:deviceId';

/** @returns {import('../../src/services/types').SecureStorage} */
export function createSecureStorage({ storage }) {
  return {
    getDeviceId: async () => storage.getItem(DEVICE_ID_KEY),
    setDeviceId: async deviceId => storage.setItem(DEVICE_ID_KEY, deviceId),
  };
}
