const STORAGE_URI = 'file:///storage/';

/**
 * Files in memory. `contents` maps each stored path to a Buffer, and
 * `temporaryContents` each camera or picker URI.
 *
 * @returns {import('../../src/services/types').Files}
 */
export function createFakeFiles() {
  const contents = new Map();
  const temporaryContents = new Map();

  function readBuffer(path, buffersByPath = contents) {
    if (!buffersByPath.has(path)) {
      throw new Error(`No such file: ${path}`);
    }
    return Buffer.from(buffersByPath.get(path));
  }

  const listSubtree = root =>
    [...contents.keys()].filter(
      path => path === root || path.startsWith(`${root}/`),
    );

  return {
    contents,
    temporaryContents,
    getUri: path => STORAGE_URI + path,
    exists: async path => listSubtree(path).length > 0,
    async listPaths(directory) {
      const segmentCount = directory.split('/').length + 1;
      const childPaths = listSubtree(directory).map(path =>
        path.split('/').slice(0, segmentCount).join('/'),
      );
      return [...new Set(childPaths)];
    },
    readBytes: async path => new Uint8Array(readBuffer(path)),
    readBase64: async path => readBuffer(path).toString('base64'),
    readText: async path => readBuffer(path).toString(),
    async writeText(path, text) {
      contents.set(path, Buffer.from(text));
    },
    async appendBytes(path, bytes) {
      const existingBytes = contents.get(path) ?? Buffer.alloc(0);
      contents.set(path, Buffer.concat([existingBytes, bytes]));
    },
    async move(sourcePath, destinationPath) {
      contents.set(destinationPath, readBuffer(sourcePath));
      contents.delete(sourcePath);
    },
    async remove(root) {
      listSubtree(root).forEach(path => contents.delete(path));
    },
    async removeAll() {
      contents.clear();
      temporaryContents.clear();
    },
    async readTemporaryBytes(uri, offset, byteCount) {
      const buffer = readBuffer(uri, temporaryContents);
      return new Uint8Array(buffer.subarray(offset, offset + byteCount));
    },
    async removeTemporary(uri) {
      temporaryContents.delete(uri);
    },
  };
}

/** Writes the photo files of scans from `createScan`, which a submission needs. */
export function writeScanFiles(files, scans) {
  for (const photo of scans.flatMap(scan => Object.values(scan.photos))) {
    files.contents.set(photo.path, Buffer.from(`photo ${photo.id}`));
    files.contents.set(
      photo.thumbnailPath,
      Buffer.from(`thumbnail ${photo.id}`),
    );
  }
}
