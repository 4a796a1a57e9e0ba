import { expect, test } from '../support/fixtures';

test(
  'a fresh install leads through onboarding to an empty Home',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await phone.openApp();

    await page.getByRole('button', { name: 'Get started' }).click();
    await page.getByRole('button', { name: 'I understand' }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Skip for now' }).click();
    await page.getByRole('button', { name: 'Turn on reminders' }).click();

    await expect(page.getByText('Take your baseline scan')).toBeVisible();
    await expect(page.getByText(/^\d{1,3}$/)).toHaveCount(0);
  },
);
