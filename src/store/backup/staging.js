import { runSequentially } from '../../utils/runSequentially';
import { listHistoryPaths } from './format';
import { openBackup } from './openBackup';

const STAGING_DIRECTORY = 'temporary/restore';
const HISTORY_DIRECTORIES = ['photos', 'thumbnails', 'coverage'];

function listArchivedPaths({ history, missingPaths }) {
  const missingPathSet = new Set(missingPaths);
  return listHistoryPaths(history).filter(path => !missingPathSet.has(path));
}

/**
 * Validates a whole backup while extracting it beside the current history,
 * which it does not touch. Resolves with the manifest.
 */
export async function stageBackup(files, file, onProgress) {
  await removeStagedFiles(files);
  const { manifest, readFile } = await openBackup(files, file);
  const paths = listArchivedPaths(manifest);
  try {
    await runSequentially(paths, onProgress, async path => {
      await files.appendBytes(
        `${STAGING_DIRECTORY}/${path}`,
        await readFile(path),
      );
    });
  } catch (error) {
    await removeStagedFiles(files);
    throw error;
  }
  return manifest;
}

/** A path names one immutable photo, so a file that already exists is kept. */
export async function installStagedFiles(files, manifest, onProgress) {
  const paths = listArchivedPaths(manifest);
  await runSequentially(paths, onProgress, async path => {
    if (!(await files.exists(path))) {
      await files.move(`${STAGING_DIRECTORY}/${path}`, path);
    }
  });
}

export function removeStagedFiles(files) {
  return files.remove(STAGING_DIRECTORY);
}

export async function removeUnreferencedFiles(files, history) {
  const referencedPaths = new Set(listHistoryPaths(history));
  for (const directory of HISTORY_DIRECTORIES) {
    for (const path of await files.listPaths(directory)) {
      if (!referencedPaths.has(path)) {
        await files.remove(path);
      }
    }
  }
}
