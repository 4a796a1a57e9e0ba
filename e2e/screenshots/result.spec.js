import { ZONE_LABELS } from '../../src/content/labels';
import { ZONES } from '../../src/domain/zones';
import { createScan, createState } from '../../test/factories';
import {
  createRejectedScan,
  createSecondWeekState,
} from '../../test/scanFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import { getHeading, pressButtons } from '../support/interactions';
import { captureZones, openLatestResult } from '../support/scanSteps';

const STATES = {
  history: { text: 'One scan can’t show real change', ...createDemoOptions() },
  'each-trend': {
    text: '−4 Losing ground',
    state: createSecondWeekState(
      createScan({ scores: { hairline: 61, crown: 54, temples: 51 } }),
    ),
  },
  'model-change': {
    text: 'A new starting point',
    state: createSecondWeekState(createScan({ modelVersion: 'next-model' })),
  },
  locked: {
    text: 'This scan needs Whorl Plus',
    state: createSecondWeekState(createScan()),
    entitlement: 'expired',
  },
  photo: {
    text: 'Coverage map',
    buttons: ['View crown photo'],
    ...createDemoOptions(),
  },
  options: {
    text: 'About this scan',
    buttons: ['Scan options'],
    ...createDemoOptions(),
  },
  'delete-confirmation': {
    text: 'Delete this scan?',
    buttons: ['Scan options', 'Delete scan'],
    ...createDemoOptions(),
  },
};

for (const [name, { text, buttons = [], ...options }] of Object.entries(
  STATES,
)) {
  test(`result: ${name}`, async ({ page, phone }) => {
    await phone.openApp(options);
    await openLatestResult(page);
    await pressButtons(page, ...buttons);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `result-${name}`);
  });
}

test('result: baseline', async ({ page, phone }) => {
  await phone.openApp({ state: createState() });
  await pressButtons(page, 'Start scan', 'Open camera');
  await captureZones(page);
  await expect(getHeading(page, 'Your baseline is set')).toBeVisible();
  await captureScreen(page, 'result-baseline');
  await page.getByText('How scores work').scrollIntoViewIfNeeded();
  await captureScreen(page, 'result-links');
});

test('result: less reliable photo', async ({ page, phone }) => {
  await phone.openApp({
    state: createSecondWeekState(createRejectedScan({ rejectionCount: 2 })),
  });
  await pressButtons(page, 'See options', 'Use it anyway');
  await expect(page.getByText('Less reliable photo')).toBeVisible();
  await captureScreen(page, 'result-less-reliable');
});

test('result: coverage maps', async ({ page, phone }) => {
  await phone.openApp(createDemoOptions());
  await openLatestResult(page);
  await pressButtons(page, 'See what was measured');
  for (const zone of ZONES) {
    await page.getByRole('radio', { name: ZONE_LABELS[zone] }).click();
    await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
    await captureScreen(page, `result-coverage-${zone}`);
  }
});
