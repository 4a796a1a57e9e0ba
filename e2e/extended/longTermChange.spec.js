import { createTreatment } from '../../test/routineFactories';
import { expect, test } from '../support/fixtures';
import { dragAcross } from '../support/gestures';
import { createNoisyScans, createPlusState } from '../support/historyStates';
import { openTab, pressButtons } from '../support/interactions';

test(
  'six months of scans show a change on Home, in the chart and in the photos',
  { tag: '@extended' },
  async ({ page, phone }) => {
    const state = createPlusState({
      scans: createNoisyScans(26, 12),
      treatments: [createTreatment({ fromDate: '2026-08-14' })],
    });
    const answer = page.getByRole('heading', {
      name: 'Your crown looks fuller',
    });

    await phone.openApp({ state });
    await expect(answer).toBeVisible();

    await openTab(page, 'Progress');
    await expect(answer).toBeVisible();

    await page
      .getByRole('img', { name: 'Started Serum on 14 August 2026' })
      .click();
    await expect(page.getByLabel('Selected scan')).toContainText(/Week 1[34]/);

    await pressButtons(page, 'First and latest crown photos');
    await expect(page.getByText('in 25 weeks')).toBeVisible();

    await page.getByRole('radio', { name: 'Fade' }).click();
    await dragAcross(page.getByRole('slider'), 0.5, 1.1);
    await expect(page.getByTestId('fading-photo')).toHaveCSS('opacity', '1');
  },
);
