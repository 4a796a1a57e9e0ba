// An image with this URI fails to load, as a missing file does on a phone.
const MISSING_FILE_URI = 'data:,';

const isPersistent = path => !path.startsWith('temporary/');
const hasExtension = path => /\.\w+$/.test(path);
const getPrefix = directory => directory.replace(/\/?$/, '/');
const joinParts = parts => (parts.length === 1 ? parts[0] : new Blob(parts));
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
  // A file is a list of blobs, so that an append does not copy the earlier ones.
  const partsByPath = new Map();
  const urisByPath = new Map();
  for (const [path, blob] of await blobStore.entries()) {
    partsByPath.set(path, [blob]);
  }

  function listDescendants(directory) {
    // Searching every path for each file would make a restore quadratic.
    if (hasExtension(directory)) {
      return [];
    }
    const prefix = getPrefix(directory);
    return [...partsByPath.keys()].filter(path => path.startsWith(prefix));
  }

  function getBlob(path) {
    if (!partsByPath.has(path)) {
      throw new Error(`No file at path "${path}".`);
    }
    return joinParts(partsByPath.get(path));
  }

  function getUri(path) {
    if (!partsByPath.has(path)) {
      return MISSING_FILE_URI;
    }
    if (!urisByPath.has(path)) {
      urisByPath.set(path, blobUris.createUri(getBlob(path)));
    }
    return urisByPath.get(path);
  }

  function revokeUri(path) {
    blobUris.revokeUri(urisByPath.get(path));
    urisByPath.delete(path);
  }

  async function writeParts(path, parts) {
    if (isPersistent(path)) {
      await blobStore.set(path, joinParts(parts));
    }
    revokeUri(path);
    partsByPath.set(path, parts);
  }

  const writeBlob = (path, blob) => writeParts(path, [blob]);

  async function removeFile(path) {
    if (isPersistent(path)) {
      await blobStore.delete(path);
    }
    revokeUri(path);
    partsByPath.delete(path);
  }

  return {
    getBlob,
    writeBlob,
    getUri,
    exists: async path =>
      partsByPath.has(path) || listDescendants(path).length > 0,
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
      const parts = partsByPath.get(path) ?? [];
      parts.push(new Blob([bytes]));
      return writeParts(path, parts);
    },
    async move(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await removeFile(sourcePath);
    },
    async remove(path) {
      await Promise.all([path, ...listDescendants(path)].map(removeFile));
    },
    async removeAll() {
      await Promise.all([...partsByPath.keys()].map(removeFile));
    },
    readTemporaryBytes: async (uri, offset, byteCount) =>
      readBytes(blobUris.getBlob(uri).slice(offset, offset + byteCount)),
    removeTemporary: async uri => blobUris.revokeUri(uri),
  };
}
