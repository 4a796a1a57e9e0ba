import { API_PATH, DEVICE_ID_COOKIE } from '../vite/protocol.mjs';

const COOKIE_MAX_AGE_SECONDS = 10;

/**
 * A browser cannot set WebSocket headers, so the device ID is sent in a cookie
 * that the preview's proxy turns into `X-Device-Id`.
 */
export function createSocketFactory({ document, WebSocket }) {
  return function createSocket(url, headers) {
    document.cookie = `${DEVICE_ID_COOKIE}=${headers['X-Device-Id']}; Path=${API_PATH}; Max-Age=${COOKIE_MAX_AGE_SECONDS}; SameSite=Strict`;
    return new WebSocket(url);
  };
}
