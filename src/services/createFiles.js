import {
  appendFile,
  CachesDirectoryPath,
  exists,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import {
  convertPathToUri,
  convertUriToPath,
  preparePath,
  removeIfPresent,
  resolvePath,
  STORAGE_DIRECTORY,
} from './fileSystem';

// iOS keeps its own caches beside the app's, and can refuse to remove them.
const SYSTEM_CACHE_PREFIX = 'com.apple.';

const readBase64 = path => readFile(resolvePath(path), 'base64');

async function listEntries(absolutePath) {
  return (await exists(absolutePath)) ? readDir(absolutePath) : [];
}

async function listPaths(directory) {
  const entries = await listEntries(resolvePath(directory));
  return entries.map(({ name }) => `${directory}/${name}`);
}

async function removeAll() {
  await removeIfPresent(STORAGE_DIRECTORY);
  // The camera, pickers, resizer and PDF printer write here under generated names.
  for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    for (const { name, path } of await listEntries(directory)) {
      if (!name.startsWith(SYSTEM_CACHE_PREFIX)) {
        await removeIfPresent(path);
      }
    }
  }
}

async function readTemporaryBytes(uri, offset, byteCount) {
  const absolutePath = convertUriToPath(uri);
  const { size } = await stat(absolutePath);
  const length = Math.min(byteCount, size - offset);
  // iOS reads the whole file for a length of 0, and Android rejects at the end of a file.
  if (length <= 0) {
    return new Uint8Array();
  }
  return toByteArray(await read(absolutePath, length, offset, 'base64'));
}

/** @returns {import('./types').Files} */
export function createFiles() {
  return {
    getUri: path => convertPathToUri(resolvePath(path)),
    exists: path => exists(resolvePath(path)),
    listPaths,
    readBytes: async path => toByteArray(await readBase64(path)),
    readBase64,
    readText: path => readFile(resolvePath(path), 'utf8'),
    async writeText(path, text) {
      await writeFile(await preparePath(path), text, 'utf8');
    },
    async appendBytes(path, bytes) {
      await appendFile(await preparePath(path), fromByteArray(bytes), 'base64');
    },
    async move(sourcePath, destinationPath) {
      await moveFile(
        resolvePath(sourcePath),
        await preparePath(destinationPath),
      );
    },
    remove: path => removeIfPresent(resolvePath(path)),
    removeAll,
    readTemporaryBytes,
    removeTemporary: uri => removeIfPresent(convertUriToPath(uri)),
  };
}
