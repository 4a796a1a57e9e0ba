import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// Android's document directory also holds other libraries' data.
export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/history`;

/** Backups omit the cache directory, and Android can share files only from it. */
export function resolvePath(path) {
  const isTemporary = path.split('/')[0] === 'temporary';
  return `${isTemporary ? CachesDirectoryPath : STORAGE_DIRECTORY}/${path}`;
}

/** Creates the parent directory of `path`, and resolves with its absolute path. */
export async function preparePath(path) {
  const absolutePath = resolvePath(path);
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export function convertPathToUri(absolutePath) {
  return `file://${encodeURI(absolutePath)}`;
}

/** react-native-fs accepts a `file://` URI but does not percent-decode it. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** `unlink` rejects for a missing file. */
export async function removeIfPresent(absolutePath) {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** Moves a library's output file to `path`. A failure leaves no copy behind. */
export async function storeOutputFile(outputPath, path) {
  try {
    const destinationPath = await preparePath(path);
    // iOS does not move over an existing file.
    await removeIfPresent(destinationPath);
    await moveFile(outputPath, destinationPath);
  } catch (error) {
    await removeIfPresent(outputPath);
    throw error;
  }
}
