import { buf as calculateCrc } from 'crc-32';
import { Zip, deflateSync } from 'fflate';
import { assertByteCount, MAX_BACKUP_BYTE_COUNT } from './format';

const DEFLATE_METHOD = 8;

/** Appends a ZIP archive to `path`, holding one entry in memory at a time. */
export function createZipWriter(files, path) {
  const chunks = [];
  let writtenByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  async function writeChunks() {
    for (const chunk of chunks.splice(0)) {
      writtenByteCount += chunk.length;
      assertByteCount(path, writtenByteCount, MAX_BACKUP_BYTE_COUNT);
      await files.appendBytes(path, chunk);
    }
  }

  return {
    // `Zip` retains every entry object, and a `ZipDeflate` would keep its buffers.
    addEntry(filename, bytes) {
      const entry = {
        filename,
        size: bytes.length,
        crc: calculateCrc(bytes),
        compression: DEFLATE_METHOD,
      };
      const level = filename.endsWith('.jpg') ? 0 : 1;
      zip.add(entry);
      entry.ondata(null, deflateSync(bytes, { level }), true);
      return writeChunks();
    },
    close() {
      zip.end();
      return writeChunks();
    },
  };
}
