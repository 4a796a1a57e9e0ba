import { expect, test } from '../support/fixtures';
import { pressButtons } from '../support/interactions';

test.use({ viewport: { width: 1280, height: 900 } });

test('loads the demo history from the control panel', async ({ page }) => {
  await page.goto('/');

  await pressButtons(page, 'Load demo history');

  const app = page.getByTitle('Whorl').contentFrame();
  await expect(app.getByRole('heading', { name: 'Week 27' })).toBeVisible();
});
