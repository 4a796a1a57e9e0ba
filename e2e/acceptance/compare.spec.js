import { createWeeklyScans } from '../../test/historyFactories';
import { expect, test } from '../support/fixtures';
import { createPlusState, openProgress } from '../support/historyStates';

const TEMPLES_SCORES = [55, 57, 61];

test(
  'comparing scans 1 and 3 shows both temples photos and the score difference',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const scans = createWeeklyScans(3, index => ({
      scores: { temples: TEMPLES_SCORES[index] },
    }));
    await openProgress(
      { page, phone },
      { state: createPlusState({ scans }) },
      /^Compare$/,
    );

    await page.getByRole('radio', { name: 'Temples' }).click();
    await page.getByRole('checkbox', { name: '25 December 2026' }).click();
    await page.getByRole('radio', { name: 'After' }).click();
    await page.getByRole('checkbox', { name: '8 January 2027' }).click();

    await expect(
      page.getByAltText('Temples on 25 December 2026'),
    ).toHaveJSProperty('naturalWidth', 768);
    await expect(
      page.getByAltText('Temples on 8 January 2027'),
    ).toHaveJSProperty('naturalWidth', 768);
    await expect(page.getByLabel('Difference').getByText('+6')).toBeVisible();
  },
);
