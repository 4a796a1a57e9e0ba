import {
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

const LENSES = ['front', 'back'];

/** @returns {import('./types').Camera} */
export function createCamera() {
  // After one refusal Android still reports `not-determined`.
  let wasDenied = false;

  return {
    async getPermission() {
      const status = VisionCamera.cameraPermissionStatus;
      if (status === 'authorized') {
        return 'granted';
      }
      return status === 'not-determined' && !wasDenied
        ? 'undetermined'
        : 'denied';
    },

    async requestPermission() {
      wasDenied = !(await VisionCamera.requestCameraPermission());
      return wasDenied ? 'denied' : 'granted';
    },

    async listLenses() {
      const devices = await Promise.all(
        LENSES.map(lens => getDefaultCameraDevice(lens)),
      );
      return LENSES.filter((_lens, index) => devices[index]);
    },
  };
}
