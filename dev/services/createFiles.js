// An image with this URI fails to load, as a missing file does on a phone.
const MISSING_FILE_URI = 'data:,';

const isPersistent = path => !path.startsWith('temporary/');
const getPrefix = directory => directory.replace(/\/?$/, '/');
const readBytes = async blob => new Uint8Array(await blob.arrayBuffer());

const encodeBase64 = bytes =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

/**
 * Loads every stored blob first, because `getUri` is synchronous. The result
 * also has `getBlob` and `writeBlob`, for the stand-ins that handle files.
 *
 * @param {object} dependencies
 * @param {{entries: Function, set: Function, delete: Function}} dependencies.blobStore A `Map`, or an asynchronous equivalent.
 * @param {ReturnType<import('./createBlobUris').createBlobUris>} dependencies.blobUris
 * @returns {Promise<import('../../src/services/types').Files>}
 */
export async function createFiles({ blobStore, blobUris }) {
  const urisByPath = new Map();
  for (const [path, blob] of await blobStore.entries()) {
    urisByPath.set(path, blobUris.createUri(blob));
  }

  const listDescendants = directory =>
    [...urisByPath.keys()].filter(path =>
      path.startsWith(getPrefix(directory)),
    );

  function getBlob(path) {
    if (!urisByPath.has(path)) {
      throw new Error(`No file at path "${path}".`);
    }
    return blobUris.getBlob(urisByPath.get(path));
  }

  async function writeBlob(path, blob) {
    if (isPersistent(path)) {
      await blobStore.set(path, blob);
    }
    blobUris.revokeUri(urisByPath.get(path));
    urisByPath.set(path, blobUris.createUri(blob));
  }

  async function removeFile(path) {
    await blobStore.delete(path);
    blobUris.revokeUri(urisByPath.get(path));
    urisByPath.delete(path);
  }

  return {
    getBlob,
    writeBlob,
    getUri: path => urisByPath.get(path) ?? MISSING_FILE_URI,
    exists: async path =>
      urisByPath.has(path) || listDescendants(path).length > 0,
    async listPaths(directory) {
      const prefix = getPrefix(directory);
      const childPaths = listDescendants(directory).map(
        path => prefix + path.slice(prefix.length).split('/')[0],
      );
      return [...new Set(childPaths)];
    },
    readBytes: async path => readBytes(getBlob(path)),
    readBase64: async path => encodeBase64(await readBytes(getBlob(path))),
    readText: async path => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    appendBytes(path, bytes) {
      const parts = urisByPath.has(path) ? [getBlob(path), bytes] : [bytes];
      return writeBlob(path, new Blob(parts));
    },
    async move(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await removeFile(sourcePath);
    },
    async remove(path) {
      await Promise.all([path, ...listDescendants(path)].map(removeFile));
    },
    async removeAll() {
      await Promise.all([...urisByPath.keys()].map(removeFile));
    },
    readTemporaryBytes: async (uri, offset, byteCount) =>
      readBytes(blobUris.getBlob(uri).slice(offset, offset + byteCount)),
    removeTemporary: async uri => blobUris.revokeUri(uri),
  };
}
