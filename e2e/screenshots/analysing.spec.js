import { createScan } from '../../test/factories';
import {
  createRejectedScan,
  createSecondWeekState,
} from '../../test/scanFactories';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading, pressButtons } from '../support/interactions';
import { captureZones } from '../support/scanSteps';

const FAILURES = {
  failed: { button: 'Retry', scan: createScan({ status: 'failed' }) },
  'retry-wait': {
    button: /^Retry in/,
    scan: createScan({
      status: 'failed',
      failure: { reason: 'busy', retryAt: '2027-01-08T10:00:55.000Z' },
    }),
  },
  'third-failure': {
    button: 'Delete scan',
    scan: createScan({ status: 'failed', attempts: 3 }),
  },
  'unusable-photo': {
    button: 'Retake crown photo',
    scan: createRejectedScan(),
  },
  'second-rejection': {
    button: 'Use it anyway',
    scan: createRejectedScan({
      rejectionReason: 'zone_not_visible',
      rejectionCount: 2,
    }),
  },
  'too-old-to-retake': {
    button: 'Start a new scan',
    scan: createRejectedScan({ localDate: '2026-12-30' }),
  },
};

for (const [name, { button, scan }] of Object.entries(FAILURES)) {
  test(`analysing: ${name}`, async ({ page, phone }) => {
    await phone.openApp({ state: createSecondWeekState(scan) });
    await pressButtons(page, 'See options');
    await expect(getButton(page, button)).toBeVisible();
    await captureScreen(page, `analysing-${name}`);
  });
}

test.describe('after the third photo', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openApp({ state: createSecondWeekState() });
    await pressButtons(page, 'Start scan');
  });

  test('analysing: uploading', async ({ page, standInServer }) => {
    await standInServer.setSwitches({
      delaySeconds: 20,
      affectedRequests: ['upload'],
    });
    await captureZones(page);
    await expect(getHeading(page, 'Sending your photos')).toBeVisible();
    await captureScreen(page, 'analysing-uploading');
  });

  test('analysing: by zone', async ({ page, standInServer }) => {
    await standInServer.setSwitches({ delaySeconds: 24 });
    await captureZones(page);
    await expect(page.getByText('Measured')).toBeVisible();
    await captureScreen(page, 'analysing-by-zone');
  });

  test('analysing: pending', async ({ page, phone }) => {
    await phone.setControls({ isOffline: true });
    await captureZones(page);
    await expect(getHeading(page, 'Saved and waiting to send')).toBeVisible();
    await captureScreen(page, 'analysing-pending');
  });
});
