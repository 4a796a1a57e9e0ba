import { createScan, createState } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const START_TRIAL = 'Start 3-day free trial';

const STATES = {
  loading: {
    controls: { stalledCalls: ['billing.getOffer'] },
    expectedText: 'Contacting the store…',
  },
  trial: { expectedText: '3 days free' },
  'no-trial': { controls: { hasTrial: false }, expectedText: '$6.99 a month' },
  purchasing: {
    controls: { stalledCalls: ['billing.purchase'] },
    buttonName: START_TRIAL,
    expectedText: '3 days free',
  },
  'awaiting-approval': {
    controls: { billingOutcome: 'pending' },
    buttonName: START_TRIAL,
    expectedText: 'Waiting for approval',
  },
  success: { buttonName: START_TRIAL, expectedText: 'Welcome to Whorl Plus' },
  failure: {
    controls: { billingOutcome: 'failure' },
    buttonName: START_TRIAL,
    expectedText: 'Your purchase didn’t go through',
  },
  'store-unreachable': {
    controls: { billingOutcome: 'unreachable' },
    expectedText: 'can’t reach the store',
  },
  'nothing-to-restore': {
    buttonName: 'Restore purchases',
    expectedText: 'Nothing to restore',
  },
};

for (const [name, { controls, buttonName, expectedText }] of Object.entries(
  STATES,
)) {
  test(`paywall: ${name}`, async ({ page, phone }) => {
    await phone.openApp({
      state: createState({ scans: [createScan({ localDate: '2027-01-01' })] }),
      ...controls,
    });
    await page.getByRole('button', { name: 'Start scan' }).click();
    if (buttonName) {
      await page.getByRole('button', { name: buttonName }).click();
    }

    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}
