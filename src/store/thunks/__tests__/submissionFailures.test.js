import { createScan } from '../../../../test/factories';
import { createErrorResponse } from '../../../../test/fakes/createFakeServer';
import { setUpStore } from '../../../../test/launchStore';
import { selectScanById } from '../../slices/scansSlice';
import {
  keepRejectedPhoto,
  retryScan,
  submitPendingScans,
} from '../submission';

const scan = createScan({ id: 'scan', status: 'pending' });

const getScan = store => selectScanById(store.getState(), 'scan');

/** Submits `scan` once against `response`, after which the server works again. */
async function submitWithResponse(response) {
  const context = await setUpStore({ scans: [scan] });
  context.server.setResponse('analyse', response);
  await context.store.dispatch(submitPendingScans());
  context.server.setResponse('analyse', null);
  return context;
}

test('sends nothing while offline', async () => {
  const { store, server } = await setUpStore({
    scans: [scan],
    session: { isOnline: false },
  });

  await store.dispatch(submitPendingScans());

  expect(server.requests).toEqual([]);
});

test('leaves a scan pending, with no attempt, when the server is unreachable', async () => {
  const { store, server } = await setUpStore({ scans: [scan] });
  server.isReachable = false;

  await store.dispatch(retryScan('scan'));

  expect(getScan(store)).toMatchObject({ status: 'pending', attempts: 0 });
});

test.each([
  ['malformed JSON', { status: 200, data: '{"zones": [' }],
  ['status 400', createErrorResponse(400)],
  ['status 500', createErrorResponse(500)],
])('fails a scan, with one attempt, after %s', async (_name, response) => {
  const { store } = await submitWithResponse(response);

  expect(getScan(store)).toMatchObject({ status: 'failed', attempts: 1 });
});

test('does not send a failed scan again by itself', async () => {
  const { store } = await submitWithResponse(createErrorResponse(500));

  await store.dispatch(submitPendingScans());

  expect(getScan(store).status).toBe('failed');
});

test('retries without uploading the photos again', async () => {
  const { store, server } = await submitWithResponse(createErrorResponse(500));
  server.requests = [];

  await store.dispatch(retryScan('scan'));

  expect(server.requests).toMatchObject([{ operation: 'analyse' }]);
});

test('names the zone whose photo file is missing', async () => {
  const { store, services } = await setUpStore({ scans: [scan] });
  await services.files.remove(scan.photos.temples.path);

  await store.dispatch(submitPendingScans());

  expect(getScan(store).failure).toMatchObject({
    reason: 'photo_missing',
    zone: 'temples',
  });
});

describe('an unknown handle', () => {
  test('is uploaded again within the same attempt', async () => {
    const { store, server } = await submitWithResponse(
      createErrorResponse(500),
    );
    server.photos = [];

    await store.dispatch(retryScan('scan'));

    expect(getScan(store)).toMatchObject({ status: 'complete', attempts: 1 });
  });

  test('is uploaded again only once', async () => {
    const { server } = await submitWithResponse(createErrorResponse(404));

    expect(server.requests).toHaveLength(8);
  });
});

describe('after Retry-After: 20', () => {
  const response = createErrorResponse(429, {}, { 'retry-after': '20' });

  test.each([
    [19, 'failed'],
    [20, 'complete'],
  ])(
    'a retry %i seconds later leaves the scan %s',
    async (seconds, expectedStatus) => {
      const { store, services } = await submitWithResponse(response);
      services.clock.setNow(`2027-01-08T10:00:${seconds}`);

      await store.dispatch(retryScan('scan'));

      expect(getScan(store).status).toBe(expectedStatus);
    },
  );
});

describe('an unusable photo', () => {
  const rejection = { zone: 'crown', rejectionReason: 'blurred' };
  const response = createErrorResponse(422, {
    code: 'photo_unusable',
    ...rejection,
  });

  test('is recorded with its zone and reason', async () => {
    const { store } = await submitWithResponse(response);

    expect(getScan(store)).toMatchObject({
      failure: { reason: 'photo_unusable', ...rejection },
      rejectionCounts: { crown: 1 },
    });
  });

  test('skips the quality check once it is kept', async () => {
    const { store, server } = await submitWithResponse(response);

    await store.dispatch(keepRejectedPhoto('scan'));

    expect(server.requests.at(-1).body.skipQualityCheckZones).toEqual([
      'crown',
    ]);
  });

  test('makes only its own result less reliable', async () => {
    const { store } = await submitWithResponse(response);

    await store.dispatch(keepRejectedPhoto('scan'));

    expect(getScan(store).results).toMatchObject({
      hairline: { isLessReliable: false },
      crown: { isLessReliable: true },
    });
  });
});
