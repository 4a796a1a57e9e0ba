import { parseCookie } from 'cookie';
import { API_PATH, DEVICE_ID_COOKIE, OFFLINE_COOKIE } from './protocol';

const getCookie = (request, name) =>
  parseCookie(request.headers.cookie ?? '')[name];

function dropOfflineRequest(request, response) {
  if (getCookie(request, OFFLINE_COOKIE) !== 'true') {
    return undefined;
  }
  // A WebSocket upgrade has no response; returning false refuses it.
  response?.destroy();
  return false;
}

function addDeviceIdHeader(proxyRequest, request) {
  proxyRequest.setHeader(
    'X-Device-Id',
    getCookie(request, DEVICE_ID_COOKIE) ?? '',
  );
}

/** Vite's `proxy` option, which forwards `API_PATH` to the server at `apiUrl`. */
export function createApiProxy(apiUrl) {
  return {
    [`${API_PATH}/`]: {
      target: apiUrl,
      ws: true,
      rewrite: path => path.slice(API_PATH.length),
      bypass: dropOfflineRequest,
      configure(proxy) {
        proxy.on('proxyReqWs', addDeviceIdHeader);
        // A phone sees an unreachable server as a network error, not as a 502.
        proxy.on('error', (_error, _request, response) => response.destroy());
      },
    },
  };
}
