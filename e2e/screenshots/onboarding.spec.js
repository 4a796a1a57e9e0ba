import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('each step of onboarding', async ({ page, phone }) => {
  const getButton = name => page.getByRole('button', { name });

  await phone.openApp();
  await expect(getButton('Restore a backup')).toBeVisible();
  await captureScreen(page, 'onboarding-welcome');

  await getButton('Get started').click();
  await expect(page.getByText('Before you start')).toBeVisible();
  await captureScreen(page, 'onboarding-disclaimer');

  await getButton('I understand').click();
  await expect(page.getByText('Pick your scan day')).toBeVisible();
  await captureScreen(page, 'onboarding-schedule');

  await getButton('Continue').click();
  await expect(getButton('Skip for now')).toBeVisible();
  await captureScreen(page, 'onboarding-no-treatments');

  await getButton('Add a treatment').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Scalp serum');
  await getButton('Save').click();
  await expect(getButton('Edit Scalp serum')).toBeVisible();
  await captureScreen(page, 'onboarding-treatments');

  await getButton('Continue').click();
  await expect(getButton('Turn on reminders')).toBeVisible();
  await captureScreen(page, 'onboarding-notifications');
});
