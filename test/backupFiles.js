import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportBackup } from '../src/store/thunks/backup';
import { setUpStore } from './launchStore';

const MANIFEST_NAME = 'whorl-backup.json';

export const ignoreProgress = () => {};

/** Exports a backup from a store of `setUpStore` and returns the shared file's bytes. */
export async function exportBackupBytes({ store, services }) {
  await store.dispatch(exportBackup(ignoreProgress));
  const [path] = services.sharing.shareFile.mock.lastCall;
  return services.files.readBytes(path);
}

export async function createBackupBytes(stateOptions) {
  return exportBackupBytes(await setUpStore(stateOptions));
}

/** Makes the document picker return `bytes`, and returns the picked file. */
export function stubPickedFile({ documentPicker, files }, bytes) {
  const file = {
    uri: 'file:///picked.zip',
    name: 'picked.zip',
    byteCount: bytes.length,
  };
  files.temporaryContents.set(file.uri, Buffer.from(bytes));
  documentPicker.pickFile.mockResolvedValue(file);
  return file;
}

export function parseBackupManifest(backupBytes) {
  return JSON.parse(strFromU8(unzipSync(backupBytes)[MANIFEST_NAME]));
}

export function editManifest(backupBytes, mutateManifest) {
  const manifest = parseBackupManifest(backupBytes);
  mutateManifest(manifest);
  return zipSync({
    ...unzipSync(backupBytes),
    [MANIFEST_NAME]: new Uint8Array(strToU8(JSON.stringify(manifest))),
  });
}
