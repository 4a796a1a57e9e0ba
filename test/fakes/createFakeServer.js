import axios, { AxiosError } from 'axios';
import { ZONES } from '../../src/domain/zones';
import { DEFAULT_SCORES, MODEL_VERSION } from '../factories';

const handlersByUrl = new Map();

// Every axios instance that a test creates inherits this transport.
axios.defaults.adapter = async config => {
  const cancellation = new Promise((_resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new axios.Cancel()));
  });
  const handleRequest = handlersByUrl.get(config.baseURL);
  const response = await Promise.race([handleRequest(config), cancellation]);
  if (!config.validateStatus(response.status)) {
    throw new AxiosError('Request failed', null, config, null, response);
  }
  return response;
};

function parseRequest({ url, params, headers, data }) {
  const [, , resource, scanId, action] = url.split('/');
  const request = { deviceId: headers['X-Device-Id'], headers, scanId };
  if (action === 'photos') {
    return { ...request, operation: 'upload', zone: params.zone, body: data };
  }
  if (action === 'analyse') {
    return { ...request, operation: 'analyse', body: JSON.parse(data) };
  }
  return { ...request, operation: resource === 'scans' ? 'delete' : 'erase' };
}

export function createErrorResponse(status, body, headers) {
  const data = { code: 'error', message: 'Failed', requestId: 'id', ...body };
  return { status, data, headers };
}

/** `zoneFields` are added to the analysis of every zone. */
export function createAnalysisResponse({ scores, zoneFields, ...body } = {}) {
  const zones = ZONES.map(zone => ({
    zone,
    score: scores?.[zone] ?? DEFAULT_SCORES[zone],
    observations: ['Coverage is even from left to right.'],
    ...zoneFields,
  }));
  const summary = 'Your photos show even coverage.';
  const data = { zones, summary, modelVersion: MODEL_VERSION, ...body };
  return { status: 200, data };
}

/**
 * Answers the app's requests to `url` in memory. Its operations are `upload`,
 * `analyse`, `delete` and `erase`. Tests set `scores` and `isReachable`, and
 * read `requests`, `photos` and `sockets`.
 */
export function createFakeServer({
  url = `http://server-${handlersByUrl.size}.test`,
} = {}) {
  const responsesByOperation = {};
  const pausesByOperation = {};

  const server = {
    url,
    scores: DEFAULT_SCORES,
    isReachable: true,
    requests: [],
    photos: [],
    sockets: [],

    /** Answers with `{status, data, headers}`; null restores the default. */
    setResponse(operation, response) {
      responsesByOperation[operation] = response;
    },

    /** Holds requests until `resume()`. `received` resolves with the first one. */
    pauseOperation(operation) {
      const pause = {};
      pause.received = new Promise(resolve => (pause.onRequest = resolve));
      pause.resumed = new Promise(resolve => (pause.resume = resolve));
      pausesByOperation[operation] = pause;
      return pause;
    },

    createSocket(socketUrl, headers) {
      const socket = {
        url: socketUrl,
        headers,
        close: jest.fn(),
        emitEvent: event => socket.onmessage?.({ data: JSON.stringify(event) }),
      };
      server.sockets.push(socket);
      return socket;
    },
  };

  function deletePhotos(isMatch) {
    server.photos = server.photos.filter(photo => !isMatch(photo));
    return { status: 204 };
  }

  const defaultHandlers = {
    upload({ deviceId, scanId, zone }) {
      const remoteHandle = `obj_${server.requests.length}`;
      server.photos.push({ deviceId, scanId, zone, remoteHandle });
      return { status: 200, data: { remoteHandle } };
    },
    analyse({ body }) {
      const handles = server.photos.map(photo => photo.remoteHandle);
      return ZONES.every(zone => handles.includes(body.handles[zone]))
        ? createAnalysisResponse({ scores: server.scores })
        : createErrorResponse(404, { code: 'handle_not_found' });
    },
    delete: ({ scanId }) => deletePhotos(photo => photo.scanId === scanId),
    erase: ({ deviceId }) => deletePhotos(photo => photo.deviceId === deviceId),
  };

  handlersByUrl.set(url, async config => {
    const request = parseRequest(config);
    const { operation } = request;
    server.requests.push(request);
    pausesByOperation[operation]?.onRequest(request);
    await pausesByOperation[operation]?.resumed;
    if (!server.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response =
      responsesByOperation[operation] ?? defaultHandlers[operation](request);
    return { ...response };
  });

  return server;
}
