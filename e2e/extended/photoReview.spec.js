import { createSecondWeekState } from '../../test/scanFactories';
import { expect, test } from '../support/fixtures';
import { getButton, pressButtons } from '../support/interactions';

test('a second tap on the shutter cannot land on "Use photo"', async ({
  page,
  phone,
}) => {
  await phone.openApp({ state: createSecondWeekState() });
  await pressButtons(page, 'Start scan');
  const shutter = await getButton(page, 'Take photo').boundingBox();

  await pressButtons(page, 'Take photo');

  const acceptButton = await getButton(page, 'Use photo').boundingBox();
  expect(acceptButton.y).toBeGreaterThanOrEqual(shutter.y + shutter.height);
});
