import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { createState } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import {
  chooseImportZone,
  openSettingsRow,
  pickFiles,
} from '../support/dataSteps';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';

const BACKUP_PATH = 'test/fixtures/backup-v1.zip';

const zipManifest = text =>
  Buffer.from(zipSync({ 'whorl-backup.json': strToU8(text) }));

function markEncrypted(archive) {
  archive.writeUInt16LE(1, archive.indexOf('PK\x01\x02') + 8);
  return archive;
}

const INVALID_FILES = [
  ['foreign', 'This isn’t a Whorl backup', () => Buffer.from('%PDF-1.7')],
  [
    'truncated',
    'This backup is incomplete',
    () => readFileSync(BACKUP_PATH).subarray(0, 900),
  ],
  ['damaged', 'This backup is damaged', () => zipManifest('{')],
  [
    'encrypted',
    'This backup has a password',
    () => markEncrypted(zipManifest('{}')),
  ],
  [
    'newer',
    'This backup needs a newer Whorl',
    () => zipManifest('{"version": 2}'),
  ],
  ['oversized', 'This file is too large', () => zipManifest(' '.repeat(33e6))],
];

async function captureState(page, name, visibleText) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await captureScreen(page, name);
}

test.use({ expectedConsoleMessage: /^Failed to restore a backup/ });

test('backup', async ({ page, phone }) => {
  await phone.openApp({
    ...createDemoOptions(),
    failingCalls: ['files.appendBytes'],
  });
  await openSettingsRow(page, 'Back up my history');
  await captureState(page, 'backup-start', 'Your history in one file');
  await page.getByRole('button', { name: 'Create backup' }).click();
  await captureState(page, 'backup-failure', 'The backup wasn’t saved');
  await phone.setControls({
    failingCalls: [],
    stalledCalls: ['sharing.shareFile'],
  });
  await page.getByRole('button', { name: 'Create backup' }).click();
  await captureState(page, 'backup-progress', 'Creating your backup');
  await phone.setControls({ stalledCalls: [] });
  await captureState(page, 'backup-success', 'Your backup is ready');
});

test('restore', async ({ page, phone }) => {
  await phone.openApp({ ...createDemoOptions(), stalledCalls: ['files.move'] });
  await openSettingsRow(page, 'Restore a backup');
  await captureState(page, 'restore-start', 'Bring back your history');
  await pickFiles(page, 'Choose a file', BACKUP_PATH);
  await captureState(page, 'restore-confirmation', 'Restore this backup?');
  await page.getByRole('button', { name: 'Replace my history' }).click();
  await captureState(page, 'restore-progress', 'Restoring your history');
  await phone.setControls({ stalledCalls: [] });
  await captureState(page, 'restore-success', 'Your history is restored');
});

test('restore failures', async ({ page, phone }) => {
  await phone.openApp({ state: createState() });
  await openSettingsRow(page, 'Restore a backup');
  for (const [reason, title, createBuffer] of INVALID_FILES) {
    await pickFiles(page, 'Choose a file', {
      name: 'backup.zip',
      mimeType: 'application/zip',
      buffer: createBuffer(),
    });
    await captureState(page, `restore-${reason}`, title);
  }
  await phone.setControls({ failingCalls: ['files.appendBytes'] });
  await pickFiles(page, 'Choose a file', BACKUP_PATH);
  await captureState(
    page,
    'restore-storage-failure',
    'The backup wasn’t restored',
  );
});

test('import', async ({ page, phone }) => {
  await phone.openApp({
    state: createState({ hasPlus: true }),
    failingCalls: ['photoPicker.pickPhotos'],
  });
  await openSettingsRow(page, 'Import earlier photos');
  await captureState(page, 'import-start', 'Start with your history');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await captureState(
    page,
    'import-picker-failure',
    'couldn’t open your photos',
  );

  await phone.setControls({ failingCalls: ['imageResizer.saveJpeg'] });
  await pickFiles(page, 'Choose photos', [
    'e2e/fixtures/crown-2026-03-14.jpg',
    'dev/camera/heads/hairline-sparse.jpg',
  ]);
  await chooseImportZone(page, 1, 'Crown');
  await captureState(page, 'import-choosing', '14 March 2026');
  await page.getByRole('button', { name: 'Import 2 photos' }).click();
  await captureState(
    page,
    'import-incomplete',
    'Every photo needs a date and a zone.',
  );

  await page.getByRole('button', { name: 'Remove photo 2' }).click();
  await page.getByRole('button', { name: 'Import 1 photo' }).click();
  await captureState(page, 'import-save-failure', 'weren’t imported');
  await phone.setControls({
    failingCalls: [],
    stalledCalls: ['imageResizer.saveJpeg'],
  });
  await page.getByRole('button', { name: 'Import 1 photo' }).click();
  await captureState(page, 'import-progress', 'Importing your photos');
  await phone.setControls({ stalledCalls: [] });
  await captureState(page, 'import-success', '1 photo imported');
});
