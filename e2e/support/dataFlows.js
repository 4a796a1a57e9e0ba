export async function openSettingsRow(page, name) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

/** Presses the button that opens a picker and chooses `files` in it. */
export async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

/** Creates a backup from the Backup screen and returns the shared file's path. */
export async function downloadBackup(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create backup' }).click();
  return (await download).path();
}

export async function chooseImportZone(page, photoNumber, zoneLabel) {
  await page
    .getByRole('radiogroup', { name: `Zone of photo ${photoNumber}` })
    .getByRole('radio', { name: zoneLabel })
    .click();
}
