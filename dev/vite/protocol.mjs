// Names shared by the preview page and its server.
export const API_PATH = '/api';
export const SERVER_PATHS = {
  real: `${API_PATH}/real`,
  standIn: `${API_PATH}/stand-in`,
};
export const PDF_PATH = '/pdf';
export const DEVICE_ID_COOKIE = 'whorl-device-id';
export const OFFLINE_COOKIE = 'whorl-offline';
