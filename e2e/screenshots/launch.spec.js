import { createScan, createState } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const state = createState({ scans: [createScan()] });

test('splash', async ({ page, phone }) => {
  await phone.openApp({ stalledCalls: ['stateStorage.getMany'] });

  await expect(page.getByLabel('Opening Whorl')).toBeVisible();
  await captureScreen(page, 'launch-splash');
});

test('storage could not be read', async ({ page, phone }) => {
  await phone.openApp({ failingCalls: ['stateStorage.getMany'] });

  await expect(page.getByText('Couldn’t open your history')).toBeVisible();
  await captureScreen(page, 'launch-read-failure');
});

test('storage could not be written', async ({ page, phone }) => {
  await phone.openApp({ state, failingCalls: ['stateStorage.setMany'] });

  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible();
  await captureScreen(page, 'launch-write-failure');
});

test('error boundary', async ({ page, phone }) => {
  await phone.openApp({ state, throwingCalls: ['appInfo.getVersion'] });
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'launch-error-boundary');
});
