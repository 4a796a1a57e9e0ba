import { logError } from '../utils/logError';
import { zAnalysisEvent, zPhotoUploadResponse } from './generated/schemas';
import { analysisSchema, assertNoContent, parseResponse } from './responses';

/** @returns {Promise<string>} The photo's remote handle. */
export async function uploadPhoto(client, { scanId, zone, bytes }) {
  const { buffer, byteOffset, byteLength } = bytes;
  const response = await client.sendRequest({
    method: 'post',
    url: `/v1/scans/${scanId}/photos`,
    params: { zone },
    headers: { 'Content-Type': 'image/jpeg' },
    // Given a typed array, axios sends the whole underlying buffer.
    data: buffer.slice(byteOffset, byteOffset + byteLength),
  });
  return parseResponse(zPhotoUploadResponse, response).remoteHandle;
}

export async function analyseScan(client, scanId, analysisRequest) {
  const response = await client.sendRequest({
    method: 'post',
    url: `/v1/scans/${scanId}/analyse`,
    data: analysisRequest,
  });
  return parseResponse(analysisSchema, response);
}

/**
 * Reports the progress of an analysis. The response of `analyseScan` is
 * authoritative, so a socket that fails to connect needs no handling.
 *
 * @returns {Promise<() => void>} Unsubscribes.
 */
export async function subscribeToAnalysis(client, scanId, listener) {
  const socket = await client.openSocket(`/v1/scans/${scanId}/events`);
  socket.onmessage = ({ data }) => {
    try {
      listener(zAnalysisEvent.parse(JSON.parse(data)));
    } catch (error) {
      logError('Ignored an invalid analysis event', error);
    }
  };
  return () => {
    socket.onmessage = null;
    socket.close();
  };
}

export async function deleteRemoteScan(client, scanId) {
  assertNoContent(
    await client.sendRequest({ method: 'delete', url: `/v1/scans/${scanId}` }),
  );
}

export async function deleteDeviceData(client) {
  assertNoContent(
    await client.sendRequest({ method: 'delete', url: '/v1/device-data' }),
  );
}
