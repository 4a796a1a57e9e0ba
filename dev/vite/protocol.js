// Names shared by the preview page and its server.
export const API_PATH = '/api';
export const PDF_PATH = '/pdf';
export const DEVICE_ID_COOKIE = 'whorl-device-id';
export const OFFLINE_COOKIE = 'whorl-offline';
