import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.whorl.tracker.deviceId';
const USERNAME = 'deviceId';

/** @returns {import('./types').SecureStorage} */
export function createSecureStorage() {
  return {
    async getDeviceId() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },

    async setDeviceId(deviceId) {
      const result = await setGenericPassword(USERNAME, deviceId, {
        service: SERVICE,
        // Readable when the phone locks during an upload, and not restored to another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`setGenericPassword failed for service "${SERVICE}".`);
      }
    },
  };
}
