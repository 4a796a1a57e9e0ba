import { createScan, createState } from '../../test/factories';
import {
  createCapturingScan,
  createSecondWeekState,
  LAST_WEEK,
} from '../../test/scanFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';

const STATES = {
  'no-baseline': { text: 'Take your baseline scan', state: createState() },
  'unfinished-scan': {
    text: '1 of 3 photos taken.',
    state: createState({ scans: [createCapturingScan()] }),
  },
  'pending-scan': {
    text: 'Saved and waiting to send',
    state: createSecondWeekState(createScan({ status: 'pending' })),
    isOffline: true,
  },
  'failed-scan': {
    text: 'Whorl couldn’t score your scan',
    state: createSecondWeekState(createScan({ status: 'failed' })),
  },
  'baseline-only-no-treatments': {
    text: 'Your baseline is set',
    state: createState({ scans: [createScan()] }),
  },
  'history-scan-due': { text: 'Due today', ...createDemoOptions() },
  'subscription-expired': {
    text: 'Your history is saved',
    state: createState({
      scans: [
        createScan({ localDate: LAST_WEEK }),
        createScan({ scores: { hairline: 100, crown: 38 } }),
      ],
    }),
  },
  offline: {
    text: 'You’re offline',
    state: createSecondWeekState(),
    isOffline: true,
  },
};

for (const [name, { text, ...options }] of Object.entries(STATES)) {
  test(`home: ${name}`, async ({ page, phone }) => {
    await phone.openApp(options);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `home-${name}`);
  });
}

test('home: history with the routine done', async ({ page, phone }) => {
  await phone.openApp({ ...createDemoOptions(), now: '2027-01-05T21:00' });
  await expect(page.getByText(/All done/i)).toBeVisible();
  await captureScreen(page, 'home-all-done');
});

test('home: backup prompt', async ({ page, phone }) => {
  const { state, fileUrls } = createDemoOptions();
  await phone.openApp({
    state: { ...state, backup: createState().backup },
    fileUrls,
  });
  const backupButton = page.getByRole('button', { name: /back up/i });
  await backupButton.scrollIntoViewIfNeeded();
  await expect(backupButton).toBeInViewport();
  await captureScreen(page, 'home-backup-prompt');
});
