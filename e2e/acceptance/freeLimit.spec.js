import { createScan, createState } from '../../test/factories';
import { expect, test } from '../support/fixtures';
import { pressButtons } from '../support/interactions';

test(
  'shows the paywall when a free user with a baseline starts a scan',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await phone.openApp({ state: createState({ scans: [createScan()] }) });

    await pressButtons(page, 'Start scan');

    await expect(
      page.getByRole('heading', { name: 'Whorl Plus' }),
    ).toBeVisible();
    await expect(page.getByText('$6.99 a month')).toBeVisible();
  },
);
