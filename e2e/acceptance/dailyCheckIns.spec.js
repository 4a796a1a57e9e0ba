import { createState } from '../../test/factories';
import { createCheckIns, createTreatment } from '../../test/routineFactories';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/interactions';

test(
  'checking both treatments marks today in the calendar and extends the streak',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    const treatments = [
      createTreatment({ name: 'Serum' }),
      createTreatment({ name: 'Tablet' }),
    ];
    const checkIns = createCheckIns(treatments, '2027-01-05', '2027-01-07');
    await phone.openApp({ state: createState({ treatments, checkIns }) });
    await openTab(page, 'Routine');
    await expect(page.getByText('3-day streak')).toBeVisible();

    await page.getByRole('checkbox', { name: 'Serum, today' }).click();
    await page.getByRole('checkbox', { name: 'Tablet, today' }).click();

    await expect(page.getByText('4-day streak')).toBeVisible();
    await openTab(page, 'Calendar');
    await expect(
      page.getByRole('radio', { name: /^Today, .*routine done$/ }),
    ).toBeVisible();
  },
);
