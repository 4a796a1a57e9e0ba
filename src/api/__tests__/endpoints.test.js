import {
  createAnalysisResponse,
  createErrorResponse,
} from '../../../test/fakes/createFakeServer';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createApiClient } from '../client';
import {
  analyseScan,
  deleteDeviceData,
  subscribeToAnalysis,
  uploadPhoto,
} from '../endpoints';

const UPLOAD = { scanId: 'scan', zone: 'crown', bytes: new Uint8Array([1]) };

function setUpClient(overrides) {
  const services = createFakeServices(overrides);
  const identity = { getDeviceId: async () => 'device-id' };
  return {
    client: createApiClient(services, identity),
    server: services.server,
  };
}

function analyseWithResponse(response) {
  const { client, server } = setUpClient();
  server.setResponse('analyse', response);
  return analyseScan(client, 'scan', {});
}

afterEach(() => {
  jest.useRealTimers();
});

describe('requests', () => {
  test('carry the device ID and the app version', async () => {
    const { client, server } = setUpClient();

    await deleteDeviceData(client);

    expect(server.requests[0].headers).toMatchObject({
      'X-Device-Id': 'device-id',
      'X-App-Version': '1.0.0',
    });
  });

  test('upload a photo as image/jpeg', async () => {
    const { client, server } = setUpClient();

    await uploadPhoto(client, UPLOAD);

    expect(server.requests[0].headers['Content-Type']).toBe('image/jpeg');
  });

  test('upload only the bytes of a view into a larger buffer', async () => {
    const { client, server } = setUpClient();
    const bytes = new Uint8Array([9, 1, 2, 9]).subarray(1, 3);

    await uploadPhoto(client, { ...UPLOAD, bytes });

    expect([...new Uint8Array(server.requests[0].body)]).toEqual([1, 2]);
  });

  test('open the socket with the device ID in a header, not in the URL', async () => {
    const { client, server } = setUpClient({ apiUrl: 'https://api.test' });

    await subscribeToAnalysis(client, 'scan', jest.fn());

    expect(server.sockets[0]).toMatchObject({
      url: 'wss://api.test/v1/scans/scan/events',
      headers: { 'X-Device-Id': 'device-id' },
    });
  });
});

describe('an analysis response', () => {
  const [hairline, crown] = createAnalysisResponse().data.zones;

  test.each([
    [140, 100],
    [-5, 0],
  ])('has a score of %i clamped to %i', async (score, expectedScore) => {
    const response = createAnalysisResponse({ scores: { hairline: score } });

    const { zones } = await analyseWithResponse(response);

    expect(zones[0].score).toBe(expectedScore);
  });

  test.each([
    ['malformed JSON', { status: 200, data: '{"zones": [' }],
    ['a fractional score', createAnalysisResponse({ scores: { crown: 54.5 } })],
    ['a textual score', createAnalysisResponse({ scores: { crown: '54' } })],
    ['a missing zone', createAnalysisResponse({ zones: [hairline, crown] })],
    [
      'a repeated zone',
      createAnalysisResponse({ zones: [hairline, crown, crown] }),
    ],
    [
      '4 observations',
      createAnalysisResponse({ zoneFields: { observations: [...'abcd'] } }),
    ],
  ])('is invalid with %s', async (_name, response) => {
    await expect(analyseWithResponse(response)).rejects.toMatchObject({
      reason: 'invalid_response',
    });
  });
});

describe('a failure', () => {
  test.each([
    [400, 'refused'],
    [429, 'busy'],
    [500, 'server_error'],
    [503, 'busy'],
  ])('with status %i has the reason %s', async (status, reason) => {
    await expect(
      analyseWithResponse(createErrorResponse(status)),
    ).rejects.toMatchObject({ reason });
  });

  test('with an unknown rejection reason still names the unusable photo', async () => {
    const response = createErrorResponse(422, {
      code: 'photo_unusable',
      zone: 'crown',
      rejectionReason: 'wet_hair',
    });

    await expect(analyseWithResponse(response)).rejects.toMatchObject({
      reason: 'photo_unusable',
      zone: 'crown',
    });
  });

  test('with the error page of a proxy is a server error', async () => {
    const response = { status: 502, data: '<h1>Bad Gateway</h1>' };

    await expect(analyseWithResponse(response)).rejects.toMatchObject({
      reason: 'server_error',
    });
  });

  test('without a response is unreachable', async () => {
    const { client, server } = setUpClient();
    server.isReachable = false;

    await expect(uploadPhoto(client, UPLOAD)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('is a timeout after 30 seconds, and not before', async () => {
    jest.useFakeTimers();
    const { client, server } = setUpClient();
    const onError = jest.fn();
    server.pauseOperation('upload');
    uploadPhoto(client, UPLOAD).catch(error => onError(error.reason));

    await jest.advanceTimersByTimeAsync(29_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith('timeout');
  });
});
