/** Goes from Home to the erase screen and types the confirmation. */
export async function typeEraseConfirmation(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Erase all my data' }).click();
  await page
    .getByRole('textbox', { name: 'Type ERASE to confirm' })
    .fill('ERASE');
}

/** Starts an erase from Home. */
export async function startErase(page) {
  await typeEraseConfirmation(page);
  await page.getByRole('button', { name: 'Erase everything' }).click();
}
