import dayjs from 'dayjs';

const DRAG_STEP_COUNT = 8;

/** Drags horizontally between two fractions of the element's width. */
export async function dragAcross(locator, startFraction, endFraction) {
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const centerY = y + height / 2;
  await mouse.move(x + width * startFraction, centerY);
  await mouse.down();
  await mouse.move(x + width * endFraction, centerY, {
    steps: DRAG_STEP_COUNT,
  });
  await mouse.up();
}

export const swipeToPreviousPage = page =>
  dragAcross(page.locator('.pager'), 0.2, 0.8);

async function pickOptions(page, optionsByWheel) {
  const picker = page.locator('.picker');
  for (const [wheelName, optionName] of Object.entries(optionsByWheel)) {
    await picker
      .getByRole('listbox', { name: wheelName })
      .getByRole('option', { name: optionName, exact: true })
      .click();
  }
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Sets the open picker to `localDate` (`YYYY-MM-DD`) and confirms. */
export function pickDate(page, localDate) {
  const [year, month, day] = dayjs(localDate).format('YYYY MMMM D').split(' ');
  return pickOptions(page, { Year: year, Month: month, Day: day });
}
