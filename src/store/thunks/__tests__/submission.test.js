import { createScan } from '../../../../test/factories';
import { createAnalysisResponse } from '../../../../test/fakes/createFakeServer';
import { relaunchStore, setUpStore } from '../../../../test/launchStore';
import { selectScanById } from '../../slices/scansSlice';
import {
  selectSubmissionProgress,
  selectToast,
} from '../../slices/sessionSlice';
import { flushState } from '../persistence';
import { submitPendingScans } from '../submission';

const scan = createScan({ id: 'scan', status: 'pending' });

const getScan = store => selectScanById(store.getState(), 'scan');

test('completes a scan with the scores from the server', async () => {
  const { store, server } = await setUpStore({ scans: [scan] });
  server.scores = { hairline: 61, crown: 54, temples: 47 };

  await store.dispatch(submitPendingScans());

  expect(getScan(store)).toMatchObject({
    status: 'complete',
    modelVersion: 'test-model-1',
    results: {
      hairline: { score: 61 },
      crown: { score: 54 },
      temples: { score: 47 },
    },
  });
});

test('stores a coverage map in a file', async () => {
  const { store, server, services } = await setUpStore({ scans: [scan] });
  const coverageMap = {
    boundingBox: { x: 0, y: 0, width: 1, height: 1 },
    columnCount: 1,
    rowCount: 1,
    coverage: [54],
    zoneWeights: [100],
  };
  server.setResponse(
    'analyse',
    createAnalysisResponse({ zoneFields: { coverageMap } }),
  );

  await store.dispatch(submitPendingScans());

  const { coverageMapPath } = getScan(store).results.crown;
  expect(JSON.parse(await services.files.readText(coverageMapPath))).toEqual(
    coverageMap,
  );
});

test('sends the oldest scan first, one at a time', async () => {
  const olderScan = createScan({
    id: 'older',
    status: 'pending',
    localDate: '2027-01-01',
  });
  const { store, server } = await setUpStore({ scans: [scan, olderScan] });

  await Promise.all([
    store.dispatch(submitPendingScans()),
    store.dispatch(submitPendingScans()),
  ]);

  expect(server.requests.map(request => request.scanId)).toEqual([
    ...Array(4).fill('older'),
    ...Array(4).fill('scan'),
  ]);
});

test('sends the scores of the scan taken before, not of a later one', async () => {
  const scans = [
    createScan({
      localDate: '2027-01-01',
      scores: { crown: 41 },
      modelVersion: 'older',
    }),
    scan,
    createScan({ localDate: '2027-01-15', scores: { crown: 70 } }),
  ];
  const { store, server } = await setUpStore({ scans });

  await store.dispatch(submitPendingScans());

  expect(server.requests.at(-1).body).toMatchObject({
    previousScores: { crown: 41 },
    previousModelVersion: 'older',
  });
});

test('completes a scan whose entitlement lapsed after capture', async () => {
  const scans = [createScan({ localDate: '2027-01-01' }), scan];
  const { store } = await setUpStore({ scans, hasPlus: false });

  await store.dispatch(submitPendingScans());

  expect(getScan(store).status).toBe('complete');
});

test('completes a scan that was analysing when the app was killed', async () => {
  const { store, server, services } = await setUpStore({ scans: [scan] });
  const interruptedAnalysis = server.pauseOperation('analyse');
  const submission = store.dispatch(submitPendingScans());
  await interruptedAnalysis.received;
  await store.dispatch(flushState());
  const relaunched = await relaunchStore(services);
  interruptedAnalysis.resume();
  await submission;

  await relaunched.store.dispatch(submitPendingScans());

  expect(getScan(relaunched.store).status).toBe('complete');
});

test('returns an interrupted scan to pending while offline', async () => {
  const { store } = await setUpStore({
    scans: [{ ...scan, status: 'analysing' }],
    session: { isOnline: false },
  });

  await store.dispatch(submitPendingScans());

  expect(getScan(store).status).toBe('pending');
});

test('reports the zones that the socket says are analysed', async () => {
  const { store, server } = await setUpStore({ scans: [scan] });
  const analysis = server.pauseOperation('analyse');
  const submission = store.dispatch(submitPendingScans());
  await analysis.received;

  server.sockets[0].emitEvent({ status: 'running', completedZones: ['crown'] });

  expect(selectSubmissionProgress(store.getState())).toEqual({
    scanId: 'scan',
    phase: 'analysing',
    completedZones: ['crown'],
  });
  analysis.resume();
  await submission;
});

test('closes the socket after the analysis', async () => {
  const { store, server } = await setUpStore({ scans: [scan] });

  await store.dispatch(submitPendingScans());

  expect(server.sockets[0].close).toHaveBeenCalledTimes(1);
});

test('shows a toast when a scan that had to wait completes', async () => {
  const { store } = await setUpStore({ scans: [scan] });

  await store.dispatch(submitPendingScans());

  expect(selectToast(store.getState()).message).toBe(
    'Your scan was sent and your scores are ready.',
  );
});

test('shows no toast for the scan that the user is watching', async () => {
  const { store } = await setUpStore({ scans: [scan] });

  await store.dispatch(submitPendingScans({ foregroundScanId: 'scan' }));

  expect(selectToast(store.getState())).toBeNull();
});
