import { pressButtons } from './interactions';

export async function openSettingsRow(page, name) {
  await pressButtons(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

/** Presses the button that opens a picker and chooses `files` in it. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

/** Creates a backup from the Backup screen and returns the shared file's path. */
export async function exportBackupFile(page) {
  const download = page.waitForEvent('download');
  await pressButtons(page, 'Create backup');
  return (await download).path();
}

export async function chooseImportZone(page, photoNumber, zoneLabel) {
  await page
    .getByRole('radiogroup', { name: `Zone of photo ${photoNumber}` })
    .getByRole('radio', { name: zoneLabel })
    .click();
}

/** Goes from Home to the erase screen and types the confirmation. */
export async function typeEraseConfirmation(page) {
  await openSettingsRow(page, 'Erase all my data');
  await page
    .getByRole('textbox', { name: 'Type ERASE to confirm' })
    .fill('ERASE');
}

/** Starts an erase from Home. */
export async function startErase(page) {
  await typeEraseConfirmation(page);
  await pressButtons(page, 'Erase everything');
}
