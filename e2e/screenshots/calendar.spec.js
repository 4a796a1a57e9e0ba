import { createScan, createState } from '../../test/factories';
import { createTreatment } from '../../test/routineFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';

const baseline = createScan({ localDate: '2027-01-01' });

async function openCalendar({ page, phone }, options) {
  await phone.openApp(options);
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

test('calendar on an empty date', async ({ page, phone }) => {
  await openCalendar({ page, phone }, { state: createState() });
  await page.getByRole('radio', { name: /Monday,? 4 January/ }).click();
  await expect(page.getByText('Nothing on this day')).toBeVisible();
  await captureScreen(page, 'calendar-empty-date');
});

test('calendar on today, a future date and a scan date', async ({
  page,
  phone,
}) => {
  await openCalendar({ page, phone }, createDemoOptions());
  await expect(page.getByText('Your scan is due')).toBeVisible();
  await captureScreen(page, 'calendar-today');

  await page.getByRole('radio', { name: '10 January' }).click();
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureScreen(page, 'calendar-future-date');

  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('radio', { name: '18 December' }).click();
  await page
    .getByRole('button', { name: /^Week \d+ scan/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-scan-date');
});

test('calendar with several scans on a date', async ({ page, phone }) => {
  const scans = [
    baseline,
    createScan(),
    createScan({ scores: { crown: 47 }, note: 'After a haircut' }),
  ];
  await openCalendar(
    { page, phone },
    { state: createState({ hasPlus: true, scans }) },
  );
  await page
    .getByRole('button', { name: /^Week 2 scan/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-several-scans');
});

test('calendar with a pending scan', async ({ page, phone }) => {
  const state = createState({ scans: [createScan({ status: 'pending' })] });
  await openCalendar({ page, phone }, { state, isOffline: true });
  await page
    .getByRole('button', { name: 'Waiting to send' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-pending-scan');
});

test('calendar with a locked scan', async ({ page, phone }) => {
  const state = createState({
    scans: [baseline, createScan()],
    treatments: [createTreatment()],
  });
  await openCalendar({ page, phone }, { state });
  await page
    .getByRole('button', { name: 'Delete scan' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-locked-scan');
});
