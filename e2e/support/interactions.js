export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name });

/** Presses the buttons with these names, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
