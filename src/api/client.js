import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/constants';
import { ApiError } from './ApiError';
import { createResponseError } from './responses';

/** Creates the one client that the endpoint functions send through. */
export function createApiClient(services, deviceIdentity) {
  const http = axios.create({ baseURL: services.apiUrl });

  async function getDeviceHeaders() {
    return {
      'X-Device-Id': await deviceIdentity.getDeviceId(),
      'X-App-Version': services.appInfo.getVersion(),
    };
  }

  async function sendRequest(config) {
    const headers = { ...config.headers, ...(await getDeviceHeaders()) };
    // Android reports axios's own timeout as ERR_NETWORK, the same as offline.
    const abortController = new AbortController();
    const timerId = setTimeout(
      () => abortController.abort(),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return await http.request({
        ...config,
        headers,
        signal: abortController.signal,
      });
    } catch (error) {
      if (abortController.signal.aborted) {
        throw new ApiError(
          'timeout',
          `No response within ${REQUEST_TIMEOUT_MS} ms`,
        );
      }
      throw error.response?.status
        ? createResponseError(error.response)
        : new ApiError('unreachable', error.message);
    } finally {
      clearTimeout(timerId);
    }
  }

  async function openSocket(path) {
    const url = services.apiUrl.replace(/^http/, 'ws') + path;
    return services.createSocket(url, await getDeviceHeaders());
  }

  return { sendRequest, openSocket };
}
