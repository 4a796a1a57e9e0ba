import { strFromU8 } from 'fflate';
import { zCoverageMap } from '../../api/generated/schemas';
import {
  assertByteCount,
  BACKUP_VERSION,
  BackupError,
  MANIFEST_NAME,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
} from './format';
import { listZipEntries, parseContent, readZipEntry } from './zipReader';

const parseJson = bytes => JSON.parse(strFromU8(bytes));

/** Resolves with a backup's validated manifest and a reader of its validated files. */
export async function openBackup(files, file) {
  assertByteCount('The file', file.byteCount, MAX_BACKUP_BYTE_COUNT);
  const entries = await listZipEntries(files, file);

  // Zipping an extracted backup again puts its files under a directory.
  const manifestEntry = entries.find(
    ({ name }) => name.split('/').at(-1) === MANIFEST_NAME,
  );
  if (!manifestEntry) {
    throw new BackupError(
      'unrecognised',
      `The archive has no ${MANIFEST_NAME}`,
    );
  }
  const rootPrefix = manifestEntry.name.slice(0, -MANIFEST_NAME.length);
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));
  const extractedByteCount = entries.reduce(
    (sum, entry) => sum + entry.byteCount,
    0,
  );
  assertByteCount(
    'The extracted archive',
    extractedByteCount,
    MAX_BACKUP_BYTE_COUNT,
  );

  async function readFile(path) {
    const entry = entriesByName.get(rootPrefix + path);
    if (!entry) {
      throw new BackupError('truncated', `The archive has no ${path}`);
    }
    const bytes = await readZipEntry(files, file, entry);
    if (path.startsWith('coverage/')) {
      parseContent(path, () => zCoverageMap.parse(parseJson(bytes)));
    }
    return bytes;
  }

  const manifest = parseManifest(
    await readZipEntry(files, file, manifestEntry),
  );
  return { manifest, readFile };
}

function parseManifest(bytes) {
  const manifest = parseContent(MANIFEST_NAME, () => parseJson(bytes));
  if (manifest?.version > BACKUP_VERSION) {
    throw new BackupError(
      'newer',
      `Backup version ${manifest.version} is newer than ${BACKUP_VERSION}`,
    );
  }
  return parseContent(MANIFEST_NAME, () => manifestSchema.parse(manifest));
}
