import { parseCookie } from 'cookie';
import { DEVICE_ID_COOKIE, OFFLINE_COOKIE, SERVER_PATHS } from './protocol.mjs';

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

/** An entry of Vite's `proxy` option, which forwards the path of `serverKind` to the server at `apiUrl`. */
export function createApiProxy(serverKind, apiUrl) {
  const prefix = SERVER_PATHS[serverKind];
  return {
    [`${prefix}/`]: {
      target: apiUrl,
      ws: true,
      rewrite: path => path.slice(prefix.length),
      bypass: dropOfflineRequest,
      configure(proxy) {
        proxy.on('proxyReqWs', addDeviceIdHeader);
        // A phone sees an unreachable server as a network error, not as a 502.
        proxy.on('error', (_error, _request, response) => response.destroy());
      },
    },
  };
}
