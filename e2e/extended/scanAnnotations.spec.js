import { createState } from '../../test/factories';
import {
  createCrownHistory,
  createStepScores,
} from '../../test/historyFactories';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, pressButtons } from '../support/interactions';
import { openLatestResult } from '../support/scanSteps';

function createHistoryState(crownScores) {
  return createState({ hasPlus: true, scans: createCrownHistory(crownScores) });
}

async function turnOnOption(page, name) {
  await openLatestResult(page);
  await pressButtons(page, 'Scan options');
  await page.getByRole('switch', { name }).click();
  await pressButtons(page, 'Done', 'Close');
}

test.describe('scan annotations', { tag: '@extended' }, () => {
  test('a note stays with its scan, as text', async ({ page, phone }) => {
    await phone.openApp({ state: createHistoryState([50, 50]) });
    await openLatestResult(page);

    await pressButtons(page, /^Add a note/);
    await page
      .getByRole('textbox', { name: 'Note' })
      .fill('Wet hair <b>again</b>');
    await pressButtons(page, 'Done', 'Close');

    await openLatestResult(page);
    await expect(getButton(page, /^Your note/)).toContainText(
      'Wet hair <b>again</b>',
    );
  });

  test('a scan that is left out no longer counts towards the trend', async ({
    page,
    phone,
  }) => {
    await phone.openApp({
      state: createHistoryState(createStepScores(13, 50, 50)),
    });
    await expect(getHeading(page, 'No clear change')).toBeVisible();

    await turnOnOption(page, 'Leave out of my long-term trend');

    await expect(getHeading(page, 'Too early to tell')).toBeVisible();
  });

  test('a new hairstyle restarts the trend', async ({ page, phone }) => {
    await phone.openApp({
      state: createHistoryState(createStepScores(16, 60, 45)),
    });
    await expect(getHeading(page, 'Your crown looks less full')).toBeVisible();

    await turnOnOption(page, 'New hairstyle: start my trend from here');

    await expect(page.getByText('Since your new hairstyle')).toBeVisible();
    await expect(getHeading(page, 'Too early to tell')).toBeVisible();
  });
});
