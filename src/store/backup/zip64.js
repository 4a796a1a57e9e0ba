/**
 * The Zip64 extensions, which some archivers write for a file of any size.
 * Field offsets are those of APPNOTE 4.3.14, 4.3.15 and 4.5.3.
 */
const END_RECORD_SIGNATURE = 0x06064b50;
const END_RECORD_AND_LOCATOR_LENGTH = 76;
const EXTRA_FIELD_ID = 1;
const EXTRA_FIELD_HEADER_LENGTH = 4;
const OVERFLOW_MARKER = 0xffffffff;
const ENTRY_FIELD_NAMES = ['byteCount', 'compressedByteCount', 'headerOffset'];

const readUint64 = (view, offset) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

/** Null when no Zip64 end record precedes the ordinary one at `endRecordOffset`. */
export function readZip64DirectoryRange(tail, endRecordOffset) {
  const offset = endRecordOffset - END_RECORD_AND_LOCATOR_LENGTH;
  if (offset < 0 || tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) {
    return null;
  }
  return {
    directoryLength: readUint64(tail, offset + 40),
    directoryOffset: readUint64(tail, offset + 48),
  };
}

/** Returns `entry` with each overflow marker replaced by its value in `extraFields`. */
export function applyZip64Fields(entry, extraFields) {
  const names = ENTRY_FIELD_NAMES.filter(
    name => entry[name] === OVERFLOW_MARKER,
  );
  if (names.length === 0) {
    return entry;
  }
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== EXTRA_FIELD_ID) {
    offset +=
      EXTRA_FIELD_HEADER_LENGTH + extraFields.getUint16(offset + 2, true);
  }
  const values = names.map((name, index) => [
    name,
    readUint64(extraFields, offset + EXTRA_FIELD_HEADER_LENGTH + 8 * index),
  ]);
  return { ...entry, ...Object.fromEntries(values) };
}
