import { strToU8 } from 'fflate';
import { runSequentially } from '../../utils/runSequentially';
import { BACKUP_VERSION, listHistoryPaths, MANIFEST_NAME } from './format';
import { createZipWriter } from './zipWriter';

const BACKUP_DIRECTORY = 'temporary/backup';

/** Writes a backup file and resolves with its path. `onProgress` receives a percentage. */
export async function writeBackup(
  files,
  { history, localDate, disclaimerAcceptedAt },
  onProgress,
) {
  // The previous file stays until now because a share target can read it late.
  await files.remove(BACKUP_DIRECTORY);
  const backupPath = `${BACKUP_DIRECTORY}/whorl-backup-${localDate}.zip`;
  const zipWriter = createZipWriter(files, backupPath);
  const paths = listHistoryPaths(history);
  const missingPaths = [];

  try {
    await runSequentially(paths, onProgress, async path => {
      if (await files.exists(path)) {
        await zipWriter.addEntry(path, await files.readBytes(path));
      } else {
        missingPaths.push(path);
      }
    });
    const manifest = {
      version: BACKUP_VERSION,
      localDate,
      disclaimerAcceptedAt,
      missingPaths,
      history,
    };
    await zipWriter.addEntry(MANIFEST_NAME, strToU8(JSON.stringify(manifest)));
    await zipWriter.close();
  } catch (error) {
    await files.remove(BACKUP_DIRECTORY);
    throw error;
  }
  return backupPath;
}
