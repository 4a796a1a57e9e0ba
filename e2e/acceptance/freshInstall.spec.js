import { expect, test } from '../support/fixtures';
import { pressButtons } from '../support/interactions';

test(
  'a fresh install leads through onboarding to an empty Home',
  { tag: '@acceptance' },
  async ({ page, phone }) => {
    await phone.openApp();

    await pressButtons(
      page,
      'Get started',
      'I understand',
      'Continue',
      'Skip for now',
      'Turn on reminders',
    );

    await expect(page.getByText('Take your baseline scan')).toBeVisible();
    await expect(page.getByText(/^\d{1,3}$/)).toHaveCount(0);
  },
);
