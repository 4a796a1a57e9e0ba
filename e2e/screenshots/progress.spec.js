import { createScan, createState } from '../../test/factories';
import {
  createArchivedTreatment,
  createTreatment,
} from '../../test/routineFactories';
import { captureScreen } from '../support/captureScreen';
import { createDemoOptions } from '../support/demoHistory';
import { expect, test } from '../support/fixtures';
import {
  createNoisyScans,
  createPlusState,
  openProgress,
} from '../support/historyStates';

const STATES = [
  {
    name: 'paywall-card',
    heading: 'Is your hair changing?',
    state: createState({ scans: [createScan()] }),
  },
  { name: 'no-scans', heading: 'No scores yet', state: createPlusState() },
  {
    name: 'one-scan',
    heading: 'Too early to tell',
    state: createPlusState({ scans: createNoisyScans(1) }),
  },
  {
    name: 'too-early',
    heading: 'Too early to tell',
    state: createPlusState({ scans: createNoisyScans(5) }),
  },
  {
    name: 'no-clear-change',
    heading: 'No clear change',
    state: createPlusState({ scans: createNoisyScans(26) }),
  },
  {
    name: 'empty-period',
    heading: 'No scans in this period',
    state: createPlusState({
      scans: [createScan({ localDate: '2026-03-06' })],
    }),
  },
  {
    name: 'fall-after-treatment-start',
    heading: 'Your crown score is lower',
    state: createPlusState({
      scans: createNoisyScans(20, -8),
      treatments: [
        createTreatment({
          name: 'Minoxidil 5% foam and tretinoin at night',
          fromDate: '2026-10-02',
        }),
      ],
    }),
  },
  {
    name: 'restarted-trend',
    heading: 'Too early to tell',
    state: createPlusState({
      scans: createNoisyScans(26, 6, index => ({
        modelVersion: index < 10 ? '1' : '2',
        startsHairstyle: index === 20,
        isExcluded: index === 14,
      })),
    }),
  },
];

for (const { name, heading, state } of STATES) {
  test(`progress: ${name}`, async ({ page, phone }) => {
    await openProgress({ page, phone }, { state });

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `progress-${name}`);
  });
}

test('progress: 26 weeks', async ({ page, phone }) => {
  await openProgress({ page, phone }, createDemoOptions());
  const chart = page.getByRole('img', { name: /^Chart of/ });
  await expect(chart).toBeVisible();
  await captureScreen(page, 'progress-26-weeks');

  await chart.click();
  await page
    .getByRole('group', { name: 'Selected scan' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-selected-scan');

  await page
    .getByRole('button', { name: /^Timeline/ })
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'progress-scan-list');
});

test('progress: zones toggled off', async ({ page, phone }) => {
  await openProgress({ page, phone }, createDemoOptions());

  await page.getByRole('checkbox', { name: 'Hairline' }).click();
  await page.getByRole('checkbox', { name: 'Temples' }).click();
  await captureScreen(page, 'progress-one-zone');

  await page.getByRole('checkbox', { name: 'Crown' }).click();
  await expect(page.getByText('Choose a zone to see its scores')).toBeVisible();
  await captureScreen(page, 'progress-no-zones');
});

test('progress: 5 years', async ({ page, phone }) => {
  // The scans share one set of photos, because seeding 1,560 files is slow.
  const { photos } = createScan();
  const state = createPlusState({
    scans: createNoisyScans(260, 22, () => ({ photos })),
    treatments: [
      createArchivedTreatment({
        name: 'Rosemary oil',
        fromDate: '2022-05-06',
        stopDate: '2023-02-03',
      }),
      createTreatment({ name: 'Finasteride', fromDate: '2023-09-01' }),
      createTreatment({ name: 'Microneedling', fromDate: '2025-11-02' }),
    ],
  });
  await openProgress({ page, phone }, { state });

  await page.getByRole('radio', { name: 'All' }).click();

  await expect(
    page.getByRole('img', { name: /^Chart of 260 scans/ }),
  ).toBeVisible();
  await captureScreen(page, 'progress-5-years');
});
