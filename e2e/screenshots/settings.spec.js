import { TEXT_PAGES } from '../../src/content/textPages';
import { createState } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { startErase, typeEraseConfirmation } from '../support/dataSteps';
import { expect, test } from '../support/fixtures';

const TEXT_BY_ENTITLEMENT = {
  free: 'Free plan',
  trial: 'Whorl Plus trial',
  paid: 'This period runs until',
  expired: 'Whorl Plus has ended',
};

async function openSettings(page, phone, controls) {
  await phone.openApp({ state: createState(), ...controls });
  await page.getByRole('button', { name: 'Settings' }).click();
}

for (const [entitlement, expectedText] of Object.entries(TEXT_BY_ENTITLEMENT)) {
  test(`settings: ${entitlement}`, async ({ page, phone }) => {
    await openSettings(page, phone, { entitlement });

    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `settings-${entitlement}`);
  });
}

test('settings: notifications denied', async ({ page, phone }) => {
  await openSettings(page, phone, { notificationPermission: 'denied' });

  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');
});

test('settings: text pages', async ({ page, phone }) => {
  await openSettings(page, phone);
  await page.getByText(/^Whorl \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');

  for (const [name, { title, summary }] of Object.entries(TEXT_PAGES)) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByText(summary.title)).toBeVisible();
    await captureScreen(page, `settings-page-${name}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('erase: typed', async ({ page, phone }) => {
  await phone.openApp({ state: createState() });
  await typeEraseConfirmation(page);

  await expect(
    page.getByRole('button', { name: 'Erase everything' }),
  ).toBeEnabled();
  await captureScreen(page, 'settings-erase-typed');
});

test('erase: running', async ({ page, phone }) => {
  await phone.openApp({
    state: createState(),
    stalledCalls: ['files.removeAll'],
  });
  await startErase(page);

  await expect(page.getByText('Erased', { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-erase-running');
});

test('erase: failed', async ({ page, phone }) => {
  await phone.openApp({ state: createState(), isOffline: true });
  await startErase(page);

  await expect(page.getByText('Your data isn’t erased yet')).toBeVisible();
  await captureScreen(page, 'settings-erase-failed');
});
