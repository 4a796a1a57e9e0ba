import { readFileSync } from 'node:fs';
import {
  createBackupBytes,
  exportBackupBytes,
  ignoreProgress,
  stubPickedFile,
} from '../../../../test/backupFiles';
import { createPhoto, createScan } from '../../../../test/factories';
import { relaunchStore, setUpStore } from '../../../../test/launchStore';
import {
  createCheckIns,
  createTreatment,
} from '../../../../test/routineFactories';
import { selectAccess } from '../../selectors/access';
import { selectHistory } from '../../selectors/backup';
import { selectAllScans } from '../../slices/scansSlice';
import { connectionChanged } from '../../slices/sessionSlice';
import { restoreBackup } from '../../thunks/backup';
import { deleteScan } from '../../thunks/deletion';
import { syncWithServer } from '../../thunks/lifecycle';
import { stageBackup } from '../staging';

const backedUpScan = createScan({
  localDate: '2026-07-17',
  note: 'Après la coupe <b>💇</b>',
});
const currentScan = createScan();

async function restoreBytes({ store, services }, bytes) {
  const manifest = await stageBackup(
    services.files,
    stubPickedFile(services, bytes),
    ignoreProgress,
  );
  await store.dispatch(restoreBackup(manifest, ignoreProgress));
}

async function restoreBackedUpScan(app) {
  await restoreBytes(
    app,
    await createBackupBytes({ scans: [backedUpScan], hasPlus: true }),
  );
}

test('stores an identical history', async () => {
  const treatments = [createTreatment({ id: 'serum', name: '育毛剤 🌱' })];
  const source = await setUpStore({
    scans: [backedUpScan, createScan({ status: 'failed' })],
    treatments,
    checkIns: createCheckIns(treatments, '2027-01-01', '2027-01-07'),
    importedPhotos: [createPhoto({ zone: 'crown', localDate: '2025-03-01' })],
    settings: { scanWeekday: 2 },
  });
  const target = await setUpStore({ scans: [currentScan] });

  await restoreBytes(target, await exportBackupBytes(source));

  const { store } = await relaunchStore(target.services);
  expect(selectHistory(store.getState())).toEqual(
    selectHistory(source.store.getState()),
  );
});

test('restores a photo whose bytes contain ZIP signatures', async () => {
  const { path } = backedUpScan.photos.crown;
  const content = 'start PK\x03\x04 PK\x07\x08 PK\x01\x02 PK\x05\x06 end';
  const source = await setUpStore({ scans: [backedUpScan] });
  await source.services.files.writeText(path, content);
  const target = await setUpStore();

  await restoreBytes(target, await exportBackupBytes(source));

  expect(await target.services.files.readText(path)).toBe(content);
});

test('removes the photos of the replaced history', async () => {
  const app = await setUpStore({ scans: [currentScan] });

  await restoreBackedUpScan(app);

  expect(await app.services.files.exists(currentScan.photos.crown.path)).toBe(
    false,
  );
});

test('keeps a photo that both histories contain', async () => {
  const app = await setUpStore({ scans: [backedUpScan, currentScan] });

  await restoreBackedUpScan(app);

  expect(await app.services.files.exists(backedUpScan.photos.crown.path)).toBe(
    true,
  );
});

test('does not grant Whorl Plus', async () => {
  const app = await setUpStore();

  await restoreBackedUpScan(app);

  expect(selectAccess(app.store.getState()).hasPlus).toBe(false);
});

describe.each([
  ['moving a file', ({ files }) => jest.spyOn(files, 'move')],
  ['writing the state', ({ stateStorage }) => stateStorage.setMany],
])('after a failure while %s', (_step, getFailingMethod) => {
  let app;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    app = await setUpStore({ scans: [currentScan] });
    getFailingMethod(app.services).mockRejectedValue(new Error('ENOSPC'));
    await expect(restoreBackedUpScan(app)).rejects.toThrow('ENOSPC');
  });

  afterEach(() => getFailingMethod(app.services).mockResolvedValue());

  test('the running app has the old scans', () => {
    expect(selectAllScans(app.store.getState())).toEqual([currentScan]);
  });

  test('a relaunched app has the old scans', async () => {
    const { store } = await relaunchStore(app.services);

    expect(selectAllScans(store.getState())).toEqual([currentScan]);
  });

  test('the old photos exist', async () => {
    expect(await app.services.files.exists(currentScan.photos.crown.path)).toBe(
      true,
    );
  });

  test('no photo of the backup is among the old ones', async () => {
    expect(await app.services.files.listPaths('photos')).toHaveLength(3);
  });
});

test('a deletion that is still queued keeps the restored photos', async () => {
  const app = await setUpStore({
    scans: [backedUpScan],
    session: { isOnline: false },
  });
  await app.store.dispatch(deleteScan(backedUpScan.id));
  await restoreBackedUpScan(app);

  app.store.dispatch(connectionChanged(true));
  await app.store.dispatch(syncWithServer());

  expect(await app.services.files.listPaths('photos')).toHaveLength(3);
});

test.each(['upload', 'analyse'])(
  'a late %s response does not change the restored scans',
  async operation => {
    const app = await setUpStore({
      scans: [createScan({ status: 'pending' })],
    });
    const pause = app.server.pauseOperation(operation);
    const sync = app.store.dispatch(syncWithServer());
    await pause.received;
    await restoreBackedUpScan(app);

    pause.resume();
    await sync;

    expect(selectAllScans(app.store.getState())).toEqual([backedUpScan]);
  },
);

test('opens the version 1 fixture', async () => {
  const app = await setUpStore();

  await restoreBytes(app, readFileSync('test/fixtures/backup-v1.zip'));

  expect(selectHistory(app.store.getState())).toMatchObject({
    scans: [
      {
        localDate: '2026-07-17',
        note: 'First scan',
        results: { crown: { score: 50 } },
      },
    ],
    treatments: [{ name: 'Serum' }],
    checkIns: { '2027-01': { serum: '1111111' } },
    importedPhotos: [{ zone: 'crown', localDate: '2025-03-01' }],
    settings: { scanWeekday: 5 },
  });
  expect(app.services.files.contents.size).toBe(9);
});
