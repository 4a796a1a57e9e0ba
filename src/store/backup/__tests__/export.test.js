import { unzipSync } from 'fflate';
import {
  createBackupBytes,
  exportBackupBytes,
  ignoreProgress,
  parseBackupManifest,
} from '../../../../test/backupFiles';
import { createPhoto, createScan } from '../../../../test/factories';
import { setUpStore } from '../../../../test/launchStore';
import { selectLastBackupDate } from '../../slices/backupSlice';
import { exportBackup } from '../../thunks/backup';

const photo = createPhoto({ id: 'first', remoteHandle: null });
const scan = createScan({ status: 'capturing', photos: { hairline: photo } });

test('archives each photo, its thumbnail and the manifest', async () => {
  const bytes = await createBackupBytes({ scans: [scan] });

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'photos/first.jpg',
    'thumbnails/first.jpg',
    'whorl-backup.json',
  ]);
});

test('omits the device and the entitlement', async () => {
  const { history, ...metadata } = parseBackupManifest(
    await createBackupBytes({ hasPlus: true }),
  );

  expect(Object.keys(metadata)).toEqual([
    'version',
    'localDate',
    'disclaimerAcceptedAt',
    'missingPaths',
  ]);
  expect(Object.keys(history)).toEqual([
    'settings',
    'scans',
    'treatments',
    'checkIns',
    'importedPhotos',
  ]);
});

test('lists a file that is missing from the phone instead of failing', async () => {
  const app = await setUpStore({ scans: [scan] });
  await app.services.files.remove(photo.path);

  const { missingPaths } = parseBackupManifest(await exportBackupBytes(app));

  expect(missingPaths).toEqual(['photos/first.jpg']);
});

test('records the date of a shared backup', async () => {
  const { store } = await setUpStore();

  await store.dispatch(exportBackup(ignoreProgress));

  expect(selectLastBackupDate(store.getState())).toBe('2027-01-08');
});

test('records no date when the share sheet is cancelled', async () => {
  const { store, services } = await setUpStore();
  services.sharing.shareFile.mockResolvedValue(false);

  await store.dispatch(exportBackup(ignoreProgress));

  expect(selectLastBackupDate(store.getState())).toBeNull();
});

test('removes the partial file after a failure', async () => {
  const { store, services } = await setUpStore({ scans: [scan] });
  jest
    .spyOn(services.files, 'readBytes')
    .mockResolvedValueOnce(new Uint8Array(8))
    .mockRejectedValue(new Error('EIO'));

  await expect(store.dispatch(exportBackup(ignoreProgress))).rejects.toThrow(
    'EIO',
  );

  expect(await services.files.exists('temporary')).toBe(false);
});
