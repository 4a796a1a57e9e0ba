/**
 * Reads ZIP entries through the archive's central directory. fflate's streaming
 * `Unzip` instead searches entry data for 4-byte signatures, which hundreds of
 * megabytes of JPEG data can contain by chance, and it verifies no checksum.
 * Field offsets are those of the ZIP specification (APPNOTE 4.3.7, 4.3.12, 4.3.16).
 */
import { buf as calculateCrc } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';
import { assertByteCount, BackupError, MAX_ENTRY_BYTE_COUNT } from './format';
import { applyZip64Fields, readZip64DirectoryRange } from './zip64';

const LOCAL_HEADER_SIGNATURE = 'PK\x03\x04';
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const LOCAL_HEADER_LENGTH = 30;
const DIRECTORY_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const STORED_METHOD = 0;

const decodeLatin1 = bytes => strFromU8(bytes, true);
const createView = (bytes, offset = 0) =>
  new DataView(bytes.buffer, bytes.byteOffset + offset, bytes.length - offset);

/** Runs `parse` on untrusted content and reports any exception as a corrupt file. */
export function parseContent(name, parse) {
  try {
    return parse();
  } catch (error) {
    throw new BackupError('corrupt', `Invalid ${name}: ${error.message}`);
  }
}

/** @param {{uri: string, byteCount: number}} file */
export async function listZipEntries(files, { uri, byteCount }) {
  const signature = await files.readTemporaryBytes(
    uri,
    0,
    LOCAL_HEADER_SIGNATURE.length,
  );
  if (decodeLatin1(signature) !== LOCAL_HEADER_SIGNATURE) {
    throw new BackupError(
      byteCount === 0 ? 'truncated' : 'unrecognised',
      'The file has no ZIP signature',
    );
  }

  const tailLength = Math.min(
    byteCount,
    END_RECORD_LENGTH + MAX_COMMENT_LENGTH,
  );
  const tail = await files.readTemporaryBytes(
    uri,
    byteCount - tailLength,
    tailLength,
  );
  const endRecordOffset = decodeLatin1(tail).lastIndexOf(
    END_RECORD_SIGNATURE,
    tailLength - END_RECORD_LENGTH,
  );
  if (endRecordOffset === -1) {
    throw new BackupError(
      'truncated',
      'The file has no end of central directory record',
    );
  }

  const { directoryLength, directoryOffset } = readDirectoryRange(
    createView(tail),
    endRecordOffset,
  );
  assertByteCount(
    'The central directory',
    directoryLength,
    MAX_ENTRY_BYTE_COUNT,
  );
  const directory = await files.readTemporaryBytes(
    uri,
    directoryOffset,
    directoryLength,
  );
  return parseContent('central directory', () => parseDirectory(directory));
}

function readDirectoryRange(tail, endRecordOffset) {
  return (
    readZip64DirectoryRange(tail, endRecordOffset) ?? {
      directoryLength: tail.getUint32(endRecordOffset + 12, true),
      directoryOffset: tail.getUint32(endRecordOffset + 16, true),
    }
  );
}

function parseDirectory(directory) {
  const entries = [];
  let offset = 0;
  while (offset < directory.length) {
    const header = createView(directory, offset);
    const nameStart = offset + DIRECTORY_HEADER_LENGTH;
    const nameEnd = nameStart + header.getUint16(28, true);
    const extraFieldLength = header.getUint16(30, true);
    const commentLength = header.getUint16(32, true);
    const entry = {
      // Windows PowerShell separates directories with a backslash.
      name: decodeLatin1(directory.subarray(nameStart, nameEnd)).replaceAll(
        '\\',
        '/',
      ),
      isEncrypted: header.getUint16(8, true) % 2 === 1,
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    entries.push(applyZip64Fields(entry, createView(directory, nameEnd)));
    offset = nameEnd + extraFieldLength + commentLength;
  }
  return entries;
}

/** Resolves with the entry's content after verifying its checksum. */
export async function readZipEntry(files, { uri }, entry) {
  const { name, byteCount, compressedByteCount, headerOffset } = entry;
  if (entry.isEncrypted) {
    throw new BackupError('encrypted', `${name} is encrypted`);
  }
  assertByteCount(
    name,
    Math.max(byteCount, compressedByteCount),
    MAX_ENTRY_BYTE_COUNT,
  );

  const header = createView(
    await files.readTemporaryBytes(uri, headerOffset, LOCAL_HEADER_LENGTH),
  );
  const nameAndExtraLength = parseContent(
    name,
    () => header.getUint16(26, true) + header.getUint16(28, true),
  );
  const dataOffset = headerOffset + LOCAL_HEADER_LENGTH + nameAndExtraLength;
  const data = await files.readTemporaryBytes(
    uri,
    dataOffset,
    compressedByteCount,
  );

  // The fixed output buffer bounds memory whatever the data expands to.
  const bytes =
    entry.method === STORED_METHOD
      ? data
      : parseContent(name, () =>
          inflateSync(data, { out: new Uint8Array(byteCount) }),
        );
  if (calculateCrc(bytes) !== entry.crc) {
    throw new BackupError('corrupt', `${name} does not match its CRC-32`);
  }
  return bytes;
}
