import { createScan } from '../../../../test/factories';
import { createWeeklyScans } from '../../../../test/historyFactories';
import { relaunchStore, setUpStore } from '../../../../test/launchStore';
import { selectNeedsSync } from '../../selectors/sync';
import { selectAllScans } from '../../slices/scansSlice';
import { connectionChanged } from '../../slices/sessionSlice';
import { deleteScan } from '../deletion';
import { syncWithServer } from '../lifecycle';

const scans = [createScan({ id: 'scan', status: 'pending' })];

async function setUpSentScan() {
  const context = await setUpStore({ scans });
  await context.store.dispatch(syncWithServer());
  context.store.dispatch(connectionChanged(false));
  return context;
}

test('removes a scan and its files while offline', async () => {
  const { store, services } = await setUpSentScan();

  await store.dispatch(deleteScan('scan'));

  expect(selectAllScans(store.getState())).toEqual([]);
  expect(services.files.contents.size).toBe(0);
});

test('deletes the server copy at a later launch', async () => {
  const { store, server, services } = await setUpSentScan();
  await store.dispatch(deleteScan('scan'));
  const relaunched = await relaunchStore(services);
  expect(server.photos).toHaveLength(3);

  await relaunched.store.dispatch(syncWithServer());

  expect(server.photos).toEqual([]);
});

test('keeps a deletion queued while the server is unreachable', async () => {
  const { store, server } = await setUpStore({ scans });
  server.isReachable = false;

  await store.dispatch(deleteScan('scan'));
  await store.dispatch(syncWithServer());

  expect(selectNeedsSync(store.getState())).toBe(true);
});

test('continues with the next deletion after a refusal', async () => {
  const pendingDeletions = ['first', 'second'].map(scanId => ({
    scanId,
    paths: [],
  }));
  const { store, server } = await setUpStore({ device: { pendingDeletions } });
  server.setResponse('delete', { status: 422 });

  await store.dispatch(syncWithServer());

  expect(server.requests.at(-1).scanId).toBe('second');
});

test('removes the files that an interrupted deletion left', async () => {
  const { store, services } = await setUpSentScan();
  jest
    .spyOn(services.files, 'remove')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(store.dispatch(deleteScan('scan'))).rejects.toThrow();
  const relaunched = await relaunchStore(services);

  await relaunched.store.dispatch(syncWithServer());

  expect(services.files.contents.size).toBe(0);
});

test('leaves nothing on the server when an upload was in flight', async () => {
  const { store, server } = await setUpStore({ scans });
  const upload = server.pauseOperation('upload');
  const sync = store.dispatch(syncWithServer());
  await upload.received;

  await store.dispatch(deleteScan('scan'));
  upload.resume();
  await sync;

  expect(server.photos).toEqual([]);
});

test('the next scan starts the hairstyle of a deleted scan', async () => {
  const { store } = await setUpStore({
    scans: createWeeklyScans(4, index => ({ startsHairstyle: index === 1 })),
  });

  await store.dispatch(deleteScan('scan-2'));

  expect(selectAllScans(store.getState())).toMatchObject([
    { id: 'scan-1', startsHairstyle: false },
    { id: 'scan-3', startsHairstyle: true },
    { id: 'scan-4', startsHairstyle: false },
  ]);
});
