import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import {
  createBackupBytes,
  editManifest,
  ignoreProgress,
  stubPickedFile,
} from '../../../../test/backupFiles';
import { createScan } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { stageBackup } from '../staging';

const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';
const scan = createScan();
let backupBytes;
let services;

beforeEach(async () => {
  backupBytes = await createBackupBytes({ scans: [scan] });
  services = createFakeServices();
});

function stageBytes(bytes, fileOverrides) {
  const file = { ...stubPickedFile(services, bytes), ...fileOverrides };
  return stageBackup(services.files, file, ignoreProgress);
}

function renameEntries(getName) {
  const entries = Object.entries(unzipSync(backupBytes));
  return Object.fromEntries(
    entries.map(([name, bytes]) => [getName(name), bytes]),
  );
}

function removeEntry(name) {
  const entries = unzipSync(backupBytes);
  delete entries[name];
  return zipSync(entries);
}

test('accepts a backup that macOS zipped again', async () => {
  const bytes = zipSync({
    '__MACOSX/Sauvegarde été/._whorl-backup.json': new Uint8Array(4),
    'Sauvegarde été/.DS_Store': new Uint8Array(4),
    ...renameEntries(name => `Sauvegarde été/${name}`),
  });

  expect((await stageBytes(bytes)).history.scans).toEqual([scan]);
});

test('accepts the backslash separators of Windows', async () => {
  const bytes = zipSync(
    renameEntries(name => `backup\\${name.replace('/', '\\')}`),
  );

  expect((await stageBytes(bytes)).history.scans).toEqual([scan]);
});

test('accepts uncompressed entries', async () => {
  const bytes = zipSync(unzipSync(backupBytes), { level: 0 });

  expect((await stageBytes(bytes)).history.scans).toEqual([scan]);
});

// The fixture is backup-v1.zip, extracted and zipped again with `zip -r -fz`.
test('accepts a Zip64 archive', async () => {
  const bytes = readFileSync('test/fixtures/backup-v1-zip64.zip');

  expect((await stageBytes(bytes)).history.scans).toMatchObject([
    { note: 'First scan' },
  ]);
});

test('rejects a file that is not a ZIP archive as unrecognised', async () => {
  await expect(stageBytes(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
    reason: 'unrecognised',
  });
});

test('rejects an archive without a manifest as unrecognised', async () => {
  await expect(
    stageBytes(removeEntry('whorl-backup.json')),
  ).rejects.toMatchObject({ reason: 'unrecognised' });
});

test.each([0, 10, 500, -30, -1])(
  'rejects a file cut at offset %i as truncated',
  async offset => {
    await expect(
      stageBytes(backupBytes.slice(0, offset)),
    ).rejects.toMatchObject({ reason: 'truncated' });
  },
);

test('rejects an archive that lacks a listed photo as truncated', async () => {
  await expect(
    stageBytes(removeEntry(scan.photos.crown.path)),
  ).rejects.toMatchObject({ reason: 'truncated' });
});

test('rejects a later version as newer', async () => {
  const bytes = editManifest(backupBytes, manifest =>
    Object.assign(manifest, { version: 2, history: null }),
  );

  await expect(stageBytes(bytes)).rejects.toMatchObject({ reason: 'newer' });
});

test('rejects a file above 2 GB as oversized', async () => {
  await expect(
    stageBytes(backupBytes, { byteCount: 2_000_000_001 }),
  ).rejects.toMatchObject({ reason: 'oversized' });
});

test('rejects an entry that expands above 32 MB as oversized', async () => {
  const bytes = Buffer.from(backupBytes);
  const sizeOffset = bytes.indexOf(DIRECTORY_HEADER_SIGNATURE) + 24;
  bytes.writeUInt32LE(32_000_001, sizeOffset);

  await expect(stageBytes(bytes)).rejects.toMatchObject({
    reason: 'oversized',
  });
});

test('rejects a password-protected entry as encrypted', async () => {
  const bytes = Buffer.from(backupBytes);
  const flagsOffset = bytes.indexOf(DIRECTORY_HEADER_SIGNATURE) + 8;
  bytes.writeUInt16LE(1, flagsOffset);

  await expect(stageBytes(bytes)).rejects.toMatchObject({
    reason: 'encrypted',
  });
});

test('rejects a photo with one changed byte as corrupt', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes[bytes.indexOf(`photo ${scan.photos.crown.id}`)] += 1;

  await expect(stageBytes(bytes)).rejects.toMatchObject({ reason: 'corrupt' });
});

test.each([
  ['a score above 100', scans => (scans[0].results.crown.score = 101)],
  ['a complete scan without results', scans => (scans[0].results = null)],
  ['an impossible date', scans => (scans[0].localDate = '2026-02-30')],
  ['a duplicate scan ID', scans => scans.push(scans[0])],
  [
    'a path outside the photo directory',
    scans => (scans[0].photos.crown.path = 'photos/../other.jpg'),
  ],
])('rejects %s as corrupt', async (_description, mutateScans) => {
  const bytes = editManifest(backupBytes, manifest =>
    mutateScans(manifest.history.scans),
  );

  await expect(stageBytes(bytes)).rejects.toMatchObject({ reason: 'corrupt' });
});

test('leaves no extracted file after a rejection', async () => {
  await expect(
    stageBytes(removeEntry(scan.photos.temples.path)),
  ).rejects.toThrow('The archive has no');

  expect(services.files.contents.size).toBe(0);
});
